import { isInaccurate, MAX_FIX_AGE_MS, shouldAdoptFix } from "@/domain/gps-pin";

const NOW = Date.UTC(2027, 2, 10);
const FIX = { lat: 52.09, lng: 5.12, accuracyM: 20, timestamp: NOW };

test("adopts a first fix that is a minute old", () => {
  expect(shouldAdoptFix({ ...FIX, timestamp: NOW - MAX_FIX_AGE_MS }, null, NOW)).toBe(true);
});

test("ignores a fix older than a minute", () => {
  expect(shouldAdoptFix({ ...FIX, timestamp: NOW - MAX_FIX_AGE_MS - 1 }, null, NOW)).toBe(false);
});

test("ignores a fix at 0,0", () => {
  expect(shouldAdoptFix({ ...FIX, lat: 0, lng: 0 }, null, NOW)).toBe(false);
});

test("adopts a more accurate fix", () => {
  expect(shouldAdoptFix({ ...FIX, accuracyM: 5 }, FIX, NOW)).toBe(true);
});

test("does not follow a user who walks on at the same accuracy", () => {
  expect(shouldAdoptFix({ ...FIX, lat: 52.091 }, FIX, NOW)).toBe(false);
});

test("replaces a cached fix that a less accurate fix rules out", () => {
  const fix = { ...FIX, lat: 52.091, accuracyM: 30 };

  expect(shouldAdoptFix(fix, { ...FIX, isCached: true }, NOW)).toBe(true);
});

test("keeps a cached fix that lies within a less accurate fix's radius", () => {
  const fix = { ...FIX, lat: 52.091, accuracyM: 300 };

  expect(shouldAdoptFix(fix, { ...FIX, isCached: true }, NOW)).toBe(false);
});

test.each([
  [50, false],
  [51, true],
  [null, false],
])("an accuracy of %s m is inaccurate: %s", (accuracyM, expected) => {
  expect(isInaccurate({ ...FIX, accuracyM })).toBe(expected);
});
