import differenceBy from "lodash/differenceBy";
import intersectionBy from "lodash/intersectionBy";

import { IN_JSON_ARRAY, replaceRows } from "@/database/sql";
import type { SqliteConnection } from "@/device/sqlite";
import type { OutboxEntry, OutboxItem } from "@/domain/outbox";

const getClientId = (item: OutboxItem) => item.clientId;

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

/**
 * Turns the stored `previousItems` into `nextItems`, and returns those that it deleted. New items go
 * to the end of the queue. Call `refreshSummaries` for their reports in the same transaction.
 */
export async function replaceItems(
  connection: SqliteConnection,
  previousItems: OutboxItem[],
  nextItems: OutboxItem[],
): Promise<OutboxItem[]> {
  const deletedItems = differenceBy(previousItems, nextItems, getClientId);
  if (deletedItems.length > 0) {
    await connection.run(`DELETE FROM outbox WHERE client_id ${IN_JSON_ARRAY}`, [
      JSON.stringify(deletedItems.map(getClientId)),
    ]);
  }

  const unchangedItems = new Set(previousItems);
  for (const item of intersectionBy(nextItems, previousItems, getClientId)) {
    if (unchangedItems.has(item)) continue;
    await connection.run("UPDATE outbox SET item = ? WHERE client_id = ?", [
      JSON.stringify(item),
      item.clientId,
    ]);
  }

  const newRows = differenceBy(nextItems, previousItems, getClientId).map((item) => ({
    client_id: item.clientId,
    report_client_id: item.reportClientId,
    item: JSON.stringify(item),
  }));
  await replaceRows(connection, "outbox", newRows);
  return deletedItems;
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
