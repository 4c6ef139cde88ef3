import type { OutboxChange, OutboxItemOf } from "@/domain/outbox";
import type { LocalPhoto, PhotoStage, ReportFields } from "@/domain/report-input";

export type StatusStep = Omit<OutboxItemOf<"status">["payload"], "note"> & { note?: string | null };

/** Everything that one action changes on an existing report. */
export type ReportEdit = {
  /** Only the fields that the user changed; see `getChangedFields`. */
  fields?: Partial<ReportFields>;
  /** The `clientId`s of the photos to remove. */
  removedPhotoIds?: string[];
  /** The stage defaults to `before`. */
  addedPhotos?: (LocalPhoto & { stage?: PhotoStage })[];
  comment?: string;
  /** The first `from` is the status that the user saw. */
  transitions?: StatusStep[];
};

/** Returns the edit's outbox changes in sending order: a transition can lock the fields. */
export function toOutboxChanges(edit: ReportEdit): OutboxChange[] {
  const { fields = {}, removedPhotoIds = [], addedPhotos = [], comment, transitions = [] } = edit;
  const changes: OutboxChange[] = [];
  if (Object.values(fields).some((value) => value !== undefined)) {
    changes.push({ kind: "report_update", payload: fields });
  }
  for (const photoClientId of removedPhotoIds) {
    changes.push({ kind: "photo_removal", payload: { photoClientId } });
  }
  for (const { path, width, height, stage = "before" } of addedPhotos) {
    changes.push({ kind: "photo", payload: { path, width, height, stage } });
  }
  if (comment?.trim()) changes.push({ kind: "comment", payload: { body: comment.trim() } });
  for (const { from, to, note } of transitions) {
    changes.push({ kind: "status", payload: { from, to, note: note?.trim() || null } });
  }
  return changes;
}
