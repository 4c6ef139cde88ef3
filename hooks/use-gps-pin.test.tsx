import { act, renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { AppState } from "react-native";

import type { DeviceServices } from "@/device/device-services";
import type { LocationFix, LocationPermission, LocationService } from "@/device/location";
import { SETTLING_TIME_MS } from "@/domain/gps-pin";
import { DeviceContext } from "@/hooks/use-device";
import { useGpsPin } from "@/hooks/use-gps-pin";

async function renderGpsPin(permission: LocationPermission) {
  const listeners = new Set<(fix: LocationFix) => void>();
  const location = {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    getCurrentFix: jest.fn(),
    watchFixes: (onFix) => {
      listeners.add(onFix);
      return () => listeners.delete(onFix);
    },
  } satisfies LocationService;
  const device = { location } as unknown as DeviceServices;
  const onMove = jest.fn();
  const { result } = renderHook(() => useGpsPin(true, onMove), {
    wrapper: ({ children }: { children: ReactNode }) => (
      <DeviceContext value={device}>{children}</DeviceContext>
    ),
  });
  await act(async () => {});

  function emitFix(accuracyM: number): void {
    const fix = { lat: 52.09, lng: 5.12, accuracyM, timestamp: Date.now() };
    act(() => listeners.forEach((listener) => listener(fix)));
  }

  return { result, location, listeners, onMove, emitFix };
}

function returnToForeground(): Promise<void> {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  return act(async () => listener?.("active"));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("stops the receiver once an accurate fix has settled", async () => {
  const { listeners, emitFix } = await renderGpsPin("granted");
  emitFix(8);

  act(() => jest.advanceTimersByTime(SETTLING_TIME_MS));

  expect(listeners.size).toBe(0);
});

test("keeps improving an inaccurate fix after the settling time", async () => {
  const { onMove, emitFix } = await renderGpsPin("granted");
  emitFix(300);
  act(() => jest.advanceTimersByTime(SETTLING_TIME_MS));

  emitFix(8);

  expect(onMove).toHaveBeenLastCalledWith(expect.objectContaining({ accuracyM: 8 }));
});

test("places the pin after the user allows location in the settings", async () => {
  const { result, location, onMove, emitFix } = await renderGpsPin("denied");
  location.getPermission.mockResolvedValue("granted");

  await returnToForeground();
  emitFix(8);

  expect(result.current.failure).toBeNull();
  expect(onMove).toHaveBeenCalledTimes(1);
});

test("does not prompt again when Android's prompt returns the app to the foreground", async () => {
  const { location } = await renderGpsPin("denied");

  await returnToForeground();

  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});
