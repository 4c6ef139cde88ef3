import { randomUUID } from "node:crypto";

import { API_URL, PREVIEW_URL } from "@/e2e/support/environment";
import { expect, test } from "@/e2e/support/fixtures";
import { disableMember } from "@/e2e/support/members";
import {
  addPhoto,
  advanceReport,
  createReport,
  listReports,
  TEST_COORDINATES,
} from "@/e2e/support/records";
import { getButton, openReportDetail, sendComment } from "@/e2e/support/report-detail";

test("the gallery opens on the tapped photo and steps to the others", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const report = await addPhoto(admin, await addPhoto(admin, await createReport(admin)));
  const { page } = await openReportDetail(await openPhone(admin), report);

  await getButton(page, "Photo 2 of 2").click();
  await expect(page.getByRole("heading", { name: "Photo 2 of 2" })).toBeVisible();
  await getButton(page, "Previous photo").click();

  await expect(page.getByRole("heading", { name: "Photo 1 of 2" })).toBeVisible();
});

test("a double tap zooms a photo in the gallery", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const report = await addPhoto(admin, await createReport(admin));
  const { page } = await openReportDetail(await openPhone(admin), report);
  await getButton(page, "Photo 1 of 1").click();
  const image = page.getByRole("dialog").locator("img").last();
  const getWidth = async () => (await image.boundingBox())?.width;
  await expect.poll(getWidth).toBe(390);

  await page.mouse.dblclick(195, 422);

  await expect.poll(getWidth).toBeGreaterThan(780);
});

test("a field worker removes their own photo", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  const report = await addPhoto(worker, await createReport(worker));
  const { page } = await openReportDetail(await openPhone(worker), report);

  await getButton(page, "Photo 1 of 1").click();
  await getButton(page, "Remove photo").click();
  await getButton(page, "Remove").click();

  await expect.poll(() => listReports(worker)).toMatchObject([{ photos: [] }]);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a field worker cannot remove a colleague's photo", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const report = await addPhoto(admin, await createReport(admin));
  const { page } = await openReportDetail(
    await openPhone(await organisation.addMember("field")),
    report,
  );

  await getButton(page, "Photo 1 of 1").click();

  await expect(page.getByRole("heading", { name: "Photo 1 of 1" })).toBeVisible();
  await expect(getButton(page, "Remove photo")).toBeHidden();
});

test("a denied camera is explained, with a way to the settings", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const phone = await openReportDetail(await openPhone(admin), await createReport(admin));
  await phone.setSetting("preview.isPhotoPermissionDenied", true);

  await getButton(phone.page, "Add photo").click();
  await getButton(phone.page, "Take photo").click();

  await expect(getButton(phone.page, "Open settings")).toBeVisible();
});

test("an unsent comment survives a killed app", async ({ organisation, openPhone }) => {
  const report = await createReport(organisation.admin);
  const phone = await openReportDetail(await openPhone(organisation.admin), report);
  const composer = phone.page.getByRole("textbox", { name: "Comment" });
  await getButton(phone.page, "Write a comment").click();
  await composer.fill("Bring the pu");
  // Reopening reads the stored draft, so it has been written before the app is killed.
  await getButton(phone.page, "Close and keep the text").click();
  await getButton(phone.page, "Write a comment").click();
  await expect(composer).toHaveValue("Bring the pu");

  await openReportDetail(phone, report);
  await getButton(phone.page, "Write a comment").click();

  await expect(composer).toHaveValue("Bring the pu");
});

test("a sent comment scrolls into view", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const report = await addPhoto(admin, await createReport(admin));
  const { page } = await openReportDetail(await openPhone(admin), report);

  await sendComment(page, "Cones placed");

  await expect(page.getByTestId("comment")).toBeInViewport({ ratio: 1 });
});

test("a refused comment stays in the thread until a retry sends it", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const { page } = await openReportDetail(await openPhone(admin), await createReport(admin));
  const refusal = { code: "forbidden", message: "Refused by the test", details: {} };
  await page.route(
    `${API_URL}/reports/*/comments`,
    (route) => route.fulfill({ status: 403, json: refusal }),
    { times: 1 },
  );
  await sendComment(page, "Cones placed");
  await expect(page.getByTestId("comment")).toContainText("Not sent");

  await getButton(page, "Retry").click();

  await expect
    .poll(() => listReports(admin))
    .toMatchObject([{ comments: [{ body: "Cones placed" }] }]);
});

test("a planner changes the assignee without opening the editor", async ({
  organisation,
  openPhone,
}) => {
  const planner = await organisation.addMember("planner");
  const worker = await organisation.addMember("field");
  const { page } = await openReportDetail(await openPhone(planner), await createReport(planner));

  await getButton(page, "Assignee: Unassigned").click();
  await page.getByRole("radio", { name: worker.displayName }).click();

  await expect.poll(() => listReports(planner)).toMatchObject([{ assigneeId: worker.id }]);
});

test("Navigate hands the report's coordinates to the maps app", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const { page } = await openReportDetail(await openPhone(admin), await createReport(admin));

  await getButton(page, "Navigate").click();

  expect(await page.evaluate(() => bermPreview.systemCalls.directions)).toEqual([TEST_COORDINATES]);
});

test("an unknown report says so", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);

  await page.goto(`${PREVIEW_URL}/?push=${randomUUID()}`);

  await expect(page.getByRole("heading", { name: "Report not found" })).toBeVisible();
});

test("the planning sheet names an assignee who was disabled", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const worker = await organisation.addMember("field");
  const report = await createReport(admin, { assigneeId: worker.id });
  await advanceReport(admin, report, "inspected");
  await disableMember(organisation, worker);
  const { page } = await openReportDetail(await openPhone(admin), report);

  await getButton(page, "Plan work").click();

  await expect(page.getByRole("dialog")).toContainText(worker.displayName);
});

test("on a Sunday, the due date shortcuts offer Monday once", async ({
  organisation: { admin },
  openPhone,
}) => {
  const phone = await openPhone(admin);
  const { page } = phone;
  await page.clock.install({ time: "2027-01-10T12:00:00Z" });
  await openReportDetail(phone, await createReport(admin));

  await getButton(page, "Due date: No date").click();

  await expect(page.getByRole("button", { name: "Monday 11 Jan" })).toHaveCount(1);
});
