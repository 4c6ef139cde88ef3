import type { ReactElement, ReactNode } from "react";
import { Children, isValidElement } from "react";

import type { MapCluster, MapMarkerProps } from "@/device/map";
import { getRegionAround } from "@/domain/map-region";
import { RULES } from "@/generated/rules";

export const CLUSTER_RADIUS_DP = 76;
/** Closer in, markers are drawn separately. */
export const CLUSTER_MAX_ZOOM = 17;

export function listMarkers(children: ReactNode): ReactElement<MapMarkerProps>[] {
  return Children.toArray(children).filter((child) => isValidElement<MapMarkerProps>(child));
}

export function summariseCluster(markers: MapMarkerProps[]): MapCluster {
  const priorities = new Set(markers.map((marker) => marker.clusterPriority));
  return {
    markerCount: markers.length,
    highestPriority: RULES.priorities.findLast((priority) => priorities.has(priority)) ?? "low",
    region: getRegionAround(markers.map((marker) => marker.coordinates)),
  };
}

/** Equal for an unchanged cluster, so that a pan keeps its marker; supercluster's ids change. */
export function getClusterKey(cluster: MapCluster): string {
  const { region, markerCount, highestPriority } = cluster;
  return `${region.lat}:${region.lng}:${markerCount}:${highestPriority}`;
}
