import type { Page } from "@playwright/test";

import { fillNewReport, saveReport } from "@/e2e/support/editor";
import { API_URL } from "@/e2e/support/environment";
import { expect, test } from "@/e2e/support/fixtures";
import { importCsv } from "@/e2e/support/imports";
import { addPhoto, createReport, listReports } from "@/e2e/support/records";
import { getListedNumbers, getReportRows } from "@/e2e/support/report-list";

const TITLE = "Sunken manhole cover";

function getThumbnailWidth(page: Page): Promise<number> {
  const thumbnail = getReportRows(page).locator("img").first();
  return thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth);
}

async function scrollToReport(page: Page, number: number): Promise<void> {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getListedNumbers(page)).toContain(number);
  }).toPass({ intervals: [50] });
}

test("a report saved on a dead connection uploads when it recovers", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const { page, context } = await openPhone(inspector);
  await expect(page.getByText("No reports yet")).toBeVisible();
  await context.route(`${API_URL}/**`, (route) => route.abort());

  await saveReport(await fillNewReport(page, TITLE));
  await expect(page.getByText("Offline · 1 change saved on this phone")).toBeVisible();
  await context.unroute(`${API_URL}/**`);

  await expect(page.getByRole("button", { name: TITLE })).toContainText("#1", { timeout: 45_000 });
  expect(await listReports(inspector)).toHaveLength(1);
});

test("a thumbnail loads although the access token has just expired", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const { page, context } = await openPhone(inspector);
  const signInTime = Date.now();
  await expect(page.getByText("No reports yet")).toBeVisible();
  // Tokens that are issued within one second are the same string.
  await expect.poll(Date.now).toBeGreaterThan(signInTime + 1000);
  // From its first thumbnail request on, the server refuses the phone's current token.
  let expiredAuthorization: string | undefined;
  await context.route(`${API_URL}/**`, (route) => {
    const headers = route.request().headers();
    if (route.request().url().endsWith("/thumbnail"))
      expiredAuthorization ??= headers.authorization;
    const isExpired = expiredAuthorization && headers.authorization === expiredAuthorization;
    return route.continue(isExpired ? { headers: { ...headers, authorization: "Bearer x" } } : {});
  });

  await addPhoto(inspector, await createReport(inspector));

  await expect.poll(() => getThumbnailWidth(page)).toBeGreaterThan(0);
});

test("a first sign-in can scroll through every page to the oldest report", async ({
  organisation,
  openPhone,
}) => {
  await importCsv(organisation.admin, "Title,Lat,Lng\n" + "Pothole,52.1,5.1\n".repeat(300));
  const { page } = await openPhone(await organisation.addMember("inspector"));
  await expect(getReportRows(page).first()).toBeVisible();

  await scrollToReport(page, 1);

  expect((await getListedNumbers(page)).slice(-3)).toEqual([3, 2, 1]);
});
