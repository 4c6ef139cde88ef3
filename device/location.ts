import type { Coordinates } from "@/domain/types";

/** `timestamp` is in milliseconds on the device's clock. */
export type LocationFix = Coordinates & { accuracyM: number | null; timestamp: number };
export type LocationPermission = "granted" | "denied" | "undetermined";

export type LocationService = {
  /** Reads the permission without prompting. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when location services are off or no fix arrives. */
  getCurrentFix: () => Promise<LocationFix>;
  /** Reports fixes until the returned function is called. */
  watchFixes: (onFix: (fix: LocationFix) => void, onError: (error: unknown) => void) => () => void;
};
