import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { buildCondition, type FilterContext } from "@/database/filter-sql";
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
import type { NearbyReport, ReportMarker, ViewportReports } from "@/domain/report-map";
import type { Category, Coordinates } from "@/domain/types";
import { RULES } from "@/generated/rules";

export const MAX_MARKER_COUNT = 500;
export const DUPLICATE_RADIUS_M = 50;
const MAX_GRID_ROWS = 12;
const MAX_GRID_COLUMNS = 8;

function matchBounds({ south, north, west, east }: Bounds): SqlFragment {
  const lngOperator = west <= east ? "AND" : "OR";
  return {
    sql: `lat BETWEEN ? AND ? AND (lng >= ? ${lngOperator} lng <= ?)`,
    parameters: [south, north, west, east],
  };
}

/** A power of two, so that the grid stays in place while the map pans. */
function getCellSize(spanDegrees: number, maxCellCount: number): number {
  return 2 ** Math.ceil(Math.log2(spanDegrees / maxCellCount));
}

async function selectMarkers(
  connection: SqliteConnection,
  condition: SqlFragment,
): Promise<ReportMarker[]> {
  const rows = await connection.selectAll<Omit<ReportMarker, "priority"> & { rank: number }>(
    `SELECT client_id AS clientId, number, title, priority_rank AS rank, lat, lng
     FROM summaries WHERE ${condition.sql} LIMIT ?`,
    [...condition.parameters, MAX_MARKER_COUNT + 1],
  );
  return rows.map(({ rank, ...marker }) => ({ ...marker, priority: getPriorityOfRank(rank) }));
}

export async function selectViewportReports(
  connection: SqliteConnection,
  context: FilterContext,
  filter: ReportFilter,
  bounds: Bounds,
): Promise<ViewportReports> {
  const condition = joinFragments([matchBounds(bounds), buildCondition(filter, context)], "AND");
  const markers = await selectMarkers(connection, condition);
  if (markers.length <= MAX_MARKER_COUNT) return { markers, cells: [], totalCount: markers.length };

  const lngSpan = bounds.east - bounds.west + (bounds.west > bounds.east ? 360 : 0);
  const cellHeight = getCellSize(bounds.north - bounds.south, MAX_GRID_ROWS);
  const cellWidth = getCellSize(lngSpan, MAX_GRID_COLUMNS);
  const rows = await connection.selectAll<
    Coordinates & { row: number; col: number; reportCount: number; rank: number }
  >(
    `SELECT CAST((lat + 90) / ? AS INTEGER) AS row, CAST((lng + 180) / ? AS INTEGER) AS col,
       count(*) AS reportCount, max(priority_rank) AS rank, avg(lat) AS lat, avg(lng) AS lng
     FROM summaries WHERE ${condition.sql} GROUP BY 1, 2`,
    [cellHeight, cellWidth, ...condition.parameters],
  );
  const cells = rows.map(({ row, col, rank, ...cell }) => ({
    ...cell,
    key: `${row}:${col}`,
    highestPriority: getPriorityOfRank(rank),
  }));
  return { markers: [], cells, totalCount: sumBy(cells, (cell) => cell.reportCount) };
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
  const condition = joinFragments(
    [matchBounds(getCircleBounds(position, DUPLICATE_RADIUS_M)), buildCondition(filter, context)],
    "AND",
  );
  const rows = await connection.selectAll<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM summaries WHERE ${condition.sql}`,
    condition.parameters,
  );
  const reports = rows
    .map((row) => ({ ...toSummary(row), distanceM: getDistanceM(position, row) }))
    .filter((report) => report.distanceM <= DUPLICATE_RADIUS_M);
  return sortBy(reports, (report) => report.distanceM);
}
