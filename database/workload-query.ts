import { buildCondition, type FilterContext } from "@/database/filter-sql";
import type { SqliteConnection } from "@/device/sqlite";
import type { ReportFilter } from "@/domain/report-filter";
import type { WorkloadEntry } from "@/domain/week-plan";

/** Counts the matching reports by assignee and due date. `filter` must bound the due date. */
export function selectWorkload(
  connection: SqliteConnection,
  context: FilterContext,
  filter: ReportFilter,
): Promise<WorkloadEntry[]> {
  const condition = buildCondition(filter, context);
  return connection.selectAll<WorkloadEntry>(
    `SELECT assignee_id AS assigneeId, due_date AS dueDate, count(*) AS reportCount
     FROM summaries WHERE ${condition.sql} GROUP BY assignee_id, due_date`,
    condition.parameters,
  );
}
