import type { ReactElement, ReactNode } from "react";
import Supercluster from "supercluster";

import { Marker } from "@/dev/stand-ins/map/marker";
import type { MapClustering, MapMarkerProps } from "@/device/map";
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS_DP,
  getClusterKey,
  listMarkers,
  summariseCluster,
} from "@/device/map-markers";
import type { MapRegion } from "@/domain/map-region";

type ClusteredMarkersProps = {
  clustering: MapClustering;
  zoom: number;
  onClusterPress: (region: MapRegion) => void;
  children: ReactNode;
};
type MarkerFeature = { marker: ReactElement<MapMarkerProps> };

function createIndex(markers: ReactElement<MapMarkerProps>[]): Supercluster<MarkerFeature> {
  const options = { radius: CLUSTER_RADIUS_DP, extent: 256, maxZoom: CLUSTER_MAX_ZOOM };
  return new Supercluster<MarkerFeature>(options).load(
    markers.map((marker) => {
      const { lat, lng } = marker.props.coordinates;
      const geometry = { type: "Point" as const, coordinates: [lng, lat] };
      return { type: "Feature", geometry, properties: { marker } };
    }),
  );
}

export function ClusteredMarkers({
  clustering,
  zoom,
  onClusterPress,
  children,
}: ClusteredMarkersProps) {
  const markers = listMarkers(children);
  const index = createIndex(markers.filter((marker) => marker.props.clusterPriority));

  const clusters = index.getClusters([-180, -90, 180, 90], zoom).map(({ properties, geometry }) => {
    if (!("cluster_id" in properties)) return properties.marker;
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    const cluster = summariseCluster(leaves.map((leaf) => leaf.properties.marker.props));
    const [lng = 0, lat = 0] = geometry.coordinates;
    return (
      <Marker
        key={getClusterKey(cluster)}
        coordinates={{ lat, lng }}
        accessibilityLabel={clustering.getLabel(cluster)}
        onPress={() => onClusterPress(cluster.region)}
      >
        {clustering.renderCluster(cluster)}
      </Marker>
    );
  });

  return [...clusters, ...markers.filter((marker) => !marker.props.clusterPriority)];
}
