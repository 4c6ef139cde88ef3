import type { MouseEvent } from "react";
import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { View } from "react-native";

import { getBackgroundStyle } from "@/dev/stand-ins/map/background";
import type { Camera, Point, Size } from "@/dev/stand-ins/map/camera";
import {
  fitCamera,
  getVisibleRegion,
  getZoom,
  panCamera,
  unproject,
  zoomCamera,
} from "@/dev/stand-ins/map/camera";
import { ClusteredMarkers } from "@/dev/stand-ins/map/clustered-markers";
import { CameraContext } from "@/dev/stand-ins/map/marker";
import { useDrag } from "@/dev/stand-ins/map/use-drag";
import { UserLocationDot } from "@/dev/stand-ins/map/user-location-dot";
import type { MapViewProps } from "@/device/map";
import type { MapRegion } from "@/domain/map-region";

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

function getOffsetFromCentre(event: MouseEvent): Point {
  const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
}

function negatePoint({ x, y }: Point): Point {
  return { x: -x, y: -y };
}

export function MapView({ ref, style, ...props }: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  const [region, setRegion] = useState(props.initialRegion);
  useImperativeHandle(ref, () => ({ animateToRegion: setRegion }));

  return (
    <View
      style={[{ overflow: "hidden" }, style]}
      // A hidden tab reports an empty layout.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <MapSurface {...props} size={size} region={region} onMove={setRegion} />}
    </View>
  );
}

type MapSurfaceProps = MapViewProps & {
  size: Size;
  region: MapRegion;
  onMove: (region: MapRegion) => void;
};

function MapSurface({ size, region, onMove, clustering, children, ...props }: MapSurfaceProps) {
  const baseCamera = fitCamera(region, size);
  const moveCamera = (camera: Camera) => onMove(getVisibleRegion(camera, size));
  const drag = useDrag({
    onDragEnd: (offset) => moveCamera(panCamera(baseCamera, negatePoint(offset))),
    onTap: (event) => props.onPress?.(unproject(baseCamera, getOffsetFromCentre(event))),
  });
  const camera = panCamera(baseCamera, negatePoint(drag.offset));

  const reportRegion = useEffectEvent(() =>
    props.onRegionChange?.(getVisibleRegion(baseCamera, size)),
  );
  useEffect(() => void reportRegion(), [region, size]);

  return (
    <div
      data-testid="map"
      {...drag.handlers}
      onWheel={(event) => {
        const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
        moveCamera(zoomCamera(camera, factor, getOffsetFromCentre(event)));
      }}
      style={{
        ...getBackgroundStyle(camera, size, props.colorScheme),
        position: "absolute",
        inset: 0,
        overflow: "clip",
        isolation: "isolate",
        userSelect: "none",
        touchAction: "none",
        pointerEvents: props.isInteractive ? "auto" : "none",
      }}
    >
      <CameraContext value={camera}>
        {props.showsUserLocation && <UserLocationDot />}
        {clustering ? (
          <ClusteredMarkers
            clustering={clustering}
            zoom={Math.round(getZoom(baseCamera))}
            onClusterPress={onMove}
          >
            {children}
          </ClusteredMarkers>
        ) : (
          children
        )}
      </CameraContext>
    </div>
  );
}
