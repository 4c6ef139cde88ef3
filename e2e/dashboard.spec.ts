import { subDays } from "date-fns";

import { addDaysToDate, getToday } from "@/domain/dates";
import { expect, test } from "@/e2e/support/fixtures";
import type { TestMember } from "@/e2e/support/members";
import { advanceReport, createProject, createReport } from "@/e2e/support/records";
import { getListedNumbers } from "@/e2e/support/report-list";

const today = getToday("Europe/Amsterdam");

async function createPlannedReport(author: TestMember, dueDate: string) {
  const createdAt = subDays(new Date(), 5).toISOString();
  return advanceReport(author, await createReport(author, { createdAt, dueDate }), "planned");
}

/** Reports 1 to 5: new, planned and overdue, in progress, completed, rejected. */
async function createReportsForEachCounter(author: TestMember) {
  await createReport(author);
  await createPlannedReport(author, addDaysToDate(today, -1));
  for (const status of ["in_progress", "completed", "rejected"] as const) {
    await advanceReport(author, await createReport(author), status);
  }
}

test("an empty dashboard leads to the report editor", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await expect(page.getByRole("heading", { name: "No reports yet" })).toBeVisible();

  await page.getByRole("button", { name: "Create report" }).click();

  await expect(page.getByRole("textbox", { name: "Title" })).toBeVisible();
});

test("an empty dashboard leads an admin to the invitation form", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);

  await page.getByRole("button", { name: "Invite your crew" }).click();

  await expect(page.getByLabel("E-mail address")).toBeVisible();
});

test("a planned report with a past due date counts as overdue", async ({
  organisation,
  openPhone,
}) => {
  await createPlannedReport(organisation.admin, addDaysToDate(today, -1));
  await createPlannedReport(organisation.admin, today);

  const { page } = await openPhone(organisation.admin);

  await expect(page.getByRole("button", { name: "Overdue: 1" })).toBeVisible();
});

for (const [counter, expectedNumbers] of [
  ["Open", [1, 2]],
  ["In progress", [3]],
  ["Overdue", [2]],
  ["Completed this week", [4]],
] as const) {
  test(`the ${counter} counter equals the list that it opens`, async ({
    organisation,
    openPhone,
  }) => {
    await createReportsForEachCounter(organisation.admin);
    const { page } = await openPhone(organisation.admin);

    await page.getByRole("button", { name: `${counter}: ${expectedNumbers.length}` }).click();

    await expect(page.getByRole("tab", { name: "Reports" })).toHaveAttribute(
      "aria-selected",
      "true",
    );
    await expect.poll(() => getListedNumbers(page)).toEqual(expectedNumbers);
  });
}

test("a viewer's counter opens a read-only list", async ({ organisation, openPhone }) => {
  await createReportsForEachCounter(organisation.admin);
  const { page } = await openPhone(await organisation.addMember("viewer"));

  await page.getByRole("button", { name: "In progress: 1" }).click();

  await expect.poll(() => getListedNumbers(page)).toEqual([3]);
  await expect(page.getByRole("button", { name: "New report" })).toBeHidden();
});

test("the hero card opens the reports to triage", async ({ organisation, openPhone }) => {
  await createReportsForEachCounter(organisation.admin);
  const { page } = await openPhone(organisation.admin);
  await expect(page.getByRole("heading", { name: "1 new report to triage" })).toBeVisible();

  await page.getByRole("button", { name: "Start triage" }).click();

  await expect.poll(() => getListedNumbers(page)).toEqual([1]);
});

test("a colleague's report appears without a refresh", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(inspector);
  const { page } = await openPhone(organisation.admin);
  await expect(page.getByRole("button", { name: "Open: 1" })).toBeVisible();

  await createReport(inspector, { title: "Kerb broken" });

  await expect(page.getByRole("button", { name: "Open: 2" })).toBeVisible();
  await expect(page.getByText("Amira Haddad reported #2 Kerb broken")).toBeVisible();
});

test("an offline start shows the last figures with their age", async ({
  organisation,
  openPhone,
}) => {
  await createReport(organisation.admin);
  const phone = await openPhone(organisation.admin);
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes("openCount"));

  await phone.goOffline();
  await phone.restart();

  await expect(phone.page.getByText(/^Offline · last updated .*\d\d:\d\d$/)).toBeVisible();
  await expect(phone.page.getByRole("button", { name: "Open: 1" })).toBeVisible();
});

test("touching the line chart reads out that day", async ({ organisation, openPhone }) => {
  await createReport(organisation.admin);
  await createReport(organisation.admin, { createdAt: subDays(new Date(), 5).toISOString() });
  const { page } = await openPhone(organisation.admin);
  const chart = page.getByRole("slider", { name: "Last 30 days: 2 created, 0 completed" });
  const chartWidth = await chart.evaluate((element) => element.clientWidth);

  await chart.tap({ position: { x: chartWidth - 6, y: 50 } });

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await expect(page.getByText("Created 1", { exact: true })).toBeVisible();
});

test("a report event opens its report", async ({ organisation, openPhone }) => {
  await createReport(organisation.admin, { title: "Kerb broken" });
  const { page } = await openPhone(organisation.admin);

  await page.getByRole("button", { name: /reported #1 Kerb broken/ }).click();

  await expect(page.getByRole("heading", { name: "Kerb broken" })).toBeVisible();
});

test("a project event opens its project", async ({ organisation, openPhone }) => {
  await createReport(organisation.admin);
  await createProject(organisation.admin, { code: "KR-12", name: "Kromme Rijn banks" });
  const { page } = await openPhone(organisation.admin);

  await page.getByRole("button", { name: /created the project Kromme Rijn banks/ }).click();

  await expect(page.getByRole("heading", { name: "KR-12" })).toBeVisible();
});
