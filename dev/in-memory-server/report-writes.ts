import { randomUUID } from "node:crypto";

import { Refusal, type ReportStore, type WriteNotices } from "@/dev/in-memory-server/report-store";
import type { PhotoStage, ReportDocument } from "@/domain/report";
import type { Schemas } from "@/domain/types";
import { RULES } from "@/generated/rules";

/** `id` is the report's or the photo's id in the path. */
export type WriteRequest<Body> = { store: ReportStore; userId: string; id?: string; body: Body };

function capAtNow(instant: string | null | undefined): string {
  return new Date(Math.min(instant ? Date.parse(instant) : Infinity, Date.now())).toISOString();
}

export function createReport(request: WriteRequest<Schemas["CreateReportRequest"]>) {
  const { store, userId, body } = request;
  if (body.title.length < RULES.limits.titleMinLength) throw new Refusal(422, "validation_failed");
  const createdAt = capAtNow(body.createdAt);
  return {
    report: store.addReport({ ...body, createdBy: userId, createdAt, updatedAt: createdAt }),
  };
}

export function updateReport({ store, id, body }: WriteRequest<Schemas["UpdateReportRequest"]>) {
  const report = store.getReport(id);
  const { clientId, updatedAt, ...edits } = body;
  const editedAt = capAtNow(updatedAt);
  const notices: WriteNotices = [];
  for (const [key, value] of Object.entries(edits)) {
    const isLocation = ["lat", "lng", "accuracyM"].includes(key);
    const field = (isLocation ? "location" : key) as WriteNotices[number]["field"];
    if (editedAt < (report.fieldUpdatedAt[field] ?? report.createdAt)) {
      notices.push({ code: "edit_superseded", field });
    } else {
      Object.assign(report, { [key]: value });
      report.fieldUpdatedAt[field] = editedAt;
    }
  }
  const latestUpdate = editedAt > report.updatedAt ? editedAt : report.updatedAt;
  return { report: store.updateReport(report, { updatedAt: latestUpdate }), notices };
}

export function changeStatus(request: WriteRequest<Schemas["ChangeStatusRequest"]>) {
  const { store, userId, id, body } = request;
  const report = store.getReport(id);
  if (report.status !== body.from) throw new Refusal(409, "status_conflict");
  const change = { note: null, ...body, id: randomUUID(), byUserId: userId, at: capAtNow(body.at) };
  const statusChanges = [...report.statusChanges, change];
  return { report: store.updateReport(report, { status: body.to, statusChanges }) };
}

export function addComment(request: WriteRequest<Schemas["AddCommentRequest"]>) {
  const { store, userId, id, body } = request;
  const report = store.getReport(id);
  const createdAt = capAtNow(body.createdAt);
  const comment = { ...body, id: randomUUID(), authorId: userId, createdAt };
  return { report: store.updateReport(report, { comments: [...report.comments, comment] }) };
}

export function addPhoto(
  request: WriteRequest<{ clientId: string; takenAt: string; stage: PhotoStage }>,
) {
  const { store, userId, id, body } = request;
  const report = store.getReport(id);
  if (report.photos.length >= RULES.limits.photosPerReport) {
    throw new Refusal(422, "photo_limit_reached");
  }
  const photo: ReportDocument["photos"][number] = {
    id: randomUUID(),
    reportId: report.id,
    clientId: body.clientId,
    storagePath: `${body.clientId}.jpg`,
    width: 2048,
    height: 1536,
    stage: body.stage,
    uploadedBy: userId,
    takenAt: capAtNow(body.takenAt),
    uploadState: "uploaded",
  };
  store.reportIdsByPhoto.set(photo.id, report.id);
  return { report: store.updateReport(report, { photos: [...report.photos, photo] }) };
}

export function removePhoto({ store, id }: WriteRequest<unknown>) {
  const report = store.getReport(store.reportIdsByPhoto.get(id));
  const photos = report.photos.filter((photo) => photo.id !== id);
  return { report: store.updateReport(report, { photos }) };
}
