import type { Locator, Page } from "@playwright/test";

/** The rows of the report list that is on screen. */
export function getReportRows(page: Page): Locator {
  return page.getByRole("button", { name: /^(#\d+|Draft) / });
}

/** The rows' numbers from top to bottom. The list recycles rows, so document order differs. */
export async function getListedNumbers(page: Page): Promise<number[]> {
  const rows = await getReportRows(page).evaluateAll((elements) =>
    elements.map((element) => ({
      top: element.getBoundingClientRect().top,
      number: Number(/#(\d+)/.exec(element.textContent)?.[1]),
    })),
  );
  return rows.sort((first, second) => first.top - second.top).map((row) => row.number);
}
