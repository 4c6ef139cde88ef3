import * as Location from "expo-location";

import type { LocationFix, LocationService } from "@/device/location";

export const FIX_TIMEOUT_MS = 20_000;

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android would otherwise ask to enable network location on each request.
  mayShowUserSettingsDialog: false,
};

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp };
}

async function assertServicesEnabled(): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error("Location services are off");
}

export const location: LocationService = {
  getPermission: async () => {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return "granted";
    // Android reports an expired "only this time" grant as denied, yet prompts again.
    return canAskAgain ? "undetermined" : "denied";
  },

  requestPermission: async () => {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? "granted" : "denied";
  },

  getCurrentFix: async () => {
    await assertServicesEnabled();
    // The library has no timeout of its own.
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
        FIX_TIMEOUT_MS,
      );
      Location.getCurrentPositionAsync(OPTIONS)
        .then((position) => resolve(toLocationFix(position)), reject)
        .finally(() => clearTimeout(timer));
    });
  },

  watchFixes: (onFix, onError) => {
    const subscription = assertServicesEnabled()
      .then(() =>
        Location.watchPositionAsync(
          { ...OPTIONS, timeInterval: 2000, distanceInterval: 0 },
          (position) => onFix(toLocationFix(position)),
          onError,
        ),
      )
      .catch(onError);
    return () => void subscription.then((watch) => watch?.remove());
  },
};
