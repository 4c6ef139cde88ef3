import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";

import { syncStateTable } from "@/database/key-values";
import { replaceItems, selectReportItems } from "@/database/outbox-items";
import { IN_JSON_ARRAY, replaceRows } from "@/database/sql";
import { toSummaryRow } from "@/database/summary-rows";
import type { SqliteConnection } from "@/device/sqlite";
import { applyPendingChanges, isItemInDocument } from "@/domain/pending-changes";
import type { Report, ReportDocument } from "@/domain/report";

/** Marks a document that outlived `resetReplica`. Any version from the server replaces it. */
const STALE_VERSION = 0;
const HAS_NO_OUTBOX_ITEM = "client_id NOT IN (SELECT report_client_id FROM outbox)";

export async function selectDocuments(
  connection: SqliteConnection,
  clientIds: string[],
): Promise<ReportDocument[]> {
  const rows = await connection.selectAll<{ document: string }>(
    `SELECT document FROM documents WHERE client_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(clientIds)],
  );
  return rows.map((row) => JSON.parse(row.document));
}

async function buildReports(
  connection: SqliteConnection,
  clientIds: string[],
  documents: ReportDocument[],
): Promise<Report[]> {
  const documentsByReport = keyBy(documents, (document) => document.clientId);
  const items = await selectReportItems(connection, clientIds);
  const itemsByReport = groupBy(items, (item) => item.reportClientId);
  return clientIds.flatMap(
    (clientId) =>
      applyPendingChanges(documentsByReport[clientId] ?? null, itemsByReport[clientId] ?? []) ?? [],
  );
}

/** Returns the visible reports of those `clientIds` that exist. */
export async function selectReports(
  connection: SqliteConnection,
  clientIds: string[],
): Promise<Report[]> {
  return buildReports(connection, clientIds, await selectDocuments(connection, clientIds));
}

/** `id` is the report's `clientId` or its server id. */
export async function findReport(connection: SqliteConnection, id: string): Promise<Report | null> {
  const [row] = await connection.selectAll<{ client_id: string }>(
    "SELECT client_id FROM documents WHERE id = ?",
    [id],
  );
  const [report] = await selectReports(connection, [row?.client_id ?? id]);
  return report ?? null;
}

/** Derives the summaries again, after the reports' outbox items changed. */
export async function refreshSummaries(
  connection: SqliteConnection,
  clientIds: string[],
): Promise<void> {
  const idList = JSON.stringify(clientIds);
  await connection.run(
    `DELETE FROM documents WHERE client_id ${IN_JSON_ARRAY} AND version = ? AND ${HAS_NO_OUTBOX_ITEM}`,
    [idList, STALE_VERSION],
  );
  await connection.run(`DELETE FROM summaries WHERE client_id ${IN_JSON_ARRAY}`, [idList]);
  const reports = await selectReports(connection, clientIds);
  await replaceRows(connection, "summaries", reports.map(toSummaryRow));
}

async function filterNewerDocuments(connection: SqliteConnection, documents: ReportDocument[]) {
  const rows = await connection.selectAll<{ client_id: string; version: number }>(
    `SELECT client_id, version FROM documents WHERE client_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(documents.map((document) => document.clientId))],
  );
  const storedVersions = new Map(rows.map((row) => [row.client_id, row.version]));
  return documents.filter(
    (document) => document.version > (storedVersions.get(document.clientId) ?? STALE_VERSION),
  );
}

/** An item can run out of attempts although one of them reached the server. */
async function deleteAppliedFailures(connection: SqliteConnection, documents: ReportDocument[]) {
  const documentsByReport = keyBy(documents, (document) => document.clientId);
  const items = await selectReportItems(connection, Object.keys(documentsByReport));
  const appliedItems = items.filter((item) => {
    const document = documentsByReport[item.reportClientId];
    return item.state === "failed" && document && isItemInDocument(item, document);
  });
  await replaceItems(connection, appliedItems, []);
}

/** Stores the documents that are newer than the replica's, and returns their count. */
export async function storeDocuments(
  connection: SqliteConnection,
  documents: ReportDocument[],
): Promise<number> {
  const newerDocuments = await filterNewerDocuments(connection, documents);
  if (newerDocuments.length === 0) return 0;

  const rows = newerDocuments.map((document) => ({
    client_id: document.clientId,
    id: document.id,
    version: document.version,
    document: JSON.stringify(document),
  }));
  await replaceRows(connection, "documents", rows);
  await deleteAppliedFailures(connection, newerDocuments);

  const clientIds = rows.map((row) => row.client_id);
  const reports = await buildReports(connection, clientIds, newerDocuments);
  await replaceRows(connection, "summaries", reports.map(toSummaryRow));
  return newerDocuments.length;
}

/**
 * Erases the replica, so the next pull starts a backfill. A report with outbox items stays, since
 * sending them takes its server id.
 */
export async function resetReplica(connection: SqliteConnection): Promise<void> {
  await connection.run(`DELETE FROM documents WHERE ${HAS_NO_OUTBOX_ITEM}`);
  await connection.run(`DELETE FROM summaries WHERE ${HAS_NO_OUTBOX_ITEM}`);
  await connection.run("UPDATE documents SET version = ?", [STALE_VERSION]);
  await syncStateTable.delete(connection, "feedCursor");
  await syncStateTable.delete(connection, "lastSyncedAt");
}
