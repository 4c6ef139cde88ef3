import type { WriteResult } from "@/api/reports";
import { replaceItems, selectReportItems } from "@/database/outbox-items";
import {
  refreshSummaries,
  selectDocuments,
  selectReports,
  storeDocuments,
} from "@/database/replica";
import type { SqliteConnection } from "@/device/sqlite";
import type { OutboxError, OutboxItem } from "@/domain/outbox";
import { getSendableItems } from "@/domain/outbox-order";
import { replaceAttemptedItem } from "@/domain/outbox-revisions";
import { isItemInDocument } from "@/domain/pending-changes";
import type { SyncNotice } from "@/domain/sync-notice";
import { sendItem } from "@/sync/outbox-requests";
import { releasePhotoFiles } from "@/sync/photo-files";
import { classifyFailure, getRetryDelay, MAX_ATTEMPT_COUNT } from "@/sync/send-failures";
import type { SyncContext } from "@/sync/sync-context";

const UNAUTHENTICATED_DELAY_MS = 30_000;

export type AttemptOutcome =
  { result: "done" | "failed" | "unreachable" } | { result: "retry"; delayMs: number };

/** Marks the item as sent, unless the user has cancelled it since it was scheduled. */
async function claimItem(connection: SqliteConnection, { clientId, reportClientId }: OutboxItem) {
  const reportItems = await selectReportItems(connection, [reportClientId]);
  const storedItem = getSendableItems(reportItems).find((item) => item.clientId === clientId);
  if (!storedItem) return null;
  const item = { ...storedItem, wasSent: true };
  if (!storedItem.wasSent) await replaceItems(connection, [storedItem], [item]);
  const [document = null] = await selectDocuments(connection, [reportClientId]);
  return { item, document };
}

async function recordSuccess(context: SyncContext, item: OutboxItem, result: WriteResult | null) {
  await context.database.write(async (connection) => {
    await replaceItems(connection, [item], []);
    if (result) {
      const { notices, ...document } = result;
      await storeDocuments(connection, [document]);
    }
    await refreshSummaries(connection, [item.reportClientId]);
  });
  context.listener.onDataChange("server");
  result?.notices.forEach((notice) =>
    context.listener.onNotice({
      ...notice,
      reportClientId: item.reportClientId,
      reportTitle: result.title,
    }),
  );
  await releasePhotoFiles(context, [item]);
}

function createFailureNotice(item: OutboxItem, errorCode: string, reportTitle: string): SyncNotice {
  const report = { reportClientId: item.reportClientId, reportTitle };
  return item.kind === "status" && errorCode === "status_conflict"
    ? { ...report, code: "status_conflict", isNoteKept: Boolean(item.payload.note) }
    : { ...report, code: "change_failed", errorCode };
}

async function recordFailure(
  context: SyncContext,
  item: OutboxItem,
  lastError: OutboxError,
): Promise<AttemptOutcome> {
  const attemptCount = item.attemptCount + 1;
  const hasFailed = lastError.isRefusal || attemptCount >= MAX_ATTEMPT_COUNT;
  const state = hasFailed ? "failed" : "pending";
  const [report] = await context.database.write(async (connection) => {
    const items = await selectReportItems(connection, [item.reportClientId]);
    const nextItems = replaceAttemptedItem(items, { ...item, attemptCount, lastError, state });
    await replaceItems(connection, items, nextItems);
    await refreshSummaries(connection, [item.reportClientId]);
    return selectReports(connection, [item.reportClientId]);
  });
  context.listener.onDataChange("server");
  if (!hasFailed) return { result: "retry", delayMs: getRetryDelay(attemptCount) };
  context.listener.onNotice(createFailureNotice(item, lastError.code, report?.title ?? ""));
  return { result: "failed" };
}

/** Sends the item once and stores what came of it. Rejects only when the local database does. */
export async function attemptItem(
  context: SyncContext,
  scheduledItem: OutboxItem,
): Promise<AttemptOutcome> {
  const claim = await context.database.write((connection) => claimItem(connection, scheduledItem));
  if (!claim) return { result: "done" };
  const { item, document } = claim;

  let result: WriteResult | null;
  try {
    result = await sendItem(context, item, document);
  } catch (error) {
    const failure = await classifyFailure(context.api, error);
    if (failure.cause === "unreachable" || context.signal.aborted) return { result: "unreachable" };
    if (failure.cause === "unauthenticated") {
      return { result: "retry", delayMs: UNAUTHENTICATED_DELAY_MS };
    }
    // When the feed shows that an earlier attempt arrived, only its response is missing.
    if (!document || !isItemInDocument(item, document)) {
      return recordFailure(context, item, failure.error);
    }
    result = null;
  }
  await recordSuccess(context, item, result);
  return { result: "done" };
}
