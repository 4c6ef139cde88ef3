import { Marker as NativeMarker } from "react-native-maps";

import type { MapMarkerProps } from "@/device/map";
import { fromLatLng, toLatLng } from "@/device/native/map-coordinates";

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

// `tracksViewChanges` keeps its default: Android stops redrawing by itself once the layout has
// settled, whereas `false` can capture the bitmap before the icon font has been drawn.
export function Marker({ coordinates, onPress, onDragEnd, ...props }: MapMarkerProps) {
  return (
    <NativeMarker
      coordinate={toLatLng(coordinates)}
      anchor={CENTRE_ANCHOR}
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
