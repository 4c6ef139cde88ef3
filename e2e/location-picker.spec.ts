import type { Locator, Page } from "@playwright/test";

import { expect, test } from "@/e2e/support/fixtures";
import { openMoreEntry } from "@/e2e/support/more-menu";
import { getData } from "@/e2e/support/records";

async function openPicker(page: Page): Promise<Locator> {
  await openMoreEntry(page, "Organisation");
  await page.getByRole("button", { name: "Default map centre" }).click();
  return page.getByRole("dialog");
}

test("confirming a dragged pin saves where it was dropped", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const getLatitude = async () =>
    (await getData(admin.api.GET("/me"))).organisation?.mapCenterLat ?? 0;
  const initialLatitude = await getLatitude();
  const picker = await openPicker((await openPhone(admin)).page);

  await picker
    .getByLabel("Pin")
    .dragTo(picker.getByTestId("map"), { targetPosition: { x: 195, y: 150 } });
  await picker.getByRole("button", { name: "Use this location" }).click();

  await expect.poll(getLatitude).toBeGreaterThan(initialLatitude + 0.01);
});

test("My location moves the pin to the phone", async ({ organisation, openPhone }) => {
  const geolocation = { latitude: 51.5, longitude: 4.25 };
  const picker = await openPicker((await openPhone(organisation.admin, { geolocation })).page);

  await picker.getByRole("button", { name: "My location" }).click();

  await expect(picker.getByText("51.50000, 4.25000")).toBeVisible();
});
