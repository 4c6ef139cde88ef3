import { en } from "@/locales/en";
import { nl } from "@/locales/nl";
import { TRANSLATORS } from "@/locales/translate";

/** Replaces each text in the tree with the names of its parameters. */
function extractParameters(node: object | string): unknown {
  if (typeof node === "string") return [...new Set(node.match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractParameters(child)]),
  );
}

test("each Dutch text takes the same parameters as its English text", () => {
  expect(extractParameters(nl)).toEqual(extractParameters(en));
});

test.each([
  ["en", "12,500 reports"],
  ["nl", "12.500 meldingen"],
] as const)("a count in %s has its thousands separator", (language, expectedText) => {
  expect(TRANSLATORS[language]("reports.count", { count: 12_500 })).toBe(expectedText);
});
