import type { Page } from "@playwright/test";

import { addDaysToDate, getToday } from "@/domain/dates";
import { expect, test } from "@/e2e/support/fixtures";
import { advanceReport, createReport, TEST_COORDINATES } from "@/e2e/support/records";
import { getListedNumbers } from "@/e2e/support/report-list";

const today = getToday("Europe/Amsterdam");

async function sortBy(page: Page, label: string) {
  await page.getByRole("button", { name: /^Sort by/ }).click();
  await page.getByRole("radio", { name: label }).click();
}

test("search ignores case and accents, offline too", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(inspector, { title: "Kerb broken at the café" });
  await createReport(inspector, { title: "Lamp post leaning" });
  const phone = await openPhone(inspector);
  await expect(phone.page.getByText("2 reports")).toBeVisible();
  await phone.goOffline();
  await phone.restart();

  await phone.page.getByPlaceholder("Search title or number").fill("CAFE");

  await expect.poll(() => getListedNumbers(phone.page)).toEqual([1]);
});

test("a filter chip narrows the list", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(inspector, { priority: "urgent" });
  await createReport(inspector, { priority: "low" });
  const { page } = await openPhone(inspector);

  await page.getByRole("button", { name: "Priority", exact: true }).click();
  await page.getByRole("checkbox", { name: "Urgent" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect.poll(() => getListedNumbers(page)).toEqual([1]);
});

test("the assignee filter finds unassigned reports", async ({ organisation, openPhone }) => {
  const planner = await organisation.addMember("planner");
  await createReport(planner);
  await createReport(planner, { assigneeId: planner.id });
  const { page } = await openPhone(planner);

  await page.getByRole("button", { name: "Assignee", exact: true }).click();
  await page.getByRole("checkbox", { name: "Unassigned" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect.poll(() => getListedNumbers(page)).toEqual([1]);
});

test("a search without a match offers to clear it", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(inspector);
  const { page } = await openPhone(inspector);
  await page.getByPlaceholder("Search title or number").fill("viaduct");
  await expect(page.getByText("No reports match")).toBeVisible();

  await page.getByRole("button", { name: "Clear filters" }).click();

  await expect.poll(() => getListedNumbers(page)).toEqual([1]);
});

test("sorting by priority puts urgent reports first", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  for (const priority of ["high", "urgent", "low"] as const)
    await createReport(inspector, { priority });
  const { page } = await openPhone(inspector);

  await sortBy(page, "Priority");

  await expect.poll(() => getListedNumbers(page)).toEqual([2, 1, 3]);
});

test("sorting by nearest orders by the distance shown", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(inspector, { lat: TEST_COORDINATES.lat + 0.001 });
  await createReport(inspector, { lat: TEST_COORDINATES.lat + 0.02 });
  const { page } = await openPhone(inspector);

  await sortBy(page, "Nearest");

  await expect.poll(() => getListedNumbers(page)).toEqual([1, 2]);
  await expect(page.getByRole("button", { name: /^#1 .* 111 m/ })).toBeVisible();
});

test("sorting by nearest explains a denied location", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(await organisation.addMember("inspector"), { permissions: [] });

  await sortBy(page, "Nearest");

  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
});

test("a field worker lists only their own work", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  await createReport(organisation.admin, { assigneeId: worker.id });
  await createReport(organisation.admin);

  const { page } = await openPhone(worker);

  await expect.poll(() => getListedNumbers(page)).toEqual([1]);
});

test("a field worker's day runs from the next job through overdue, today and later", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const worker = await organisation.addMember("field");
  const createdAt = `${addDaysToDate(today, -5)}T12:00:00Z`;
  for (const [title, dayOffset] of [
    ["Mow verge", 3],
    ["Clear gully", 0],
    ["Fix kerb", -2],
  ] as const) {
    const dueDate = addDaysToDate(today, dayOffset);
    const report = await createReport(admin, { title, createdAt, dueDate, assigneeId: worker.id });
    await advanceReport(admin, report, "planned");
  }

  const { page } = await openPhone(worker);

  await expect(page.getByRole("heading")).toHaveText([
    "Reports",
    "Fix kerb",
    "Overdue",
    "Today",
    "Later",
  ]);
});

test("the next job can be navigated to after an offline start", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const worker = await organisation.addMember("field");
  const report = await createReport(admin, { assigneeId: worker.id, lat: 52.1, lng: 5.2 });
  await advanceReport(admin, report, "planned");
  const { page, goOffline, restart } = await openPhone(worker);
  await expect(page.getByText("Your next job")).toBeVisible();
  await goOffline();
  await restart();

  await page.getByRole("button", { name: "Navigate" }).click();

  expect(await page.evaluate(() => bermPreview.systemCalls.directions)).toMatchObject([
    { lat: 52.1, lng: 5.2 },
  ]);
});

test("losing the signal shows a banner", async ({ organisation, openPhone }) => {
  const phone = await openPhone(await organisation.addMember("inspector"));
  await phone.goOffline();

  await expect(phone.page.getByText("Offline · you can keep working")).toBeVisible();
});
