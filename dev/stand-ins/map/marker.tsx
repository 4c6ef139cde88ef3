import { createContext, use } from "react";

import type { Camera } from "@/dev/stand-ins/map/camera";
import { project, unproject } from "@/dev/stand-ins/map/camera";
import { useDrag } from "@/dev/stand-ins/map/use-drag";
import type { MapMarkerProps } from "@/device/map";

export const CameraContext = createContext<Camera>({ centre: { x: 0.5, y: 0.5 }, worldSize: 1 });

export function Marker(props: MapMarkerProps) {
  const { onPress, onDragEnd } = props;
  const camera = use(CameraContext);
  const position = project(camera, props.coordinates);
  const drag = useDrag({
    onDragEnd: ({ x, y }) =>
      onDragEnd?.(unproject(camera, { x: position.x + x, y: position.y + y })),
  });

  return (
    <div
      data-testid="map-marker"
      role={onPress ? "button" : "img"}
      aria-label={props.accessibilityLabel}
      onClick={onPress}
      onPointerDown={(event) => event.stopPropagation()}
      {...(onDragEnd && drag.handlers)}
      style={{
        position: "absolute",
        display: "flex",
        width: "max-content",
        left: "50%",
        top: "50%",
        // Unlike `left` and `top`, this moves a marker without a new layout.
        translate: `${position.x + drag.offset.x}px ${position.y + drag.offset.y}px`,
        transform: `translate(-50%, ${props.standingHeight ? "-100%" : "-50%"})`,
        zIndex: props.zIndex,
        cursor: "pointer",
      }}
    >
      {props.children}
    </div>
  );
}
