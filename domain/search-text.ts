import deburr from "lodash/deburr";

/** Removes case and accents. `deburr` also maps letters such as ø and ĳ that NFD leaves whole. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize("NFD")).toLowerCase();
}

/** Whether `text` contains `search`, ignoring case and accents. A blank `search` matches all. */
export function matchesSearch(text: string, search: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(search.trim()));
}
