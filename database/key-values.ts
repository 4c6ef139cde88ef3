import { replaceRows } from "@/database/sql";
import type { SqliteConnection } from "@/device/sqlite";

/** Accessors for a table of JSON values by key; `Values` maps each key to its value's type. */
function defineKeyValueTable<Values extends Record<string, unknown>>(table: string) {
  return {
    async get<Key extends keyof Values & string>(connection: SqliteConnection, key: Key) {
      const [row] = await connection.selectAll<{ value: string }>(
        `SELECT value FROM ${table} WHERE key = ?`,
        [key],
      );
      return row ? (JSON.parse(row.value) as Values[Key]) : null;
    },
    set<Key extends keyof Values & string>(
      connection: SqliteConnection,
      key: Key,
      value: Values[Key],
    ) {
      return replaceRows(connection, table, [{ key, value: JSON.stringify(value) }]);
    },
    delete(connection: SqliteConnection, key: keyof Values & string) {
      return connection.run(`DELETE FROM ${table} WHERE key = ?`, [key]);
    },
  };
}

export type FeedCursor = {
  feedEpoch: string;
  /** Every change up to this version is stored, except what the backfill has yet to fetch. */
  afterVersion: number;
  /** Null once every older report is stored. */
  backfill: { beforeVersion: number; loadedCount: number; totalCount: number } | null;
};

export const syncStateTable = defineKeyValueTable<{
  feedCursor: FeedCursor;
  clockOffsetMs: number;
  lastSyncedAt: string;
}>("sync_state");

/** Unsaved form content, so that it survives the end of the process. */
export const draftTable = defineKeyValueTable<Record<string, unknown>>("drafts");
