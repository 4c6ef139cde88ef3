import { isOfKind, type OutboxItem, type OutboxItemOf } from "@/domain/outbox";
import type { Report, ReportDocument, SyncState } from "@/domain/report";

function convertDocument(document: ReportDocument): Report {
  const { orgId, version, fieldUpdatedAt, photos, comments, statusChanges, ...fields } = document;
  return {
    ...fields,
    photos: photos.map((photo) => ({ ...photo, localPath: null, isPending: false })),
    comments: comments.map((comment) => ({ ...comment, isPending: false })),
    statusChanges: statusChanges.map((change) => ({ ...change, isPending: false })),
    syncState: "synced",
    failedItems: [],
  };
}

function convertCreation(creation: OutboxItemOf<"report">): Report {
  return {
    ...creation.payload,
    clientId: creation.clientId,
    id: null,
    number: null,
    reference: null,
    status: "new",
    createdBy: creation.userId,
    createdAt: creation.queuedAt,
    updatedAt: creation.queuedAt,
    completedAt: null,
    photos: [],
    comments: [],
    statusChanges: [],
    syncState: "pending",
    failedItems: [],
  };
}

function applyStatusChange(report: Report, item: OutboxItemOf<"status">): Report {
  const { clientId, payload, userId, queuedAt } = item;
  const change = { ...payload, clientId, byUserId: userId, at: queuedAt, isPending: true };
  const keptCompletedAt = payload.to === "closed" ? report.completedAt : null;
  return {
    ...report,
    status: payload.to,
    completedAt: payload.to === "completed" ? queuedAt : keptCompletedAt,
    statusChanges: [...report.statusChanges, change],
  };
}

function applyItem(report: Report, item: OutboxItem): Report {
  const { clientId, userId, queuedAt } = item;
  switch (item.kind) {
    case "report":
      return report;
    case "report_update":
      return { ...report, ...item.payload };
    case "status":
      return applyStatusChange(report, item);
    case "comment": {
      const comment = { ...item.payload, clientId, authorId: userId, createdAt: queuedAt };
      return { ...report, comments: [...report.comments, { ...comment, isPending: true }] };
    }
    case "photo": {
      const { path, ...image } = item.payload;
      const photo = { ...image, clientId, id: null, localPath: path, uploadedBy: userId };
      return {
        ...report,
        photos: [...report.photos, { ...photo, takenAt: queuedAt, isPending: true }],
      };
    }
    case "photo_removal": {
      const { photoClientId } = item.payload;
      return {
        ...report,
        photos: report.photos.filter((photo) => photo.clientId !== photoClientId),
      };
    }
  }
}

function getSyncState(items: OutboxItem[]): SyncState {
  if (items.some((item) => item.state === "failed")) return "failed";
  return items.length > 0 ? "pending" : "synced";
}

/** Whether `document` shows that the server has `item`, even though no response confirmed it. */
export function isItemInDocument(item: OutboxItem, document: ReportDocument): boolean {
  return [document, ...document.photos, ...document.comments, ...document.statusChanges].some(
    (record) => record.clientId === item.clientId,
  );
}

/**
 * Returns the visible report, or null when neither input creates it. `items` are one report's
 * outbox items, oldest first.
 */
export function applyPendingChanges(
  document: ReportDocument | null,
  items: OutboxItem[],
): Report | null {
  const creation = items.find(isOfKind("report"));
  const baseReport = document ? convertDocument(document) : creation && convertCreation(creation);
  if (!baseReport) return null;

  const report = items
    .filter((item) => item.state === "pending" && !(document && isItemInDocument(item, document)))
    .reduce(applyItem, baseReport);
  return {
    ...report,
    syncState: getSyncState(items),
    failedItems: items.filter((item) => item.state === "failed"),
  };
}
