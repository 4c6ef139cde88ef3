import type { ReportSummary } from "@/domain/report";
import type { Coordinates, Priority } from "@/domain/types";

export type ReportMarker = Pick<
  ReportSummary,
  "clientId" | "number" | "title" | "priority" | "lat" | "lng"
>;

/** The reports of one grid cell, at their mean position. */
export type ReportCell = Coordinates & {
  key: string;
  reportCount: number;
  highestPriority: Priority;
};

/** Every report in view is either a marker or counted in a cell. */
export type ViewportReports = { markers: ReportMarker[]; cells: ReportCell[]; totalCount: number };

export type NearbyReport = ReportSummary & { distanceM: number };
