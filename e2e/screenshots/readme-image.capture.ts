import path from "node:path";

import { waitForLayout } from "@/e2e/screenshots/capture-variants";
import { test } from "@/e2e/screenshots/fixtures";
import { getMarkers } from "@/e2e/support/map";
import { getReportRows } from "@/e2e/support/report-list";

const OUTPUT_PATH = path.join(__dirname, "..", "..", "docs", "images", "overview.png");
const STYLE = `
  body { display: flex; gap: 24px; align-items: start; width: max-content; margin: 0; padding: 24px; background: #cbd5e1 }
  img { width: 312px; border-radius: 22px }`;

test("the README's image", async ({ openApp, browser, locale }) => {
  test.skip(locale !== "en-GB", "The README is in English");
  const app = await openApp("manager");
  const images: string[] = [];

  async function addScreen(): Promise<void> {
    await waitForLayout(app.page);
    const data = (await app.page.screenshot()).toString("base64");
    images.push(`<img src="data:image/png;base64,${data}">`);
  }

  await app.waitForText("dashboard.trend.title");
  await app.tap("common.tab.reports", "tab");
  await getReportRows(app.page).locator("img").first().waitFor();
  await app.page.getByText("Downloading reports").waitFor({ state: "hidden" });
  await addScreen();
  await getReportRows(app.page).filter({ hasText: "Urgent" }).first().click();
  await addScreen();
  await app.tap("common.back");
  await app.tap("common.tab.map", "tab");
  await getMarkers(app.page).first().waitFor();
  await addScreen();
  await app.tap("common.tab.dashboard", "tab");
  await app.page.emulateMedia({ colorScheme: "dark" });
  await addScreen();

  const canvas = await browser.newPage({ isMobile: false });
  await canvas.setContent(`<!doctype html><style>${STYLE}</style>${images.join("")}`);
  await canvas.locator("body").screenshot({ path: OUTPUT_PATH });
});
