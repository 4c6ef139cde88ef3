import type { Locator, Page } from "@playwright/test";
import { format, parseISO } from "date-fns";

import { addDaysToDate, getToday, getWeekStart } from "@/domain/dates";
import { expect, test } from "@/e2e/support/fixtures";
import type { TestMember } from "@/e2e/support/members";
import { openMoreEntry } from "@/e2e/support/more-menu";
import { advanceReport, createReport, listReports } from "@/e2e/support/records";

const thisMonday = getWeekStart(getToday("Europe/Amsterdam"));
const nextMonday = addDaysToDate(thisMonday, 7);
const nextTuesday = addDaysToDate(thisMonday, 8);

function getCell(page: Page, member: TestMember, day: string): Locator {
  const name = `${member.displayName}, ${format(parseISO(day), "EEEE d MMM")}`;
  return page.getByRole("button", { name });
}

async function openNextWeek(page: Page) {
  await openMoreEntry(page, "Week plan");
  await page.getByRole("button", { name: "Next week" }).click();
}

test("a report that is scheduled offline is planned on reconnect", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.addMember("field");
  const planner = await organisation.addMember("planner");
  await createReport(planner, { title: "Kerb broken" });
  const { page, goOffline, goOnline } = await openPhone(planner);
  await openNextWeek(page);
  await expect(getCell(page, worker, nextTuesday)).toBeVisible();
  await expect(page.getByText("To plan · 1")).toBeVisible();
  await goOffline();

  await page.getByRole("button", { name: /Kerb broken/ }).click();
  await getCell(page, worker, nextTuesday).click();
  await expect(getCell(page, worker, nextTuesday)).toHaveAccessibleName(/: 1 job$/);
  await goOnline();

  await expect
    .poll(() => listReports(planner))
    .toMatchObject([
      {
        status: "planned",
        assigneeId: worker.id,
        dueDate: nextTuesday,
        statusChanges: [{ to: "inspected" }, { to: "planned" }],
      },
    ]);
});

test("a free day offers the reports to plan", async ({ organisation, openPhone }) => {
  const planner = await organisation.addMember("planner");
  await createReport(planner, { title: "Kerb broken" });
  const { page } = await openPhone(planner);
  await openNextWeek(page);

  await getCell(page, planner, nextMonday).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Kerb broken/ })
    .click();

  await expect
    .poll(() => listReports(planner))
    .toMatchObject([{ status: "planned", assigneeId: planner.id, dueDate: nextMonday }]);
});

test("moving started work keeps its status", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  const planner = await organisation.addMember("planner");
  const report = await createReport(planner, { assigneeId: planner.id, dueDate: nextMonday });
  await advanceReport(planner, report, "in_progress");
  const { page } = await openPhone(planner);
  await openNextWeek(page);
  await expect(getCell(page, planner, nextMonday)).toHaveAccessibleName(/: 1 job$/);

  await getCell(page, planner, nextMonday).click();
  await page.getByRole("button", { name: /^Move / }).click();
  await expect(page.getByText("Tap a day in someone's row")).toBeVisible();
  await getCell(page, worker, nextTuesday).click();

  await expect
    .poll(() => listReports(planner))
    .toMatchObject([{ status: "in_progress", assigneeId: worker.id, dueDate: nextTuesday }]);
});

test("a day in the past takes no report", async ({ organisation, openPhone }) => {
  const planner = await organisation.addMember("planner");
  await createReport(planner, { title: "Kerb broken" });
  const { page } = await openPhone(planner);
  await openMoreEntry(page, "Week plan");
  await page.getByRole("button", { name: "Previous week" }).click();

  await page.getByRole("button", { name: /Kerb broken/ }).click();

  await expect(getCell(page, planner, addDaysToDate(thisMonday, -1))).toBeDisabled();
});

test("search finds one person in a crew of 60 on a small phone", async ({
  organisation,
  openPhone,
}) => {
  await Promise.all(
    Array.from({ length: 59 }, (_, index) => organisation.addMember("field", `Worker ${index}`)),
  );
  const planner = await organisation.addMember("planner", "Zoë de Wit");
  const { page } = await openPhone(planner, { viewport: { width: 320, height: 568 } });
  await openNextWeek(page);

  await page.getByPlaceholder("Find a person").fill("zoe");

  await expect(getCell(page, planner, nextMonday)).toBeInViewport();
});
