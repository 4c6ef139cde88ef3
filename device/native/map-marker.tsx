import { Marker as NativeMarker } from "react-native-maps";

import type { MapMarkerProps } from "@/device/map";
import { fromLatLng, toLatLng } from "@/device/native/map-coordinates";

// `tracksViewChanges` keeps its default: Android stops redrawing by itself once the layout has
// settled, whereas `false` can capture the bitmap before the icon font has been drawn.
export function Marker({
  coordinates,
  onPress,
  onDragEnd,
  standingHeight = 0,
  ...props
}: MapMarkerProps) {
  return (
    <NativeMarker
      coordinate={toLatLng(coordinates)}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{ x: 0.5, y: standingHeight > 0 ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: -standingHeight / 2 }}
      zIndex={props.zIndex}
      accessible
      accessibilityRole={onPress ? "button" : "image"}
      accessibilityLabel={props.accessibilityLabel}
      stopPropagation
      onPress={() => onPress?.()}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(fromLatLng(nativeEvent.coordinate))}
    >
      {props.children}
    </NativeMarker>
  );
}
