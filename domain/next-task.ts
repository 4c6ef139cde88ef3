import { hasPermission } from "@/domain/permissions";
import type { ReportFilter } from "@/domain/report-filter";
import type { Role, Schemas } from "@/domain/types";

export type NextTaskKind = "triage" | "overdue" | "verify" | "plan";
export type NextTask = { kind: NextTaskKind; reportCount: number; filter: ReportFilter };

type DashboardStatistics = Pick<Schemas["DashboardResponse"], "backlog" | "counters">;

/** Returns the most pressing work that `role` can act on, or null when nothing waits. */
export function getNextTask(
  role: Role,
  { backlog, counters }: DashboardStatistics,
): NextTask | null {
  const overdue: NextTask = {
    kind: "overdue",
    reportCount: counters.overdueCount,
    filter: { isOverdue: true },
  };
  const tasks: NextTask[] = hasPermission(role, "schedule_reports")
    ? [
        { kind: "triage", reportCount: backlog.newCount, filter: { statuses: ["new"] } },
        overdue,
        {
          kind: "verify",
          reportCount: backlog.completedCount,
          filter: { statuses: ["completed"] },
        },
        { kind: "plan", reportCount: backlog.inspectedCount, filter: { statuses: ["inspected"] } },
      ]
    : [overdue];
  return tasks.find((task) => task.reportCount > 0) ?? null;
}
