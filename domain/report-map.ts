import sortBy from "lodash/sortBy";

import { getDistanceM } from "@/domain/geo";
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

/** Markers this close overlap at every zoom level. */
const OVERLAP_RADIUS_M = 5;

/** Returns the markers that overlap at `position`, in a stable order. */
export function listOverlappingMarkers(
  markers: ReportMarker[],
  position: Coordinates,
): ReportMarker[] {
  const nearbyMarkers = markers.filter(
    (marker) => getDistanceM(marker, position) <= OVERLAP_RADIUS_M,
  );
  return sortBy(nearbyMarkers, ["number", "clientId"]);
}
