import { canEditReport, canRemovePhoto, getAllowedTransitions } from "@/domain/report-access";
import type { ReportStatus, Role } from "@/domain/types";

test.each<[Role, ReportStatus, string | null, ReportStatus[]]>([
  ["field", "planned", null, []],
  ["field", "planned", "me", ["in_progress"]],
  ["field", "completed", "me", ["in_progress"]],
  ["planner", "completed", null, ["in_progress"]],
  ["inspector", "completed", null, ["closed", "in_progress"]],
  ["manager", "closed", null, []],
  ["admin", "closed", null, ["new"]],
  ["viewer", "planned", "me", []],
])("role %s moves a %s report assigned to %s on to %j", (role, status, assigneeId, expected) => {
  const transitions = getAllowedTransitions({ id: "me", role }, { status, assigneeId });

  expect(transitions.map((transition) => transition.to)).toEqual(expected);
});

test.each<[Role, ReportStatus, string, boolean]>([
  ["field", "new", "me", true],
  ["field", "inspected", "me", false],
  ["field", "new", "colleague", false],
  ["planner", "planned", "colleague", true],
  ["admin", "closed", "me", false],
  ["viewer", "new", "me", false],
])("role %s edits a %s report created by %s: %s", (role, status, createdBy, expected) => {
  expect(canEditReport({ id: "me", role }, { status, createdBy })).toBe(expected);
});

test.each<[Role, string, boolean]>([
  ["inspector", "me", true],
  ["inspector", "colleague", false],
  ["manager", "colleague", true],
  ["viewer", "me", false],
])("role %s removes a photo uploaded by %s: %s", (role, uploadedBy, expected) => {
  expect(canRemovePhoto({ id: "me", role }, { uploadedBy })).toBe(expected);
});
