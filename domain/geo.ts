import type { Coordinates } from "@/domain/types";

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export type Bounds = { south: number; west: number; north: number; east: number };
export type UnitVector = { x: number; y: number; z: number };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The point on the unit sphere. Straight-line distance between two orders like surface distance. */
export function toUnitVector({ lat, lng }: Coordinates): UnitVector {
  const parallelRadius = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: parallelRadius * Math.cos(lng * RADIANS_PER_DEGREE),
    y: parallelRadius * Math.sin(lng * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Returns the great-circle distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const start = toUnitVector(from);
  const end = toUnitVector(to);
  const chord = Math.hypot(end.x - start.x, end.y - start.y, end.z - start.z);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord / 2));
}

function wrapLongitude(lng: number): number {
  if (lng > 180) return lng - 360;
  return lng < -180 ? lng + 360 : lng;
}

/** Returns the bounds of a map region, whose deltas are its full span in degrees. */
export function getRegionBounds(
  region: Coordinates & { latDelta: number; lngDelta: number },
): Bounds {
  const coversAllLongitudes = region.lngDelta >= 360;
  return {
    south: region.lat - region.latDelta / 2,
    north: region.lat + region.latDelta / 2,
    west: coversAllLongitudes ? -180 : wrapLongitude(region.lng - region.lngDelta / 2),
    east: coversAllLongitudes ? 180 : wrapLongitude(region.lng + region.lngDelta / 2),
  };
}

/** Returns bounds that contain every point within `radiusM` of `centre`. */
export function getCircleBounds(centre: Coordinates, radiusM: number): Bounds {
  const latDelta = (2 * radiusM) / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return getRegionBounds({ lat: centre.lat, lng: centre.lng, latDelta, lngDelta });
}

/** To about one metre. The decimal point is kept in every language, so maps apps accept a copy. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
