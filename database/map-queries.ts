import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { buildCondition, type FilterContext } from "@/database/filter-sql";
import { getCoveringGrid } from "@/database/spatial-grid";
import { joinFragments, type SqlFragment } from "@/database/sql";
import {
  getPriorityOfRank,
  SUMMARY_COLUMNS,
  type SummaryRow,
  toSummary,
} from "@/database/summary-rows";
import type { SqliteConnection } from "@/device/sqlite";
import { type Bounds, getCircleBounds, getDistanceM } from "@/domain/geo";
import type { ReportFilter } from "@/domain/report-filter";
import type { NearbyReport, ReportCell, ReportMarker, ViewportReports } from "@/domain/report-map";
import type { Category, Coordinates } from "@/domain/types";
import { RULES } from "@/generated/rules";

export const MAX_MARKER_COUNT = 500;
const DUPLICATE_RADIUS_M = 50;

/** The grid's cells as a table, and the condition for a matching report in one such cell. */
type SpatialQuery = { cells: SqlFragment; condition: SqlFragment };

function buildSpatialQuery(
  context: FilterContext,
  filter: ReportFilter,
  bounds: Bounds,
): SpatialQuery {
  const { south, north, west, east } = bounds;
  const { firstKeys, keyCount } = getCoveringGrid(bounds);
  const isInView = {
    sql: `position_key >= first_key AND position_key < first_key + ?
      AND lat BETWEEN ? AND ? AND (lng >= ? ${west <= east ? "AND" : "OR"} lng <= ?)`,
    parameters: [keyCount, south, north, west, east],
  };
  return {
    cells: {
      sql: "(SELECT value AS first_key FROM json_each(?))",
      parameters: [JSON.stringify(firstKeys)],
    },
    condition: joinFragments([isInView, buildCondition(filter, context)], "AND"),
  };
}

function selectRows<Row>(
  connection: SqliteConnection,
  columns: string,
  { cells, condition }: SpatialQuery,
): Promise<Row[]> {
  // CROSS JOIN keeps the cells as the outer loop.
  return connection.selectAll<Row>(
    `SELECT ${columns} FROM ${cells.sql} CROSS JOIN summaries WHERE ${condition.sql}`,
    [...cells.parameters, ...condition.parameters],
  );
}

async function selectCells(
  connection: SqliteConnection,
  { cells, condition }: SpatialQuery,
): Promise<ReportCell[]> {
  // A subquery per cell, because GROUP BY would sort every report in view.
  const rows = await connection.selectAll<{ first_key: number; totals: string }>(
    `SELECT first_key, (
       SELECT json_array(count(*), max(priority_rank), avg(lat), avg(lng))
       FROM summaries WHERE ${condition.sql}
     ) AS totals FROM ${cells.sql}`,
    [...condition.parameters, ...cells.parameters],
  );
  return rows.flatMap((row) => {
    const [reportCount, rank, lat, lng]: [number, number, number, number] = JSON.parse(row.totals);
    if (reportCount === 0) return [];
    const highestPriority = getPriorityOfRank(rank);
    return { key: String(row.first_key), reportCount, highestPriority, lat, lng };
  });
}

export async function selectViewportReports(
  connection: SqliteConnection,
  context: FilterContext,
  filter: ReportFilter,
  bounds: Bounds,
): Promise<ViewportReports> {
  const query = buildSpatialQuery(context, filter, bounds);
  const cells = await selectCells(connection, query);
  const totalCount = sumBy(cells, (cell) => cell.reportCount);
  if (totalCount > MAX_MARKER_COUNT) return { markers: [], cells, totalCount };

  const rows = await selectRows<Omit<ReportMarker, "priority"> & { rank: number }>(
    connection,
    "client_id AS clientId, number, title, priority_rank AS rank, lat, lng",
    query,
  );
  const markers = rows.map(({ rank, ...row }) => ({ ...row, priority: getPriorityOfRank(rank) }));
  return { markers, cells: [], totalCount };
}

/** Returns the bounds of the matching reports, or null when there are none. */
export async function selectExtent(
  connection: SqliteConnection,
  context: FilterContext,
  filter: ReportFilter,
): Promise<Bounds | null> {
  const condition = buildCondition(filter, context);
  const [bounds] = await connection.selectAll<Bounds>(
    `SELECT min(lat) AS south, max(lat) AS north, min(lng) AS west, max(lng) AS east
     FROM summaries WHERE ${condition.sql} HAVING count(*) > 0`,
    condition.parameters,
  );
  return bounds ?? null;
}

/** Returns the unfinished reports of `category` within `DUPLICATE_RADIUS_M`, nearest first. */
export async function selectPossibleDuplicates(
  connection: SqliteConnection,
  context: FilterContext,
  category: Category,
  position: Coordinates,
): Promise<NearbyReport[]> {
  const filter = { categories: [category], statuses: RULES.statusGroups.unfinished };
  const query = buildSpatialQuery(context, filter, getCircleBounds(position, DUPLICATE_RADIUS_M));
  const rows = await selectRows<SummaryRow>(connection, SUMMARY_COLUMNS, query);
  const reports = rows
    .map((row) => ({ ...toSummary(row), distanceM: getDistanceM(position, row) }))
    .filter((report) => report.distanceM <= DUPLICATE_RADIUS_M);
  return sortBy(reports, (report) => report.distanceM);
}
