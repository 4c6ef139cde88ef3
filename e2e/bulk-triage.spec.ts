import { expect, test } from "@/e2e/support/fixtures";
import { advanceReport, createReport, listReports } from "@/e2e/support/records";

test("sixty reports are assigned and planned in eight taps", async ({
  organisation,
  openPhone,
}) => {
  const planner = await organisation.addMember("planner");
  const worker = await organisation.addMember("field");
  await Promise.all(Array.from({ length: 60 }, () => createReport(planner)));
  const { page } = await openPhone(planner);
  await expect(page.getByText("60 reports")).toBeVisible();

  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await page.getByRole("button", { name: "Triage 60 reports" }).click();
  await page.getByRole("button", { name: /^Assignee:/ }).click();
  await page.getByRole("radio", { name: worker.displayName }).click();
  await page.getByRole("button", { name: /^Due date:/ }).click();
  await page.getByRole("button", { name: "Tomorrow" }).click();
  await page.getByRole("button", { name: "Save and plan" }).click();

  const expected = expect.objectContaining({
    status: "planned",
    assigneeId: worker.id,
    dueDate: expect.any(String),
    statusChanges: [
      expect.objectContaining({ to: "inspected" }),
      expect.objectContaining({ to: "planned" }),
    ],
  });
  await expect
    .poll(() => listReports(planner), { timeout: 60_000 })
    .toEqual(Array(60).fill(expected));
});

test("a report that the server refuses is listed with the reason", async ({
  organisation,
  openPhone,
}) => {
  const planner = await organisation.addMember("planner");
  await createReport(planner, { title: "Fallen branch" });
  const duplicate = await createReport(planner, { title: "Fallen tree" });
  const phone = await openPhone(planner);
  const { page } = phone;
  await expect(page.getByText("2 reports")).toBeVisible();
  await phone.goOffline();
  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await page.getByRole("button", { name: "Triage 2 reports" }).click();
  await page.getByRole("button", { name: "Save and plan" }).click();
  await advanceReport(organisation.admin, duplicate, "rejected");

  await phone.goOnline();

  await page.getByRole("button", { name: /^\d changes? could not be sent/ }).click();
  await expect(page.getByRole("dialog")).toContainText(
    /#2 Fallen tree.*Someone else changed the status first/,
  );
  await expect(page.getByRole("dialog")).not.toContainText("Fallen branch");
});

test("a refusal is announced above an open sheet", async ({ organisation, openPhone }) => {
  const planner = await organisation.addMember("planner");
  const report = await createReport(planner);
  const phone = await openPhone(planner);
  const { page } = phone;
  await expect(page.getByText("1 report", { exact: true })).toBeVisible();
  await phone.goOffline();
  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await page.getByRole("button", { name: "Triage 1 report" }).click();
  await page.getByRole("button", { name: "Save and plan" }).click();
  await advanceReport(organisation.admin, report, "rejected");
  await page.getByRole("button", { name: /^Sync status/ }).click();

  await phone.goOnline();

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText(
    "someone else changed the status first",
  );
});
