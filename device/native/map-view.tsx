import {
  cloneElement,
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
} from "react";
import ClusteredMapView from "react-native-map-clustering";
import type NativeMapView from "react-native-maps";
import type { LatLng } from "react-native-maps";
import type Supercluster from "supercluster";

import type { MapMarkerProps, MapViewProps } from "@/device/map";
import {
  CLUSTER_MAX_ZOOM,
  CLUSTER_RADIUS_DP,
  getClusterKey,
  listMarkers,
  summariseCluster,
} from "@/device/map-markers";
import {
  fromLatLng,
  fromNativeRegion,
  toLatLng,
  toNativeRegion,
} from "@/device/native/map-coordinates";
import { Marker } from "@/device/native/map-marker";
import type { MapRegion } from "@/domain/map-region";

const ANIMATION_DURATION_MS = 350;
// The library clusters one to two zoom levels further out than the map is drawn.
const CLUSTER_OPTIONS = {
  extent: 256,
  radius: CLUSTER_RADIUS_DP / 2.5,
  maxZoom: CLUSTER_MAX_ZOOM - 1,
};

type ClusterableMarker = ReactElement<MapMarkerProps & { coordinate?: LatLng }>;

/** The library clusters exactly those direct children that have a `coordinate` prop. */
function splitMarkers(children: ReactNode) {
  const markers: ClusterableMarker[] = listMarkers(children);
  return {
    fixedMarkers: markers.filter((marker) => !marker.props.clusterPriority),
    clusterableMarkers: markers
      .filter((marker) => marker.props.clusterPriority)
      .map((marker) => cloneElement(marker, { coordinate: toLatLng(marker.props.coordinates) })),
  };
}

export function MapView({ ref, clustering, isInteractive, children, ...props }: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const indexRef = useRef<Supercluster<MapMarkerProps>>(null);
  const { fixedMarkers, clusterableMarkers } = splitMarkers(children);

  function animateToRegion(region: MapRegion): void {
    mapRef.current?.animateToRegion(toNativeRegion(region), ANIMATION_DURATION_MS);
  }
  useImperativeHandle(ref, () => ({ animateToRegion }));

  function renderCluster({ properties, geometry }: Supercluster.ClusterFeature<object>): ReactNode {
    if (!clustering || !indexRef.current) return null;
    const leaves = indexRef.current.getLeaves(properties.cluster_id, Infinity);
    const cluster = summariseCluster(leaves.map((leaf) => leaf.properties));
    const [lng = 0, lat = 0] = geometry.coordinates;
    return (
      <Marker
        key={getClusterKey(cluster)}
        coordinates={{ lat, lng }}
        accessibilityLabel={clustering.getLabel(cluster)}
        onPress={() => animateToRegion(cluster.region)}
      >
        {clustering.renderCluster(cluster)}
      </Marker>
    );
  }

  return (
    <ClusteredMapView
      {...CLUSTER_OPTIONS}
      // The library forwards its ref to the map, although its types declare a class of its own.
      ref={mapRef as Ref<ClusteredMapView>}
      superClusterRef={indexRef}
      clusteringEnabled={clustering !== undefined}
      renderCluster={renderCluster}
      spiralEnabled={false}
      animationEnabled={false}
      style={props.style}
      initialRegion={toNativeRegion(props.initialRegion)}
      userInterfaceStyle={props.colorScheme}
      showsUserLocation={props.showsUserLocation}
      pointerEvents={isInteractive ? "auto" : "none"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => props.onRegionChange?.(fromNativeRegion(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press")
          props.onPress?.(fromLatLng(nativeEvent.coordinate));
      }}
    >
      {/* One leading child, because the library renders once with the previous children's indexes. */}
      <>{fixedMarkers}</>
      {clusterableMarkers}
    </ClusteredMapView>
  );
}
