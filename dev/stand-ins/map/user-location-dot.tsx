import { use, useEffect, useState } from "react";

import { location } from "@/dev/stand-ins/browser-location";
import { project } from "@/dev/stand-ins/map/camera";
import { CameraContext } from "@/dev/stand-ins/map/marker";
import type { Coordinates } from "@/domain/types";

export function UserLocationDot() {
  const camera = use(CameraContext);
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);
  useEffect(() => location.watchFixes(setCoordinates, () => setCoordinates(null)), []);
  if (!coordinates) return null;

  const { x, y } = project(camera, coordinates);
  return (
    <div
      data-testid="user-location"
      style={{
        position: "absolute",
        left: `calc(50% + ${x - 7}px)`,
        top: `calc(50% + ${y - 7}px)`,
        width: 14,
        height: 14,
        borderRadius: 7,
        background: "#1A73E8",
        boxShadow: "0 0 0 3px #FFFFFF, 0 0 0 14px #1A73E833",
      }}
    />
  );
}
