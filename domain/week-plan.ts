import difference from "lodash/difference";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import sum from "lodash/sum";
import uniq from "lodash/uniq";

import { addDaysToDate } from "@/domain/dates";
import type { ReportFilter } from "@/domain/report-filter";
import { normalizeSearchText } from "@/domain/search-text";
import type { IsoDate, Schemas } from "@/domain/types";
import { RULES } from "@/generated/rules";

export const DAYS_PER_WEEK = 7;
/** From this many reports on one day, the plan marks the day as busy. */
export const BUSY_DAY_REPORT_COUNT = 5;

/** The lists of reports that need a day and a person. */
export const PLAN_QUEUES = {
  unplanned: { statuses: ["new", "inspected"] },
  overdue: { isOverdue: true },
  undated: { statuses: ["planned", "in_progress"], hasNoDueDate: true },
} as const satisfies Record<string, ReportFilter>;

export type PlanQueue = keyof typeof PLAN_QUEUES;
export type WorkloadEntry = { assigneeId: string | null; dueDate: IsoDate; reportCount: number };
export type PlanCell = { assigneeId: string | null; day: IsoDate };

export type CrewRow = {
  assigneeId: string | null;
  /** False for the unassigned row, and for a member who cannot be given more work. */
  isAssignable: boolean;
  /** One count for each day of the week. */
  dayCounts: number[];
  totalCount: number;
};

type CrewMember = Pick<Schemas["MemberResponse"], "id" | "displayName" | "role">;

export function listWeekDays(weekStart: IsoDate): IsoDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(weekStart, index));
}

/** Finished reports count too: they took part of the day. */
export function getWorkloadFilter(dueFrom: IsoDate, dueUntil: IsoDate): ReportFilter {
  return { dueFrom, dueUntil, statuses: RULES.statuses.filter((status) => status !== "rejected") };
}

export function getCellFilter({ assigneeId, day }: PlanCell): ReportFilter {
  const assignee = assigneeId ? { assigneeIds: [assigneeId] } : { isUnassigned: true };
  return { ...getWorkloadFilter(day, day), ...assignee };
}

/** Work without an available assignee comes first, then field workers, then the other roles. */
export function buildCrewRows(
  assignableMembers: CrewMember[],
  workload: WorkloadEntry[],
  days: IsoDate[],
): CrewRow[] {
  const entriesByAssignee = groupBy(workload, "assigneeId");

  function buildRow(assigneeId: string | null, isAssignable: boolean): CrewRow {
    const entries = entriesByAssignee[String(assigneeId)] ?? [];
    const dayCounts = days.map(
      (day) => entries.find(({ dueDate }) => dueDate === day)?.reportCount ?? 0,
    );
    return { assigneeId, isAssignable, dayCounts, totalCount: sum(dayCounts) };
  }

  const crewIds = sortBy(assignableMembers, [
    ({ role }) => role !== "field",
    ({ displayName }) => normalizeSearchText(displayName),
  ]).map(({ id }) => id);
  const otherIds = difference(uniq(workload.map(({ assigneeId }) => assigneeId)), crewIds);
  return [...otherIds.map((id) => buildRow(id, false)), ...crewIds.map((id) => buildRow(id, true))];
}
