import { buildDocument, buildFields, buildItem } from "@/dev/testing/report-builders";
import { applyPendingChanges } from "@/domain/pending-changes";
import type { ReportStatus } from "@/domain/types";

const COMPLETED_AT = "2027-03-02T10:00:00.000Z";

test("a queued creation is a new report without a number", () => {
  const creation = buildItem({ kind: "report", payload: buildFields() });

  expect(applyPendingChanges(null, [creation])).toMatchObject({
    clientId: creation.clientId,
    number: null,
    status: "new",
    createdBy: creation.userId,
  });
});

test("a queued edit overlays only its own fields", () => {
  const edit = buildItem({ kind: "report_update", payload: { priority: "urgent" } });

  expect(applyPendingChanges(buildDocument({ title: "Newer title" }), [edit])).toMatchObject({
    title: "Newer title",
    priority: "urgent",
  });
});

test.each<[ReportStatus, string | null]>([
  ["closed", COMPLETED_AT],
  ["in_progress", null],
])("moving completed work to %s leaves completedAt as %s", (to, expected) => {
  const items = [
    buildItem(
      { kind: "status", payload: { from: "in_progress", to: "completed", note: null } },
      { queuedAt: COMPLETED_AT },
    ),
    buildItem({ kind: "status", payload: { from: "completed", to, note: null } }),
  ];

  const report = applyPendingChanges(buildDocument({ status: "in_progress" }), items);

  expect(report?.completedAt).toBe(expected);
});
