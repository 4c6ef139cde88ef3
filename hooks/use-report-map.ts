import type { UseQueryResult } from "@tanstack/react-query";

import {
  selectExtent,
  selectPossibleDuplicates,
  selectViewportReports,
} from "@/database/map-queries";
import type { Bounds } from "@/domain/geo";
import type { ReportFilter } from "@/domain/report-filter";
import type { NearbyReport, ViewportReports } from "@/domain/report-map";
import type { Category, Coordinates } from "@/domain/types";
import { useFilterContext, useReplicaQuery } from "@/hooks/use-replica-query";

/** Markers for up to 500 reports within `bounds` (see `getRegionBounds`), and cells above that. */
export function useViewportReports(
  filter: ReportFilter,
  bounds: Bounds,
): UseQueryResult<ViewportReports> {
  const context = useFilterContext();
  return useReplicaQuery({
    key: ["viewport", context, filter, bounds],
    read: (connection) => selectViewportReports(connection, context, filter, bounds),
  });
}

/** The bounds of the matching reports; null when none match. */
export function useReportExtent(filter: ReportFilter): UseQueryResult<Bounds | null> {
  const context = useFilterContext();
  return useReplicaQuery({
    key: ["extent", context, filter],
    read: (connection) => selectExtent(connection, context, filter),
    keepsPreviousData: false,
  });
}

/** The unfinished reports of `category` within 50 m, nearest first; empty while either is null. */
export function usePossibleDuplicates(
  category: Category | null,
  position: Coordinates | null,
): NearbyReport[] {
  const context = useFilterContext();
  const { data } = useReplicaQuery({
    key: ["duplicates", context, category, position?.lat, position?.lng],
    read: async (connection) =>
      category && position ? selectPossibleDuplicates(connection, context, category, position) : [],
  });
  return data ?? [];
}
