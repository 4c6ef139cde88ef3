import path from "node:path";

import { type Page, test } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "..", "screenshots");
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [DEFAULT_VIEWPORT, { width: 320, height: 568 }];
const COLOR_SCHEMES = ["light", "dark"] as const;
/** Limits the output to the variants that match, such as `en-light-390|nl-dark-320`. */
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? "");
/** Lists and maps measure themselves over several frames, and signal no end. */
const LAYOUT_DELAY_MS = 400;

export async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight,
    ),
  );
}

/** Scrolls the topmost scroll view to `pageIndex`. Returns false when there is no such page. */
function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.evaluate((index) => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
      .find((element) => getComputedStyle(element).overflowY === "auto");
    if (!scrollView) return false;
    const previousOffset = scrollView.scrollTop;
    scrollView.scrollTop = index * scrollView.clientHeight * 0.9;
    return scrollView.scrollTop > previousOffset;
  }, pageIndex);
}

async function capturePages(page: Page, filePrefix: string, maxPageCount: number): Promise<void> {
  await waitForLayout(page);
  await page.screenshot({ path: `${filePrefix}.png` });
  for (let index = 1; index < maxPageCount && (await scrollToPage(page, index)); index++) {
    await waitForLayout(page);
    await page.screenshot({ path: `${filePrefix}.page-${index + 1}.png` });
  }
  if (maxPageCount > 1) await scrollToPage(page, 0);
}

/** Writes `screenshots/<language>-<scheme>-<width>/<name>.png` for each scheme and viewport. */
export async function captureVariants(page: Page, name: string, maxPageCount = 1): Promise<void> {
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of COLOR_SCHEMES) {
      const variant = `${test.info().project.name}-${colorScheme}-${viewport.width}`;
      if (!VARIANT_PATTERN.test(variant)) continue;
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await capturePages(page, path.join(OUTPUT_DIRECTORY, variant, name), maxPageCount);
    }
  }
}
