import { buildCondition, buildOrder, type FilterContext } from "@/database/filter-sql";
import { SUMMARY_COLUMNS, type SummaryRow, toSummary } from "@/database/summary-rows";
import type { SqliteConnection } from "@/device/sqlite";
import type { ReportSummary } from "@/domain/report";
import type { ReportFilter, ReportSort } from "@/domain/report-filter";

export type ListQuery = { filter: ReportFilter; sort: ReportSort; limit: number };
export type ListPage = { reports: ReportSummary[]; totalCount: number };

export async function countReports(
  connection: SqliteConnection,
  context: FilterContext,
  filter: ReportFilter,
): Promise<number> {
  const condition = buildCondition(filter, context);
  const [row] = await connection.selectAll<{ reportCount: number }>(
    `SELECT count(*) AS reportCount FROM summaries WHERE ${condition.sql}`,
    condition.parameters,
  );
  return row?.reportCount ?? 0;
}

export async function selectSummaries(
  connection: SqliteConnection,
  context: FilterContext,
  { filter, sort, limit }: ListQuery,
): Promise<ReportSummary[]> {
  const condition = buildCondition(filter, context);
  const order = buildOrder(filter, sort);
  const rows = await connection.selectAll<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM summaries WHERE ${condition.sql}
     ORDER BY ${order.sql} LIMIT ?`,
    [...condition.parameters, ...order.parameters, limit],
  );
  return rows.map(toSummary);
}

/** The first `limit` matching reports, and the number of all that match. */
export async function selectListPage(
  connection: SqliteConnection,
  context: FilterContext,
  query: ListQuery,
): Promise<ListPage> {
  const reports = await selectSummaries(connection, context, query);
  // A page that is not full holds every match, and counting would scan the table again.
  if (reports.length < query.limit) return { reports, totalCount: reports.length };
  return { reports, totalCount: await countReports(connection, context, query.filter) };
}
