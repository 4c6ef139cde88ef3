import { randomUUID } from "node:crypto";

import pick from "lodash/pick";

import { checkField, checkPermitted, getById, Refusal } from "@/dev/in-memory-server/refusal";
import type { WriteNotices } from "@/dev/in-memory-server/report-store";
import { type Member, recordEvent, type ServerState } from "@/dev/in-memory-server/state";
import type { ReportDocument } from "@/domain/report";
import {
  canEditReport,
  canRemovePhoto,
  getAllowedTransitions,
  isLocked,
} from "@/domain/report-access";
import { countCodePoints } from "@/domain/text-rules";
import type { Schemas } from "@/domain/types";
import { RULES } from "@/generated/rules";

/** `id` is the report's or the photo's id in the path. */
export type Write<Input> = (request: {
  state: ServerState;
  member: Member;
  id: string;
  input: Input;
}) => { report: ReportDocument; notices?: WriteNotices };

function capAtNow(instant: string | null | undefined): string {
  return new Date(Math.min(instant ? Date.parse(instant) : Infinity, Date.now())).toISOString();
}

function checkFields({ title, lat, lng }: Pick<ReportDocument, "title" | "lat" | "lng">): void {
  const { titleMinLength, titleMaxLength } = RULES.limits;
  const titleLength = countCodePoints(title);
  checkField("title", titleLength >= titleMinLength && titleLength <= titleMaxLength);
  checkField("lat", Math.abs(lat) <= 90);
  checkField("lng", Math.abs(lng) <= 180);
}

function describeEvent(member: Member, report: ReportDocument) {
  const summary = pick(report, "clientId", "number", "title");
  return { actorId: member.id, targetId: report.id, report: summary };
}

export const createReport: Write<Schemas["CreateReportRequest"]> = ({ state, member, input }) => {
  checkFields(input);
  const createdAt = capAtNow(input.createdAt);
  const authorship = { orgId: member.orgId, createdBy: member.id, createdAt, updatedAt: createdAt };
  const report = state.reports.addReport({ ...input, ...authorship });
  recordEvent(state, { type: "report_created", ...describeEvent(member, report) });
  return { report };
};

export const updateReport: Write<Schemas["UpdateReportRequest"]> = (request) => {
  const { state, member, id, input } = request;
  const report = state.reports.getReport(id);
  const { clientId, updatedAt, ...edits } = input;
  if (isLocked(report.status)) throw new Refusal(422, "report_locked");
  checkPermitted(canEditReport(member, report));
  checkFields(Object.assign({ ...report }, edits));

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
  return { report: state.reports.updateReport(report, { updatedAt: latestUpdate }), notices };
};

export const changeStatus: Write<Schemas["ChangeStatusRequest"]> = (request) => {
  const { state, member, id, input } = request;
  const { from, to, note } = input;
  const report = state.reports.getReport(id);
  const rule = RULES.transitions.find((row) => row.from === from && row.to === to);
  const allowedTransitions = getAllowedTransitions(member, { ...report, status: from });
  checkField("to", rule !== undefined);
  checkPermitted(allowedTransitions.some((transition) => transition.to === to));
  if (report.status !== from) throw new Refusal(409, "status_conflict");
  checkField("note", !rule?.requiresNote || Boolean(note));

  const at = capAtNow(input.at);
  const change = { note: null, ...input, id: randomUUID(), byUserId: member.id, at };
  const statusChanges = [...report.statusChanges, change];
  if (to !== "closed") report.completedAt = to === "completed" ? at : null;
  const event = { ...describeEvent(member, report), fromStatus: from, toStatus: to };
  recordEvent(state, { type: "status_changed", ...event });
  return { report: state.reports.updateReport(report, { status: to, statusChanges }) };
};

export const addComment: Write<Schemas["AddCommentRequest"]> = ({ state, member, id, input }) => {
  const report = state.reports.getReport(id);
  const createdAt = capAtNow(input.createdAt);
  const comment = { ...input, id: randomUUID(), authorId: member.id, createdAt };
  const comments = [...report.comments, comment];
  recordEvent(state, { type: "comment_added", ...describeEvent(member, report) });
  return { report: state.reports.updateReport(report, { comments }) };
};

export const addPhoto: Write<Schemas["UploadPhotoRequest"]> = ({ state, member, id, input }) => {
  const report = state.reports.getReport(id);
  if (report.photos.length >= RULES.limits.photosPerReport) {
    throw new Refusal(422, "photo_limit_reached");
  }
  const photo: Schemas["PhotoDocument"] = {
    id: randomUUID(),
    reportId: report.id,
    clientId: input.clientId,
    storagePath: `${input.clientId}.jpg`,
    width: 2048,
    height: 1536,
    stage: input.stage ?? "before",
    uploadedBy: member.id,
    takenAt: capAtNow(input.takenAt),
    uploadState: "uploaded",
  };
  state.reports.uploadedPhotos.push(photo);
  return { report: state.reports.updateReport(report, { photos: [...report.photos, photo] }) };
};

export const removePhoto: Write<{ clientId: string }> = ({ state, member, id }) => {
  const removedPhoto = getById(state.reports.uploadedPhotos, id);
  checkPermitted(canRemovePhoto(member, removedPhoto));
  const report = state.reports.getReport(removedPhoto.reportId);
  const photos = report.photos.filter((photo) => photo.id !== id);
  return { report: state.reports.updateReport(report, { photos }) };
};
