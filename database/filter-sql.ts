import { createPlaceholders, joinFragments, type SqlFragment } from "@/database/sql";
import { getPriorityRank } from "@/database/summary-rows";
import type { SqlValue } from "@/device/sqlite";
import { getStartOfDate, getWeekStart } from "@/domain/dates";
import { toUnitVector } from "@/domain/geo";
import type { ReportFilter, ReportSort } from "@/domain/report-filter";
import { normalizeSearchText } from "@/domain/search-text";
import type { IsoDate } from "@/domain/types";
import { RULES } from "@/generated/rules";

/** What "mine", "overdue" and "this week" refer to. `today` is the date in `timeZone`. */
export type FilterContext = { userId: string; today: IsoDate; timeZone: string };

// Bounds the size of the SQL expression when a long text is pasted into the search field.
const MAX_SEARCH_WORDS = 12;
const NEWEST_FIRST = "created_time DESC, number DESC";

function createFragment(sql: string, ...parameters: SqlValue[]): SqlFragment {
  return { sql, parameters };
}

function matchAny(column: string, values: readonly SqlValue[] = []): SqlFragment[] {
  if (values.length === 0) return [];
  return [createFragment(`${column} IN (${createPlaceholders(values.length)})`, ...values)];
}

function parseReportNumber(word: string): number | null {
  const digits = /^#?(\d{1,9})$/.exec(word)?.[1];
  return digits === undefined ? null : Number(digits);
}

/** `instr` matches literally, where LIKE would interpret `%` and `_`. */
function matchSearch(search = ""): SqlFragment[] {
  const words = normalizeSearchText(search).split(/\s+/).filter(Boolean);
  return words.slice(0, MAX_SEARCH_WORDS).map((word) => {
    const number = parseReportNumber(word);
    return number === null
      ? createFragment("instr(search_text, ?)", word)
      : createFragment("number = ? OR instr(search_text, ?)", number, word);
  });
}

function matchAssignee({ assigneeIds, isUnassigned }: ReportFilter): SqlFragment[] {
  const alternatives = matchAny("assignee_id", assigneeIds);
  if (isUnassigned) alternatives.push(createFragment("assignee_id IS NULL"));
  return alternatives.length > 0 ? [joinFragments(alternatives, "OR")] : [];
}

function matchDates(filter: ReportFilter, { today, timeZone }: FilterContext): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  if (filter.isOverdue) {
    conditions.push(
      createFragment("due_date < ?", today),
      ...matchAny("status", RULES.statusGroups.unfinished),
    );
  }
  if (filter.isCompletedThisWeek) {
    const weekStart = getStartOfDate(getWeekStart(today), timeZone);
    conditions.push(createFragment("completed_time >= ?", weekStart.getTime()));
  }
  if (filter.dueFrom) conditions.push(createFragment("due_date >= ?", filter.dueFrom));
  if (filter.dueUntil) conditions.push(createFragment("due_date <= ?", filter.dueUntil));
  if (filter.hasNoDueDate) conditions.push(createFragment("due_date IS NULL"));
  return conditions;
}

/** Returns the WHERE condition on `summaries`. */
export function buildCondition(filter: ReportFilter, context: FilterContext): SqlFragment {
  const conditions = [
    ...matchAny("status", filter.statuses),
    ...matchAny("priority_rank", filter.priorities?.map(getPriorityRank)),
    ...matchAny("category", filter.categories),
    ...matchAny("project_id", filter.projectIds),
    ...matchAssignee(filter),
    ...matchDates(filter, context),
    ...matchSearch(filter.search),
  ];
  if (filter.isMine) {
    conditions.push(createFragment("? IN (assignee_id, created_by)", context.userId));
  }
  return conditions.length > 0 ? joinFragments(conditions, "AND") : createFragment("TRUE");
}

function buildSortTerms(sort: ReportSort): SqlFragment {
  switch (sort.by) {
    case "newest":
      return createFragment(NEWEST_FIRST);
    case "priority":
      return createFragment(`priority_rank DESC, ${NEWEST_FIRST}`);
    case "due_date":
      return createFragment(`due_date IS NULL, due_date, priority_rank DESC, ${NEWEST_FIRST}`);
    case "nearest": {
      // The dot product of unit vectors falls as the distance grows, anywhere on the globe.
      const { x, y, z } = toUnitVector(sort.origin);
      return createFragment(`unit_x * ? + unit_y * ? + unit_z * ? DESC, ${NEWEST_FIRST}`, x, y, z);
    }
  }
}

/** Returns the ORDER BY terms. A search for a number puts the report with that number first. */
export function buildOrder(filter: ReportFilter, sort: ReportSort): SqlFragment {
  const terms = buildSortTerms(sort);
  const number = parseReportNumber(filter.search?.trim() ?? "");
  if (number === null) return terms;
  return createFragment(`number IS ? DESC, ${terms.sql}`, number, ...terms.parameters);
}
