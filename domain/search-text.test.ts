import { matchesSearch } from "@/domain/search-text";

test.each([
  ["België", "belgie"],
  ["Curacao", " CURAÇAO "],
  ["Sanne Visser", ""],
])("%j matches the search %j", (text, search) => {
  expect(matchesSearch(text, search)).toBe(true);
});

test("a text without the searched letters does not match", () => {
  expect(matchesSearch("België", "belize")).toBe(false);
});
