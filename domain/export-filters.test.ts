import { getPeriodRange, splitIntoParts } from "@/domain/export-filters";

test("last month crosses the turn of the year", () => {
  expect(getPeriodRange("lastMonth", "2027-01-10")).toEqual({
    startDate: "2026-12-01",
    endDate: "2026-12-31",
  });
});

test("this week starts on Monday", () => {
  expect(getPeriodRange("thisWeek", "2027-01-10").startDate).toBe("2027-01-04");
});

test.each([
  [500, [500]],
  [501, [500, 1]],
])("%i reports are split into parts of %j", (reportCount, expectedLengths) => {
  const parts = splitIntoParts(Array.from({ length: reportCount }));

  expect(parts.map((part) => part.length)).toEqual(expectedLengths);
});
