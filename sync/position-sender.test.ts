import type { LocationFix } from "@/device/location";
import { POSITION_INTERVAL_MS, startPositionSender } from "@/sync/position-sender";

const FIX: LocationFix = { lat: 52, lng: 5, accuracyM: 6, timestamp: 0 };

function createOptions() {
  const values = new Map<string, string>();
  return {
    location: { getCurrentFix: jest.fn(async () => FIX) },
    storage: {
      getItem: async (key: string) => values.get(key) ?? null,
      setItem: async (key: string, value: string) => void values.set(key, value),
      removeItem: async (key: string) => void values.delete(key),
    },
    send: jest.fn(async () => {}),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("sends at once, and then once per interval", async () => {
  const options = createOptions();

  startPositionSender(options);
  await jest.advanceTimersByTimeAsync(3 * POSITION_INTERVAL_MS - 1);

  expect(options.send).toHaveBeenCalledTimes(3);
});

test("keeps the interval when it is stopped and started again", async () => {
  const options = createOptions();
  const stopSender = startPositionSender(options);
  await jest.advanceTimersByTimeAsync(1000);
  stopSender();

  startPositionSender(options);
  await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS - 1001);

  expect(options.send).toHaveBeenCalledTimes(1);
});

test("discards a fix that arrives after it was stopped", async () => {
  const options = createOptions();
  options.location.getCurrentFix.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 5000, FIX)),
  );
  const stopSender = startPositionSender(options);
  await jest.advanceTimersByTimeAsync(1000);

  stopSender();
  await jest.advanceTimersByTimeAsync(2 * POSITION_INTERVAL_MS);

  expect(options.send).not.toHaveBeenCalled();
});

test("tries again one interval after a failure", async () => {
  const options = createOptions();
  options.location.getCurrentFix.mockRejectedValueOnce(new Error("No fix"));

  startPositionSender(options);
  await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS);

  expect(options.send).toHaveBeenCalledTimes(1);
});

test("waits no longer than one interval after the clock has been set back", async () => {
  const options = createOptions();
  const stopSender = startPositionSender(options);
  await jest.advanceTimersByTimeAsync(1000);
  stopSender();
  jest.setSystemTime(Date.now() - 1000 * POSITION_INTERVAL_MS);

  startPositionSender(options);
  await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS);

  expect(options.send).toHaveBeenCalledTimes(2);
});
