import type { ReportFilter } from "@/domain/report-filter";
import type { Schemas } from "@/domain/types";
import { RULES } from "@/generated/rules";

/** The list that each dashboard counter opens. On a synced phone, its length is the counter. */
export const COUNTER_FILTERS: Record<keyof Schemas["DashboardCounters"], ReportFilter> = {
  openCount: { statuses: RULES.statusGroups.open },
  inProgressCount: { statuses: ["in_progress"] },
  overdueCount: { isOverdue: true },
  completedThisWeekCount: { isCompletedThisWeek: true },
};
