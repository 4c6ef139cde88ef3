import type { ComponentType, ReactNode, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Coordinates, Priority } from "@/domain/types";

/** The centre, and the visible span in degrees. */
export type MapRegion = Coordinates & { latDelta: number; lngDelta: number };
export type MapHandle = { animateToRegion: (region: MapRegion) => void };
export type MapCluster = { markerCount: number; highestPriority: Priority };

export type MapMarkerProps = {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Markers with a priority are clustered when the map has `renderCluster`; others never are. */
  clusterPriority?: Priority;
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
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (coordinates: Coordinates) => void;
  renderCluster?: (cluster: MapCluster) => ReactNode;
  style?: StyleProp<ViewStyle>;
  /** `Marker` elements, as direct children. */
  children?: ReactNode;
};

export type MapService = {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
};
