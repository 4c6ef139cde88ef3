import type { LocationFix, LocationPermission, LocationService } from "@/device/location";

const PERMISSION_BY_STATE: Record<PermissionState, LocationPermission> = {
  granted: "granted",
  denied: "denied",
  prompt: "undetermined",
};

// Without a cached position, a request made during a watch waits for the next movement.
const POSITION_OPTIONS: PositionOptions = { timeout: 5000, maximumAge: Infinity };

const CACHED_FIX_AGE_MS = 30_000;
let lastPositionTime: number | undefined;

function toLocationFix({ coords, timestamp: positionTime }: GeolocationPosition): LocationFix {
  // An emulated position keeps the time at which it was set, and would age into a stale fix.
  // A repeated one is dated like a phone's cached fix instead.
  const timestamp = Date.now() - (positionTime === lastPositionTime ? CACHED_FIX_AGE_MS : 0);
  lastPositionTime = positionTime;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp };
}

function getPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
  );
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return PERMISSION_BY_STATE[state];
}

export const location: LocationService = {
  getPermission,
  requestPermission: async () => {
    // The browser prompts only as part of a position request.
    if ((await getPermission()) === "undetermined") await Promise.allSettled([getPosition()]);
    return (await getPermission()) === "granted" ? "granted" : "denied";
  },
  getCurrentFix: async () => toLocationFix(await getPosition()),
  watchFixes: (onFix, onError) => {
    const watchId = navigator.geolocation.watchPosition(
      (position) => onFix(toLocationFix(position)),
      onError,
      POSITION_OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
