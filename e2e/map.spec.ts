import type { Page } from "@playwright/test";

import type { Coordinates } from "@/domain/types";
import { expect, test } from "@/e2e/support/fixtures";
import { getMarkers, openMapTab, sharePosition } from "@/e2e/support/map";
import {
  advanceReport,
  createProject,
  createReport,
  TEST_COORDINATES,
} from "@/e2e/support/records";

/** Each step is about 550 m to the north. */
function getPoint(step: number): Coordinates {
  return { lat: TEST_COORDINATES.lat + step * 0.005, lng: TEST_COORDINATES.lng };
}

async function applyFilter(page: Page, optionName: string): Promise<void> {
  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("checkbox", { name: optionName }).click();
  await page.getByRole("button", { name: "Done" }).click();
}

test("filtering on urgent leaves only urgent markers and all team markers", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  await createReport(admin, { title: "Sinkhole", priority: "urgent", ...getPoint(0) });
  await createReport(admin, { title: "Loose paver", priority: "low", ...getPoint(2) });
  await sharePosition(organisation, await organisation.addMember("field"), getPoint(1));
  const { page } = await openPhone(admin);
  await openMapTab(page);
  await expect(getMarkers(page)).toHaveCount(3);

  await applyFilter(page, "Urgent");

  await expect(getMarkers(page)).toHaveCount(2);
  await expect(page.getByLabel("#1 Sinkhole, priority Urgent")).toBeVisible();
  await expect(page.getByLabel(/^Joris Bakker, last seen/)).toBeVisible();
});

test("filtering on a status leaves the markers of that status", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  await advanceReport(
    admin,
    await createReport(admin, { title: "Sinkhole", ...getPoint(0) }),
    "planned",
  );
  await createReport(admin, getPoint(1));
  const { page } = await openPhone(admin);
  await openMapTab(page);

  await applyFilter(page, "Planned");

  await expect(getMarkers(page)).toHaveAccessibleName(/Sinkhole/);
});

test("choosing a project moves the map to its reports", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const project = await createProject(admin);
  await createReport(admin, { title: "Sinkhole", projectId: project.id, ...getPoint(100) });
  await createReport(admin, getPoint(0));
  const { page } = await openPhone(admin);
  await openMapTab(page);
  await page.getByRole("button", { name: "My location" }).click();

  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("button", { name: /^Project:/ }).click();
  await page.getByRole("checkbox", { name: project.name }).click();

  await expect(page.getByLabel("#1 Sinkhole, priority")).toBeInViewport();
});

test("a filter without matches can be cleared from the map", async ({
  organisation,
  openPhone,
}) => {
  await createReport(organisation.admin);
  const { page } = await openPhone(organisation.admin);
  await openMapTab(page);
  await applyFilter(page, "Urgent");

  await page.getByRole("button", { name: "No reports match" }).click();

  await expect(getMarkers(page)).toHaveCount(1);
});

test("a cluster shows its highest priority and opens into its markers", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  await createReport(admin, { title: "Sinkhole", priority: "high", ...getPoint(0) });
  await createReport(admin, { title: "Loose paver", priority: "low", ...getPoint(0.1) });
  await createReport(admin, getPoint(10));
  const { page } = await openPhone(admin);
  await openMapTab(page);

  await page.getByLabel("2 reports, highest priority High").click();

  await expect(page.getByLabel("#1 Sinkhole, priority")).toBeInViewport();
  await expect(page.getByLabel("#2 Loose paver, priority")).toBeInViewport();
});

test("a marker's card leads to the report", async ({ organisation, openPhone }) => {
  await createReport(organisation.admin, { description: "About 40 cm wide" });
  const { page } = await openPhone(organisation.admin);
  await openMapTab(page);

  await getMarkers(page).click();
  await page.getByRole("button", { name: "Open report" }).click();

  await expect(page.getByText("About 40 cm wide")).toBeVisible();
});

test("Navigate hands the report's position to the maps app", async ({
  organisation,
  openPhone,
}) => {
  await createReport(organisation.admin, getPoint(1));
  const { page } = await openPhone(organisation.admin);
  await openMapTab(page);

  await getMarkers(page).click();
  await page.getByRole("button", { name: "Navigate" }).click();

  expect(await page.evaluate(() => bermPreview.systemCalls.directions)).toEqual([getPoint(1)]);
});

test("the card reaches a report that lies under another", async ({ organisation, openPhone }) => {
  await createReport(organisation.admin, { title: "Loose paver", priority: "low" });
  await createReport(organisation.admin, { title: "Sinkhole", priority: "urgent" });
  const { page } = await openPhone(organisation.admin);
  await openMapTab(page);
  await page.getByLabel("2 reports, highest priority Urgent").click();
  await page.getByLabel("#2 Sinkhole, priority").click();

  await page.getByRole("button", { name: "Next at this spot · 2 of 2" }).click();

  await expect(page.getByText("Loose paver", { exact: true })).toBeVisible();
});

test("My location moves the map to the phone", async ({ organisation, openPhone }) => {
  await createReport(organisation.admin, getPoint(100));
  const { page } = await openPhone(organisation.admin);
  await openMapTab(page);
  await expect(getMarkers(page)).toBeInViewport();

  await page.getByRole("button", { name: "My location" }).click();

  await expect(page.getByTestId("user-location")).toBeInViewport();
});

test("My location without the permission offers the settings", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin, { permissions: [] });
  await openMapTab(page);

  await page.getByRole("button", { name: "My location" }).click();
  await page.getByRole("button", { name: "Open settings" }).click();

  expect(await page.evaluate(() => bermPreview.systemCalls.settingsOpenCount)).toBe(1);
});

test("the map shows its markers after an offline start", async ({ organisation, openPhone }) => {
  await createReport(organisation.admin);
  const phone = await openPhone(organisation.admin);
  await openMapTab(phone.page);
  await expect(getMarkers(phone.page)).toHaveCount(1);

  await phone.goOffline();
  await phone.restart();
  await openMapTab(phone.page);

  await expect(getMarkers(phone.page)).toHaveCount(1);
});

test("a colleague's first report appears on an open map", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(await organisation.addMember("viewer"));
  await openMapTab(page);
  await expect(page.getByText("No reports yet. They appear here")).toBeVisible();

  await createReport(organisation.admin, getPoint(100));

  await expect(getMarkers(page)).toBeInViewport();
});
