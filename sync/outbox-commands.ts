import groupBy from "lodash/groupBy";
import keyBy from "lodash/keyBy";
import uniq from "lodash/uniq";

import { draftTable } from "@/database/key-values";
import { replaceItems, selectReportItems } from "@/database/outbox-items";
import { refreshSummaries, selectReports } from "@/database/replica";
import type { SqliteConnection } from "@/device/sqlite";
import type { OutboxChange, OutboxItem } from "@/domain/outbox";
import { appendItem, discardFailedItem, retryFailedItem } from "@/domain/outbox-revisions";
import { type ReportEdit, toOutboxChanges } from "@/domain/report-edit";
import type { LocalPhoto, ReportFields } from "@/domain/report-input";
import { releasePhotoFiles } from "@/sync/photo-files";
import { toServerTime } from "@/sync/server-clock";
import type { SyncContext } from "@/sync/sync-context";

/** The draft under `draftKey` is deleted in the same transaction, so it cannot be saved twice. */
export type SaveOptions = { draftKey?: string };
export type ItemReference = Pick<OutboxItem, "clientId" | "reportClientId">;

/** Each command is one local transaction. It rejects only when the phone cannot store it. */
export type OutboxCommands = {
  /** Returns the new report's `clientId`. */
  createReport: (
    fields: ReportFields,
    photos: LocalPhoto[],
    options?: SaveOptions,
  ) => Promise<string>;
  /** An edit of the fields also corrects and resends a creation that the server refused. */
  editReport: (clientId: string, edit: ReportEdit, options?: SaveOptions) => Promise<void>;
  editReports: (edits: (ReportEdit & { clientId: string })[]) => Promise<void>;
  retryItems: (items: ItemReference[]) => Promise<void>;
  /** Discards failed items. A creation takes the whole report with it. */
  discardItems: (items: ItemReference[]) => Promise<void>;
};

type ReportChanges = { clientId: string; changes: OutboxChange[] };
type Revision = (items: OutboxItem[], connection: SqliteConnection) => Promise<OutboxItem[]>;

/** Returns `storedItems` with the changes appended to their reports' queues. */
async function appendChanges(
  context: SyncContext,
  connection: SqliteConnection,
  storedItems: OutboxItem[],
  reportChanges: ReportChanges[],
): Promise<OutboxItem[]> {
  const now = await toServerTime(connection, context.getDeviceTime());
  const clientIds = reportChanges.map(({ clientId }) => clientId);
  const reports = keyBy(await selectReports(connection, clientIds), (report) => report.clientId);
  const itemsByReport = groupBy(storedItems, (item) => item.reportClientId);

  for (const { clientId: reportClientId, changes } of reportChanges) {
    const report = reports[reportClientId];
    if (!report && changes[0]?.kind !== "report") {
      throw new Error(`Report ${reportClientId} is not in the replica`);
    }
    for (const change of changes) {
      const items = itemsByReport[reportClientId] ?? [];
      // Whatever the clock says, a change is later than everything the user saw when making it.
      const earlierTimes = [report?.updatedAt, items.at(-1)?.queuedAt].map((instant) =>
        instant ? Date.parse(instant) + 1 : 0,
      );
      itemsByReport[reportClientId] = appendItem(items, {
        ...change,
        clientId: change.kind === "report" ? reportClientId : context.createUuid(),
        reportClientId,
        userId: context.userId,
        queuedAt: new Date(Math.max(now, ...earlierTimes)).toISOString(),
        state: "pending",
        wasSent: false,
        attemptCount: 0,
        lastError: null,
      });
    }
  }
  return Object.values(itemsByReport).flat();
}

export function createOutboxCommands(
  context: SyncContext,
  onQueued: (reportClientIds: string[]) => void,
): OutboxCommands {
  async function reviseOutbox(reportClientIds: string[], revise: Revision): Promise<void> {
    const clientIds = uniq(reportClientIds);
    const deletedItems = await context.database.write(async (connection) => {
      const items = await selectReportItems(connection, clientIds);
      const deleted = await replaceItems(connection, items, await revise(items, connection));
      await refreshSummaries(connection, clientIds);
      return deleted;
    });
    context.listener.onDataChange("user");
    onQueued(clientIds);
    await releasePhotoFiles(context, deletedItems);
  }

  function queueChanges(reportChanges: ReportChanges[], { draftKey }: SaveOptions = {}) {
    const clientIds = reportChanges.map(({ clientId }) => clientId);
    return reviseOutbox(clientIds, async (items, connection) => {
      if (draftKey) await draftTable.delete(connection, draftKey);
      return appendChanges(context, connection, items, reportChanges);
    });
  }

  function reviseItems(references: ItemReference[], reviseItem: typeof retryFailedItem) {
    const referencesByReport = groupBy(references, (reference) => reference.reportClientId);
    return reviseOutbox(Object.keys(referencesByReport), async (items) => {
      const itemsByReport = groupBy(items, (item) => item.reportClientId);
      return Object.entries(referencesByReport).flatMap(([reportClientId, reportReferences]) =>
        reportReferences.reduce(
          (reportItems, { clientId }) => reviseItem(reportItems, clientId),
          itemsByReport[reportClientId] ?? [],
        ),
      );
    });
  }

  return {
    async createReport(fields, photos, options) {
      const clientId = context.createUuid();
      const creation: OutboxChange = { kind: "report", payload: fields };
      const changes = [creation, ...toOutboxChanges({ addedPhotos: photos })];
      await queueChanges([{ clientId, changes }], options);
      return clientId;
    },
    editReport: (clientId, edit, options) =>
      queueChanges([{ clientId, changes: toOutboxChanges(edit) }], options),
    editReports: (edits) =>
      queueChanges(edits.map((edit) => ({ ...edit, changes: toOutboxChanges(edit) }))),
    retryItems: (items) => reviseItems(items, retryFailedItem),
    discardItems: (items) => reviseItems(items, discardFailedItem),
  };
}
