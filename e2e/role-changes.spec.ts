import { fillNewReport } from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import { openMoreEntry } from "@/e2e/support/more-menu";
import { createReport } from "@/e2e/support/records";
import { getButton, openReportDetail } from "@/e2e/support/report-detail";

for (const entry of ["Week plan", "Team", "Exports", "Import", "Organisation"]) {
  test(`a demotion closes the open ${entry} screen`, async ({ organisation, openPhone }) => {
    const member = await organisation.addMember("admin", "Pim de Wit");
    const { page } = await openPhone(member);
    await openMoreEntry(page, entry);
    await expect(page.getByRole("tab", { name: "More" })).toBeHidden();

    await organisation.setRole(member, "field");

    await expect(page.getByRole("tab", { name: "More" })).toBeVisible();
  });
}

test("a member is told their new role", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  const { page } = await openPhone(worker);
  await expect(page.getByRole("tab", { name: "More" })).toBeVisible();

  await organisation.setRole(worker, "planner");

  await expect(page.getByText("Your role is now Planner.")).toBeVisible();
});

test("a demotion ends the selection for triage", async ({ organisation, openPhone }) => {
  const planner = await organisation.addMember("planner");
  await createReport(planner);
  const { page } = await openPhone(planner);
  await page.getByRole("button", { name: "Select", exact: true }).click();

  await organisation.setRole(planner, "field");

  await expect(page.getByRole("button", { name: "New report" })).toBeVisible();
});

test("an editor that a demotion closed keeps its draft", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const { page } = await openPhone(inspector);
  const editor = await fillNewReport(page, "Sunken gully");
  await organisation.setRole(inspector, "viewer");
  await expect(page.getByRole("tab", { name: "Dashboard" })).toBeVisible();

  await organisation.setRole(inspector, "inspector");
  await page.getByRole("tab", { name: "Reports" }).click();
  await page.getByRole("button", { name: "New report" }).click();

  await expect(editor.title).toHaveValue("Sunken gully");
});

test("a demotion closes a report's open sheet", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const report = await createReport(inspector);
  const { page } = await openReportDetail(await openPhone(inspector), report);
  await getButton(page, "Reject").click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await organisation.setRole(inspector, "viewer");

  await expect(page.getByRole("dialog")).toBeHidden();
});
