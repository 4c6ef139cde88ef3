import type { ReportSummary } from "@/domain/report";
import { buildTriageEdits } from "@/domain/triage";

function buildSummary(overrides: Partial<ReportSummary>) {
  return { clientId: "report", status: "new", priority: "normal", ...overrides } as ReportSummary;
}

test("planning a new report takes both transitions", () => {
  const [edit] = buildTriageEdits([buildSummary({})], {}, true);

  expect(edit?.transitions).toEqual([
    { from: "new", to: "inspected" },
    { from: "inspected", to: "planned" },
  ]);
});

test("planning leaves the status of started work alone", () => {
  const edits = buildTriageEdits(
    [buildSummary({ status: "in_progress" })],
    { priority: "high" },
    true,
  );

  expect(edits).toEqual([{ clientId: "report", fields: { priority: "high" }, transitions: [] }]);
});

test("a report that already has the values gets no edit", () => {
  expect(buildTriageEdits([buildSummary({})], { priority: "normal" }, false)).toEqual([]);
});

test("a closed report gets no edit", () => {
  expect(
    buildTriageEdits([buildSummary({ status: "closed" })], { priority: "high" }, true),
  ).toEqual([]);
});
