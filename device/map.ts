import type { ComponentType, ReactNode, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { MapRegion } from "@/domain/map-region";
import type { Coordinates, Priority } from "@/domain/types";

export type MapHandle = { animateToRegion: (region: MapRegion) => void };
/** `region` shows every marker of the cluster; the map moves there when the cluster is pressed. */
export type MapCluster = { markerCount: number; highestPriority: Priority; region: MapRegion };
export type MapClustering = {
  getLabel: (cluster: MapCluster) => string;
  renderCluster: (cluster: MapCluster) => ReactNode;
};

/** Android draws `children` to a bitmap, so change the `key` when their appearance changes. */
export type MapMarkerProps = {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Markers with a priority are clustered when the map has `clustering`; others never are. */
  clusterPriority?: Priority;
  /** The height of `children`, to stand them on the coordinates instead of centring them. */
  standingHeight?: number;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
  children: ReactNode;
};

export type MapViewProps = {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  colorScheme: "light" | "dark";
  /** False gives a static preview that ignores gestures. */
  isInteractive: boolean;
  showsUserLocation?: boolean;
  /** Called with the visible region when the map comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (coordinates: Coordinates) => void;
  clustering?: MapClustering;
  style?: StyleProp<ViewStyle>;
  /** `Marker` elements, as direct children. */
  children?: ReactNode;
};

export type MapService = {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
};
