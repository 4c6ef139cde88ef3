import { createFormatters } from "@/domain/formatters";

const NOW = new Date("2027-03-10T12:00:00Z");
const english = createFormatters("en", "Europe/Amsterdam", NOW);
const dutch = createFormatters("nl", "Europe/Amsterdam", NOW);

test("a date of another year shows its year", () => {
  expect([english.formatDate("2027-01-08"), english.formatDate("2026-12-17")]).toEqual([
    "8 Jan",
    "17 Dec 2026",
  ]);
});

test("an instant shows in the organisation's time zone", () => {
  const auckland = createFormatters("en", "Pacific/Auckland", NOW);

  expect(auckland.formatInstant("2027-03-08T11:30:00Z")).toBe("9 Mar, 00:30");
});

test("an instant of today shows only its time", () => {
  expect(english.formatInstant("2027-03-10T07:12:00Z")).toBe("08:12");
});

test.each([
  ["2027-03-10T11:59:30Z", "just now"],
  ["2027-03-10T11:56:00Z", "4 min ago"],
  ["2027-03-10T10:30:00Z", "1 h ago"],
  ["2027-03-08T10:00:00Z", "8 Mar"],
])("the age of %s is %s", (instant, expected) => {
  expect(english.formatAge(instant)).toBe(expected);
});

test("Dutch numbers use a decimal comma", () => {
  expect([dutch.formatDistance(1240), dutch.formatNumber(12_500)]).toEqual(["1,2 km", "12.500"]);
});
