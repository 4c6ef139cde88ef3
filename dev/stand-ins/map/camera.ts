import clamp from "lodash/clamp";

import type { MapRegion } from "@/domain/map-region";
import type { Coordinates } from "@/domain/types";

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** `centre` is in Web Mercator units from 0 to 1; the world is `worldSize` pixels wide. */
export type Camera = { centre: Point; worldSize: number };

const TILE_SIZE = 256;
const MIN_WORLD_SIZE = TILE_SIZE * 2 ** 2;
const MAX_WORLD_SIZE = TILE_SIZE * 2 ** 20;
const MAX_LATITUDE = 85;

function toMercator({ lat, lng }: Coordinates): Point {
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function fromMercator({ x, y }: Point): Coordinates {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lng: (x - 0.5) * 360 };
}

export function getZoom(camera: Camera): number {
  return Math.log2(camera.worldSize / TILE_SIZE);
}

export function fitCamera(region: MapRegion, size: Size): Camera {
  const north = toMercator({ lat: region.lat + region.latDelta / 2, lng: region.lng });
  const south = toMercator({ lat: region.lat - region.latDelta / 2, lng: region.lng });
  const worldSize = Math.min(
    size.width / (region.lngDelta / 360),
    size.height / (south.y - north.y),
  );
  return {
    centre: toMercator(region),
    worldSize: clamp(worldSize, MIN_WORLD_SIZE, MAX_WORLD_SIZE),
  };
}

/** Returns the pixel offset of `coordinates` from the centre of the view. */
export function project({ centre, worldSize }: Camera, coordinates: Coordinates): Point {
  const { x, y } = toMercator(coordinates);
  return { x: (x - centre.x) * worldSize, y: (y - centre.y) * worldSize };
}

export function panCamera({ centre, worldSize }: Camera, offset: Point): Camera {
  const x = clamp(centre.x + offset.x / worldSize, 0, 1);
  const y = clamp(centre.y + offset.y / worldSize, 0, 1);
  return { centre: { x, y }, worldSize };
}

export function unproject(camera: Camera, offset: Point): Coordinates {
  return fromMercator(panCamera(camera, offset).centre);
}

/** Zooms by `factor`, keeping the point at `anchor` in its place. */
export function zoomCamera(camera: Camera, factor: number, anchor: Point): Camera {
  const worldSize = clamp(camera.worldSize * factor, MIN_WORLD_SIZE, MAX_WORLD_SIZE);
  return panCamera({ ...panCamera(camera, anchor), worldSize }, { x: -anchor.x, y: -anchor.y });
}

export function getVisibleRegion(camera: Camera, { width, height }: Size): MapRegion {
  const north = unproject(camera, { x: 0, y: -height / 2 });
  const south = unproject(camera, { x: 0, y: height / 2 });
  const lngDelta = (width / camera.worldSize) * 360;
  return { ...fromMercator(camera.centre), latDelta: north.lat - south.lat, lngDelta };
}
