import memoize from "lodash/memoize";
import type { ReactElement } from "react";

import { ClusterMarker } from "@/components/map/cluster-marker";
import { ReportMarker } from "@/components/map/report-marker";
import { formatReportNumber } from "@/components/reports/report-labels";
import type { MapClustering } from "@/device/map";
import type { ReportCell, ReportMarker as MarkerData, ViewportReports } from "@/domain/report-map";
import type { Priority } from "@/domain/types";
import { RULES } from "@/generated/rules";
import { useDevice } from "@/hooks/use-device";
import { useTranslation } from "@/hooks/use-translation";

const SELECTED_Z_INDEX = 10;

type ReportMarkersOptions = {
  reports: ViewportReports | undefined;
  selectedClientId: string | undefined;
  onMarkerPress: (marker: MarkerData) => void;
  onCellPress: (cell: ReportCell) => void;
};

/** Returns elements rather than a component, because a map clusters only its direct children. */
export function useReportMarkers({
  reports,
  selectedClientId,
  onMarkerPress,
  onCellPress,
}: ReportMarkersOptions): { markers: ReactElement[]; clustering: MapClustering } {
  const t = useTranslation();
  const { Marker } = useDevice().map;

  // Each pan labels about a hundred clusters again, and most have the same few counts.
  const getClusterLabel = memoize(
    (count: number, priority: Priority) =>
      t("map.clusterLabel", {
        reports: t("reports.count", { count }),
        priority: t(`common.priority.${priority}`),
      }),
    (count, priority) => `${count}:${priority}`,
  );

  function renderReport(report: MarkerData): ReactElement {
    const { clientId, priority } = report;
    const isSelected = clientId === selectedClientId;
    return (
      <Marker
        key={`${clientId}:${priority}:${isSelected}`}
        coordinates={report}
        accessibilityLabel={t("map.reportLabel", {
          number: formatReportNumber(t, report.number),
          title: report.title,
          priority: t(`common.priority.${priority}`),
        })}
        clusterPriority={isSelected ? undefined : priority}
        zIndex={isSelected ? SELECTED_Z_INDEX : RULES.priorities.indexOf(priority)}
        onPress={() => onMarkerPress(report)}
      >
        <ReportMarker priority={priority} size={isSelected ? "large" : "small"} />
      </Marker>
    );
  }

  function renderCell(cell: ReportCell): ReactElement {
    const { reportCount, highestPriority } = cell;
    return (
      <Marker
        key={`${cell.key}:${reportCount}:${highestPriority}`}
        coordinates={cell}
        accessibilityLabel={getClusterLabel(reportCount, highestPriority)}
        onPress={() => onCellPress(cell)}
      >
        <ClusterMarker reportCount={reportCount} highestPriority={highestPriority} />
      </Marker>
    );
  }

  return {
    markers: reports
      ? [...reports.markers.map(renderReport), ...reports.cells.map(renderCell)]
      : [],
    clustering: {
      getLabel: ({ markerCount, highestPriority }) => getClusterLabel(markerCount, highestPriority),
      renderCluster: ({ markerCount, highestPriority }) => (
        <ClusterMarker reportCount={markerCount} highestPriority={highestPriority} />
      ),
    },
  };
}
