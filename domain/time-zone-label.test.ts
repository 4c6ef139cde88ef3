import { formatUtcOffset, getTimeZoneCity } from "@/domain/time-zone-label";

test("names a zone after its city", () => {
  expect(getTimeZoneCity("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});

test.each([
  [0, "UTC+0"],
  [345, "UTC+5:45"],
  [-210, "UTC−3:30"],
])("formats an offset of %d minutes as %s", (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});
