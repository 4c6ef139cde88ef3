import { IN_JSON_ARRAY, replaceRows } from "@/database/sql";
import type { SqliteConnection } from "@/device/sqlite";
import type { OutboxEntry, OutboxItem } from "@/domain/outbox";

// After a write here, call `refreshSummaries` for the affected reports in the same transaction.

export async function selectReportItems(
  connection: SqliteConnection,
  reportClientIds: string[],
): Promise<OutboxItem[]> {
  const rows = await connection.selectAll<{ item: string }>(
    `SELECT item FROM outbox WHERE report_client_id ${IN_JSON_ARRAY} ORDER BY sequence`,
    [JSON.stringify(reportClientIds)],
  );
  return rows.map((row) => JSON.parse(row.item));
}

/** Returns the whole outbox, oldest first. */
export async function selectOutboxEntries(connection: SqliteConnection): Promise<OutboxEntry[]> {
  const rows = await connection.selectAll<{ item: string; title: string; number: number | null }>(
    `SELECT item, title, number FROM outbox
     JOIN summaries ON summaries.client_id = outbox.report_client_id ORDER BY sequence`,
  );
  return rows.map((row) => ({
    ...JSON.parse(row.item),
    reportTitle: row.title,
    reportNumber: row.number,
  }));
}

export function insertItems(connection: SqliteConnection, items: OutboxItem[]): Promise<void> {
  return replaceRows(
    connection,
    "outbox",
    items.map((item) => ({
      client_id: item.clientId,
      report_client_id: item.reportClientId,
      item: JSON.stringify(item),
    })),
  );
}

/** Overwrites the stored items, which keep their position in the queue. */
export async function updateItems(
  connection: SqliteConnection,
  items: OutboxItem[],
): Promise<void> {
  for (const item of items) {
    await connection.run("UPDATE outbox SET item = ? WHERE client_id = ?", [
      JSON.stringify(item),
      item.clientId,
    ]);
  }
}

export function deleteItems(connection: SqliteConnection, items: OutboxItem[]): Promise<void> {
  return connection.run(`DELETE FROM outbox WHERE client_id ${IN_JSON_ARRAY}`, [
    JSON.stringify(items.map((item) => item.clientId)),
  ]);
}

/** Returns those of `paths` that no outbox item and no draft mentions. */
export async function selectUnreferencedPaths(
  connection: SqliteConnection,
  paths: string[],
): Promise<string[]> {
  const rows = await connection.selectAll<{ path: string }>(
    `SELECT candidate.value AS path FROM json_each(?) AS candidate
     WHERE candidate.value NOT IN (SELECT coalesce(item ->> '$.payload.path', '') FROM outbox)
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(drafts.value, candidate.value))`,
    [JSON.stringify(paths)],
  );
  return rows.map((row) => row.path);
}
