import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import type { LocationFix, LocationPermission } from "@/device/location";
import { type AdoptedFix, isInaccurate, SETTLING_TIME_MS, shouldAdoptFix } from "@/domain/gps-pin";
import type { PinLocation } from "@/domain/report-form";
import { useDevice } from "@/hooks/use-device";
import type { LocationFailure } from "@/hooks/use-location";

export type GpsPin = {
  failure: LocationFailure | null;
  /** Call it when the user places the pin: no later fix may move that. */
  stopTracking: () => void;
};

/** Places a pin at the phone's position, and improves it while the receiver settles. */
export function useGpsPin(isEnabled: boolean, onMove: (location: PinLocation) => void): GpsPin {
  const { location } = useDevice();
  const [isTracking, setIsTracking] = useState(isEnabled);
  const [permission, setPermission] = useState<LocationPermission>("undetermined");
  const [hasWatchFailed, setHasWatchFailed] = useState(false);
  const [adoptedFix, setAdoptedFix] = useState<AdoptedFix | null>(null);
  const [startTime] = useState(Date.now);
  const [foregroundCount, setForegroundCount] = useState(0);
  const hasAccurateFix = adoptedFix !== null && !isInaccurate(adoptedFix);

  const handleFix = useEffectEvent((fix: LocationFix) => {
    setHasWatchFailed(false);
    if (!isTracking || !shouldAdoptFix(fix, adoptedFix, Date.now())) return;
    setAdoptedFix({ ...fix, isCached: fix.timestamp < startTime });
    onMove({ lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM });
  });

  useEffect(() => {
    if (!isTracking) return;
    location.requestPermission().then(setPermission, () => setHasWatchFailed(true));
    // The user may return from the system settings with location allowed or switched on.
    const subscription = AppState.addEventListener("change", async (state) => {
      if (state !== "active" || (await location.getPermission()) !== "granted") return;
      setPermission("granted");
      setForegroundCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, [isTracking, location]);

  useEffect(() => {
    if (!isTracking || permission !== "granted") return;
    return location.watchFixes(
      (fix) => handleFix(fix),
      () => setHasWatchFailed(true),
    );
  }, [isTracking, permission, foregroundCount, location]);

  useEffect(() => {
    if (!hasAccurateFix) return;
    const timer = setTimeout(() => setIsTracking(false), SETTLING_TIME_MS);
    return () => clearTimeout(timer);
  }, [hasAccurateFix]);

  function getFailure(): LocationFailure | null {
    if (permission === "denied") return "denied";
    return hasWatchFailed ? "unavailable" : null;
  }

  return { failure: getFailure(), stopTracking: () => setIsTracking(false) };
}
