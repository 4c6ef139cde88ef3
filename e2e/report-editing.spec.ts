import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import {
  type EditorControls,
  fillNewReport,
  getEditorControls,
  getEditorPhoto,
  saveReport,
} from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import { addPhoto, advanceReport, createReport, listReports } from "@/e2e/support/records";
import { getReportRows } from "@/e2e/support/report-list";

async function openEditorOfOnlyReport(page: Page): Promise<EditorControls> {
  await getReportRows(page).click();
  await page.getByRole("button", { name: "Edit report" }).click();
  return getEditorControls(page);
}

test("an edit sends only the changed field", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(inspector, { accuracyM: 4 });
  const { page } = await openPhone(inspector);
  const editor = await openEditorOfOnlyReport(page);
  const request = page.waitForRequest(
    (candidate) => candidate.method() === "PATCH" && candidate.url().includes("/reports/"),
  );

  await editor.title.fill("Deep pothole");
  await saveReport(editor);

  expect(Object.keys((await request).postDataJSON()).sort()).toEqual([
    "clientId",
    "title",
    "updatedAt",
  ]);
  await expect(page.getByRole("heading", { name: "Deep pothole" })).toBeVisible();
});

test("a restored edit keeps what someone else changed meanwhile", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const report = await createReport(inspector);
  const { page, restart } = await openPhone(inspector);
  const editor = await openEditorOfOnlyReport(page);
  await editor.title.fill("Deep pothole");
  await expect(page.getByText("Draft kept")).toBeVisible();
  await organisation.admin.api.PATCH("/reports/{id}", {
    params: { path: { id: report.id } },
    body: { clientId: randomUUID(), priority: "urgent" },
  });
  await restart();
  await expect(getReportRows(page)).toContainText("Urgent");

  await saveReport(await openEditorOfOnlyReport(page));

  await expect
    .poll(() => listReports(inspector))
    .toMatchObject([{ title: "Deep pothole", priority: "urgent" }]);
});

test("an edit removes the user's own photo", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  await addPhoto(inspector, await createReport(inspector));
  const { page } = await openPhone(inspector);
  const editor = await openEditorOfOnlyReport(page);

  await getEditorPhoto(page, 1).click();
  await page.getByRole("button", { name: "Remove photo" }).click();
  await saveReport(editor);

  await expect.poll(() => listReports(inspector)).toMatchObject([{ photos: [] }]);
});

test("an inspector cannot remove someone else's photo", async ({ organisation, openPhone }) => {
  await addPhoto(organisation.admin, await createReport(organisation.admin));
  const { page } = await openPhone(await organisation.addMember("inspector"));
  await openEditorOfOnlyReport(page);

  await getEditorPhoto(page, 1).click();

  await expect(page.getByRole("heading", { name: "Photo 1" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Remove photo" })).toBeHidden();
});

test("a report that is rejected during an edit cannot be saved, and the text stays", async ({
  organisation,
  openPhone,
}) => {
  const report = await createReport(organisation.admin);
  const { page } = await openPhone(await organisation.addMember("inspector"));
  const editor = await openEditorOfOnlyReport(page);
  await editor.title.fill("Deep pothole");

  await advanceReport(organisation.admin, report, "rejected");

  await expect(page.getByText("You can no longer change this report's details.")).toBeVisible();
  await expect(editor.save).toBeDisabled();
  await expect(editor.title).toHaveValue("Deep pothole");
});

test("a creation that the server refused is corrected and sent", async ({
  organisation,
  openPhone,
}) => {
  const planner = await organisation.addMember("planner");
  const { page, goOffline, goOnline } = await openPhone(planner);
  await expect(page.getByText("No reports yet")).toBeVisible();
  await goOffline();
  const editor = await fillNewReport(page, "Sunken gully");
  await page.getByRole("button", { name: "Due date: No date" }).click();
  await page.getByRole("button", { name: "Tomorrow" }).click();
  await saveReport(editor);
  await organisation.setRole(planner, "field");
  await goOnline();

  await page.getByRole("button", { name: "1 change could not be sent" }).click();
  await page.getByRole("button", { name: "Correct" }).click();
  await expect(page.getByText("This report was not sent. Your role does not allow")).toBeVisible();
  await saveReport(editor);

  await expect
    .poll(() => listReports(planner))
    .toMatchObject([{ title: "Sunken gully", dueDate: null }]);
});
