import { buildCrewRows, listWeekDays } from "@/domain/week-plan";

const DAYS = listWeekDays("2027-03-22");
const JORIS = { id: "joris", displayName: "Joris", role: "field" } as const;
const EMILE = { id: "emile", displayName: "Émile", role: "field" } as const;
const AMIRA = { id: "amira", displayName: "Amira", role: "inspector" } as const;

test("a week with a DST change has seven consecutive days", () => {
  expect(DAYS.map((day) => Number(day.slice(-2)))).toEqual([22, 23, 24, 25, 26, 27, 28]);
});

test("a row holds the member's load for each day and for the week", () => {
  const workload = [
    { assigneeId: "joris", dueDate: "2027-03-22", reportCount: 2 },
    { assigneeId: "joris", dueDate: "2027-03-28", reportCount: 1 },
  ];

  expect(buildCrewRows([JORIS], workload, DAYS)).toEqual([
    { assigneeId: "joris", isAssignable: true, dayCounts: [2, 0, 0, 0, 0, 0, 1], totalCount: 3 },
  ]);
});

test("field workers come first, by name regardless of accents", () => {
  const rows = buildCrewRows([AMIRA, JORIS, EMILE], [], DAYS);

  expect(rows.map((row) => row.assigneeId)).toEqual(["emile", "joris", "amira"]);
});

test.each([null, "disabled-member"])("work assigned to %s stays visible on top", (assigneeId) => {
  const workload = [{ assigneeId, dueDate: "2027-03-23", reportCount: 1 }];

  const [firstRow] = buildCrewRows([JORIS], workload, DAYS);

  expect(firstRow).toMatchObject({ assigneeId, isAssignable: false, totalCount: 1 });
});
