import {
  deletePhoto,
  patchReport,
  postComment,
  postPhoto,
  postReport,
  postStatusChange,
  type WriteResult,
} from "@/api/reports";
import type { OutboxItem, OutboxItemOf } from "@/domain/outbox";
import type { ReportDocument } from "@/domain/report";
import type { SyncContext } from "@/sync/sync-context";

export class MissingPhotoFileError extends Error {}

async function buildPhotoForm({ files }: SyncContext, item: OutboxItemOf<"photo">) {
  const { path, stage } = item.payload;
  if (!(await files.exists(path))) throw new MissingPhotoFileError(`No file at ${path}`);
  const form = new FormData();
  form.append("clientId", item.clientId);
  form.append("takenAt", item.queuedAt);
  form.append("stage", stage);
  const file = { uri: files.getUri(path), name: "photo.jpg", mimeType: "image/jpeg" };
  await files.appendToForm(form, "file", file);
  return form;
}

/** Sends the item's request. Returns null for the removal of a photo that is already gone. */
export async function sendItem(
  context: SyncContext,
  item: OutboxItem,
  document: ReportDocument | null,
): Promise<WriteResult | null> {
  const { api } = context;
  const { clientId, queuedAt } = item;
  if (item.kind === "report") {
    return postReport(api, { ...item.payload, clientId, createdAt: queuedAt });
  }
  if (!document) throw new Error(`Outbox item ${clientId} has no report document`);

  switch (item.kind) {
    case "report_update":
      return patchReport(api, document.id, { ...item.payload, clientId, updatedAt: queuedAt });
    case "status":
      return postStatusChange(api, document.id, { ...item.payload, clientId, at: queuedAt });
    case "comment":
      return postComment(api, document.id, { ...item.payload, clientId, createdAt: queuedAt });
    case "photo":
      return postPhoto(api, document.id, await buildPhotoForm(context, item));
    case "photo_removal": {
      const photo = document.photos.find(({ clientId }) => clientId === item.payload.photoClientId);
      return photo ? deletePhoto(api, photo.id, clientId) : null;
    }
  }
}
