import type { Bounds } from "@/domain/geo";
import type { Coordinates } from "@/domain/types";

/** The centre, and the visible span in degrees. */
export type MapRegion = Coordinates & { latDelta: number; lngDelta: number };

/** Spans in degrees: about 50 m, 450 m and 13 km from north to south. */
export const MAP_SPANS = { closest: 0.00045, street: 0.004, town: 0.12 } as const;

// The buttons of a map lie along its top and bottom edges.
const LAT_MARGIN_FACTOR = 1.5;
const LNG_MARGIN_FACTOR = 1.25;

export function getRegionAt({ lat, lng }: Coordinates, span: number = MAP_SPANS.street): MapRegion {
  return { lat, lng, latDelta: span, lngDelta: span };
}

/** Returns a region that shows all `points`, of which there is at least one, with a margin. */
export function getRegionAround(
  points: Coordinates[],
  minimumSpan: number = MAP_SPANS.closest,
): MapRegion {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const lat = (south + north) / 2;
  // A region must not extend past a pole.
  const maxLatDelta = 2 * (90 - Math.abs(lat));
  return {
    lat,
    lng: (west + east) / 2,
    latDelta: Math.min(maxLatDelta, Math.max(minimumSpan, (north - south) * LAT_MARGIN_FACTOR)),
    lngDelta: Math.min(360, Math.max(minimumSpan, (east - west) * LNG_MARGIN_FACTOR)),
  };
}

export function getRegionOfBounds({ south, west, north, east }: Bounds): MapRegion {
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  return getRegionAround(corners, MAP_SPANS.street);
}

/** A `factor` above 1 zooms out. */
export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  return { ...region, latDelta: region.latDelta * factor, lngDelta: region.lngDelta * factor };
}

export function getOrganisationRegion(organisation: {
  mapCenterLat: number;
  mapCenterLng: number;
}): MapRegion {
  return getRegionAt(
    { lat: organisation.mapCenterLat, lng: organisation.mapCenterLng },
    MAP_SPANS.town,
  );
}
