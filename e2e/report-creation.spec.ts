import { fillNewReport, getEditorPhoto, openNewReport, saveReport } from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import { createProject, listReports, TEST_COORDINATES } from "@/e2e/support/records";

const TITLE = "Sunken gully at bus stop";

test("an inspector's report with two photos and GPS shows in the list and on the map", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const { page, pickPhotos } = await openPhone(inspector);

  const editor = await fillNewReport(page, TITLE, "Sewerage");
  await pickPhotos(editor.gallery, 2);
  await expect(getEditorPhoto(page, 2)).toBeVisible();
  await saveReport(editor);

  await expect(page.getByRole("button", { name: TITLE })).toContainText(/#1.*New/);
  await expect
    .poll(() => listReports(inspector))
    .toMatchObject([{ category: "sewerage", ...TEST_COORDINATES, accuracyM: 6, photos: [{}, {}] }]);
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.getByLabel(`#1 ${TITLE}, priority Normal`)).toBeVisible();
});

test("a report made offline waits to sync and uploads once", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const phone = await openPhone(inspector);
  const row = phone.page.getByRole("button", { name: TITLE });
  await expect(phone.page.getByText("No reports yet")).toBeVisible();
  await phone.goOffline();

  await saveReport(await fillNewReport(phone.page, TITLE));
  await expect(row).toContainText(/Draft.*Waiting to sync/);
  await phone.restart();
  await expect(row).toContainText("Waiting to sync");
  await phone.goOnline();

  await expect(row).toContainText("#1");
  await expect(row).not.toContainText("Waiting to sync");
  expect(await listReports(inspector)).toHaveLength(1);
});

test("a returning inspector files a report with a photo in five taps plus the title", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const phone = await openPhone(inspector);
  await saveReport(await fillNewReport(phone.page, "Blocked gully", "Sewerage"));

  // Three taps here, and two in the system's camera: the shutter and its confirmation.
  const editor = await openNewReport(phone.page);
  await phone.pickPhotos(editor.camera);
  await editor.title.fill(TITLE);
  await saveReport(editor);

  await expect
    .poll(async () => (await listReports(inspector)).find((report) => report.title === TITLE))
    .toMatchObject({ category: "sewerage", photos: [{}] });
});

test("a planner sets priority, project, assignee and due date", async ({
  organisation,
  openPhone,
}) => {
  const planner = await organisation.addMember("planner");
  const worker = await organisation.addMember("field");
  const project = await createProject(organisation.admin);
  const { page } = await openPhone(planner);

  const editor = await fillNewReport(page, TITLE);
  await page.getByRole("radio", { name: "Urgent" }).click();
  await page.getByRole("button", { name: "Project: No project" }).click();
  await page.getByRole("radio", { name: project.name }).click();
  await page.getByRole("button", { name: "Assignee: Unassigned" }).click();
  await page.getByRole("radio", { name: worker.displayName }).click();
  await page.getByRole("button", { name: "Due date: No date" }).click();
  await page.getByRole("button", { name: "Tomorrow" }).click();
  await saveReport(editor);

  await expect
    .poll(() => listReports(planner))
    .toMatchObject([
      {
        priority: "urgent",
        projectId: project.id,
        assigneeId: worker.id,
        dueDate: expect.any(String),
      },
    ]);
});

test("a field worker is not offered the assignee", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(await organisation.addMember("field"));

  await openNewReport(page);

  await expect(page.getByRole("button", { name: "Project: No project" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Assignee:" })).toBeHidden();
});

test("an invalid form scrolls to its first error", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(await organisation.addMember("inspector"), {
    viewport: { width: 320, height: 568 },
  });
  const editor = await openNewReport(page);
  await page.getByRole("textbox", { name: "Description" }).fill("Five centimetres deep");

  await editor.save.click();

  await expect(page.getByText("Enter a title of at least 3 characters.")).toBeInViewport();
  await expect(page.getByText("Choose a category.")).toBeVisible();
});

test("two taps on Save create one report", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const { page } = await openPhone(inspector);
  const editor = await fillNewReport(page, TITLE);
  await expect(editor.pin).toBeVisible();

  await editor.save.evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole("button", { name: TITLE })).toContainText("#1");
  expect(await listReports(inspector)).toHaveLength(1);
});
