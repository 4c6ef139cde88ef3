import chunk from "lodash/chunk";

import type { SqliteConnection, SqlValue } from "@/device/sqlite";

/** A piece of SQL with the values of its placeholders. */
export type SqlFragment = { sql: string; parameters: SqlValue[] };

/** Tests membership of a list bound as one JSON array, so the list may have any length. */
export const IN_JSON_ARRAY = "IN (SELECT value FROM json_each(?))";

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 250;

export function createPlaceholders(count: number): string {
  return Array.from({ length: count }, () => "?").join(", ");
}

export function joinFragments(fragments: SqlFragment[], operator: "AND" | "OR"): SqlFragment {
  return {
    sql: fragments.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

/** Inserts or replaces `rows`, which all have the same keys, in few round trips to SQLite. */
export async function replaceRows(
  connection: SqliteConnection,
  table: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await connection.run(
      `INSERT OR REPLACE INTO ${table} (${columns.join(", ")})
       VALUES ${batch.map(() => rowPlaceholders).join(", ")}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}
