import { test } from "@/e2e/screenshots/fixtures";
import { getReportRows } from "@/e2e/support/report-list";

test("the list, its filters and triage", async ({ openApp }) => {
  const app = await openApp("planner");
  await app.tap("common.tab.reports", "tab");
  await getReportRows(app.page).first().waitFor();
  await app.capture("reports");
  await app.tap("reports.filter.title");
  await app.capture("reports-filter-sheet", 2);
  await app.closeSheet();
  await app.tap("reports.sort.title");
  await app.capture("reports-sort-sheet");
  await app.closeSheet();

  await app.tap("bulk.select");
  await app.tap("bulk.selectAll");
  await app.capture("reports-selection");
  await app.page.getByRole("button").last().click();
  await app.capture("reports-triage-sheet");
  await app.tap("common.field.dueDate");
  await app.capture("reports-date-sheet");
});

test("no match, and a denied location", async ({ openApp }) => {
  const app = await openApp("inspector", { permissions: [] });
  await app.tap("common.tab.reports", "tab");
  await app.page.getByPlaceholder(app.t("reports.searchPlaceholder")).fill("zeppelin");
  await app.waitForText("reports.noMatchTitle");
  await app.capture("reports-no-match");

  await app.tap("reports.sort.title");
  await app.tap("reports.sort.nearest", "radio");
  await app.waitForText("map.location.denied.title");
  await app.capture("reports-location-denied");
});

test("a field worker's day", async ({ openApp }) => {
  const app = await openApp("field");
  await app.waitForText("reports.agenda.openJob");
  await app.capture("reports-agenda", 2);
  await app.tap("inbox.title");
  await app.capture("inbox");
});
