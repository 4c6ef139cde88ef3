import { getNextTask } from "@/domain/next-task";

function buildStatistics({
  newCount = 0,
  overdueCount = 0,
  completedCount = 0,
  inspectedCount = 0,
}) {
  return {
    counters: { openCount: 0, inProgressCount: 0, overdueCount, completedThisWeekCount: 0 },
    backlog: {
      newCount,
      completedCount,
      inspectedCount,
      urgentNewCount: 0,
      oldestNewCreatedAt: null,
    },
  };
}

test.each([
  ["triage", { newCount: 1, overdueCount: 1 }],
  ["overdue", { overdueCount: 1, completedCount: 1 }],
  ["verify", { completedCount: 1, inspectedCount: 1 }],
  ["plan", { inspectedCount: 1 }],
])("a manager's next task is %s for %j", (expectedKind, counts) => {
  expect(getNextTask("manager", buildStatistics(counts))?.kind).toBe(expectedKind);
});

test("a viewer is shown overdue work rather than triage", () => {
  const task = getNextTask("viewer", buildStatistics({ newCount: 7, overdueCount: 2 }));

  expect(task).toEqual({ kind: "overdue", reportCount: 2, filter: { isOverdue: true } });
});

test("there is no task when nothing waits", () => {
  expect(getNextTask("admin", buildStatistics({}))).toBeNull();
});
