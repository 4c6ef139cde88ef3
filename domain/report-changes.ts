import type { ReportFields } from "@/domain/report-input";

const INDEPENDENT_FIELDS = [
  "title",
  "description",
  "category",
  "projectId",
  "priority",
  "assigneeId",
  "dueDate",
] as const;

/**
 * Returns the fields of `next` that differ from `previous`. The server treats `lat`, `lng` and
 * `accuracyM` as one field, so a change to any of them returns all three.
 */
export function getChangedFields(
  previous: ReportFields,
  next: Partial<ReportFields>,
): Partial<ReportFields> {
  const changes: Partial<ReportFields> = Object.fromEntries(
    INDEPENDENT_FIELDS.filter(
      (field) => next[field] !== undefined && next[field] !== previous[field],
    ).map((field) => [field, next[field]]),
  );
  const { lat = previous.lat, lng = previous.lng, accuracyM = previous.accuracyM } = next;
  const hasMoved = lat !== previous.lat || lng !== previous.lng || accuracyM !== previous.accuracyM;
  return hasMoved ? { ...changes, lat, lng, accuracyM } : changes;
}
