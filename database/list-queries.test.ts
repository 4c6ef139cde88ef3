import { countReports, selectListPage, selectSummaries } from "@/database/list-queries";
import { openReplica } from "@/dev/testing/memory-sqlite";
import { buildDocument } from "@/dev/testing/report-builders";
import { COUNTER_FILTERS } from "@/domain/counter-filters";
import { getToday } from "@/domain/dates";
import type { ReportDocument } from "@/domain/report";
import type { ReportFilter, ReportSort } from "@/domain/report-filter";
import counterCases from "@/server/tests/cases/dashboard-counters.json";

const CONTEXT = { userId: "amira", today: "2027-03-10", timeZone: "Europe/Amsterdam" };

/** The reports are numbered from 1, so a higher number is newer. */
async function listNumbers(
  reports: Partial<ReportDocument>[],
  filter: ReportFilter,
  sort: ReportSort = { by: "newest" },
) {
  const database = await openReplica(
    reports.map((report, index) => buildDocument({ number: index + 1, ...report })),
  );
  const summaries = await database.read((connection) =>
    selectSummaries(connection, CONTEXT, { filter, sort, limit: 50 }),
  );
  return summaries.map((summary) => summary.number);
}

test.each<[string, Partial<ReportDocument>, ReportFilter]>([
  ["status", { status: "planned" }, { statuses: ["planned", "closed"] }],
  ["priority", { priority: "urgent" }, { priorities: ["urgent"] }],
  ["category", { category: "lighting" }, { categories: ["lighting"] }],
  ["project", { projectId: "n201" }, { projectIds: ["n201"] }],
  ["assignee", { assigneeId: "joris" }, { assigneeIds: ["joris"] }],
  ["assigned to me", { assigneeId: "amira" }, { isMine: true }],
  ["created by me", { createdBy: "amira" }, { isMine: true }],
  ["due date", { dueDate: "2027-03-12" }, { dueFrom: "2027-03-12", dueUntil: "2027-03-12" }],
  ["words in any order", { title: "Loose kerb stone" }, { search: " STONE  loose " }],
  ["text without its accents", { title: "Coupé bij de Ĳssel" }, { search: "coupe ijssel" }],
  ["text with added accents", { title: "Cafe terrace" }, { search: "café" }],
  ["reference", { reference: "SR-4471" }, { search: "sr-4471" }],
  ["number", {}, { search: "2" }],
  ["number with #", {}, { search: "#2" }],
  ["a literal %", { title: "50% blocked" }, { search: "%" }],
  ["a literal _", { title: "pump_a" }, { search: "_" }],
  ["literal quotes", { title: `'t "Hoekje"` }, { search: `'t "h` }],
])("filters by %s", async (_name, match, filter) => {
  expect(await listNumbers([{}, match, {}], filter)).toEqual([2]);
});

test("unassigned and an assignee together match either", async () => {
  const reports = [{ assigneeId: "joris" }, { assigneeId: "sanne" }, {}];

  expect(await listNumbers(reports, { isUnassigned: true, assigneeIds: ["joris"] })).toEqual([
    3, 1,
  ]);
});

test("filters by the lack of a due date", async () => {
  expect(await listNumbers([{ dueDate: "2027-03-12" }, {}], { hasNoDueDate: true })).toEqual([2]);
});

test("a search for a number lists that report before text matches", async () => {
  expect(await listNumbers([{}, { title: "Pothole on the A1" }], { search: "1" })).toEqual([1, 2]);
});

test("sorts by priority, and then newest first", async () => {
  const reports = [{ priority: "urgent" }, { priority: "low" }, { priority: "urgent" }] as const;

  expect(await listNumbers([...reports], {}, { by: "priority" })).toEqual([3, 1, 2]);
});

test("sorts reports without a due date last", async () => {
  const reports = [{ dueDate: "2027-04-01" }, {}, { dueDate: "2027-03-01" }];

  expect(await listNumbers(reports, {}, { by: "due_date" })).toEqual([3, 1, 2]);
});

test("sorts by distance on the ground, not in degrees", async () => {
  const origin = { lat: 60, lng: 5 };
  const reports = [
    { lat: 60, lng: 5.015 },
    { lat: 60.01, lng: 5 },
  ];

  expect(await listNumbers(reports, {}, { by: "nearest", origin })).toEqual([1, 2]);
});

describe("each dashboard counter equals the length of its list", () => {
  test.each(counterCases)("$name", async ({ timeZone, now, reports, expected }) => {
    const database = await openReplica(
      reports.map((report) => buildDocument(report as Partial<ReportDocument>)),
    );
    const context = { ...CONTEXT, timeZone, today: getToday(timeZone, new Date(now)) };

    const counts: Record<string, number> = {};
    for (const [key, filter] of Object.entries(COUNTER_FILTERS)) {
      counts[key] = await database.read((connection) => countReports(connection, context, filter));
    }

    expect(counts).toEqual(expected);
  });
});

test.each([2, 3, 4])("a page of %i counts all three matching reports", async (limit) => {
  const database = await openReplica([1, 2, 3].map((number) => buildDocument({ number })));

  const page = await database.read((connection) =>
    selectListPage(connection, CONTEXT, { filter: {}, sort: { by: "newest" }, limit }),
  );

  expect(page.totalCount).toBe(3);
});
