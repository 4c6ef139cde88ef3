import * as Location from "expo-location";

import { FIX_TIMEOUT_MS, location } from "@/device/native/location";

jest.mock("expo-location", () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const POSITION = {
  coords: { latitude: 52.1, longitude: 5.2, accuracy: 6 },
  timestamp: 1000,
} as Location.LocationObject;

beforeEach(() => {
  jest.useFakeTimers();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (response, expected) => {
  library.getForegroundPermissionsAsync.mockResolvedValue(
    response as Location.LocationPermissionResponse,
  );

  expect(await location.getPermission()).toBe(expected);
});

test("returns a fix with its accuracy and time", async () => {
  library.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await location.getCurrentFix()).toEqual({
    lat: 52.1,
    lng: 5.2,
    accuracyM: 6,
    timestamp: 1000,
  });
});

test("rejects when no fix arrives in time", async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const rejection = location.getCurrentFix().catch((error: Error) => error.message);
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

  expect(await rejection).toMatch("No location fix");
});

test("tells a watcher that location services are off", async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false);
  const onError = jest.fn();

  location.watchFixes(jest.fn(), onError);
  await jest.runAllTimersAsync();

  expect(onError).toHaveBeenCalledWith(new Error("Location services are off"));
});

test("removes a watch that is stopped before it has started", async () => {
  const remove = jest.fn();
  library.watchPositionAsync.mockResolvedValue({ remove });

  location.watchFixes(jest.fn(), jest.fn())();
  await jest.runAllTimersAsync();

  expect(remove).toHaveBeenCalledTimes(1);
});
