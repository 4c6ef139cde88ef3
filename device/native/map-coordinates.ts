import type { LatLng, Region } from "react-native-maps";

import type { MapRegion } from "@/domain/map-region";
import type { Coordinates } from "@/domain/types";

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

export function fromNativeRegion(region: Region): MapRegion {
  // Android reports a negative span across the antimeridian.
  const lngDelta = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return { ...fromLatLng(region), latDelta: region.latitudeDelta, lngDelta };
}
