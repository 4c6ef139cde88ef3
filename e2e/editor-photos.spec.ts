import { dragBy, fillNewReport, getEditorPhoto, saveReport } from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import { listReports } from "@/e2e/support/records";

test("a denied camera is explained, with a way to the settings", async ({
  organisation,
  openPhone,
}) => {
  const { page, setSetting } = await openPhone(await organisation.addMember("inspector"));
  await setSetting("preview.isPhotoPermissionDenied", true);
  const editor = await fillNewReport(page, "Sunken gully");

  await editor.camera.click();
  await expect(page.getByText("Berm cannot use the camera")).toBeVisible();
  await page.getByRole("button", { name: "Open settings" }).click();

  expect(await page.evaluate(() => bermPreview.systemCalls.settingsOpenCount)).toBe(1);
});

test("with photos denied, the report saves without any", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const { page, setSetting } = await openPhone(inspector);
  await setSetting("preview.isPhotoPermissionDenied", true);
  const editor = await fillNewReport(page, "Sunken gully");

  await editor.gallery.click();
  await page.getByRole("button", { name: "Continue without photo" }).click();
  await saveReport(editor);

  await expect.poll(() => listReports(inspector)).toMatchObject([{ photos: [] }]);
});

test("a report takes at most ten photos", async ({ organisation, openPhone }) => {
  const { page, pickPhotos } = await openPhone(await organisation.addMember("inspector"));
  const editor = await fillNewReport(page, "Sunken gully");

  await pickPhotos(editor.gallery, 11);

  await expect(editor.camera).toContainText("Photo 10/10");
  await expect(editor.save).toBeEnabled();
  await expect(editor.camera).toBeDisabled();
});

test("a removed photo leaves the form", async ({ organisation, openPhone }) => {
  const { page, pickPhotos } = await openPhone(await organisation.addMember("inspector"));
  const editor = await fillNewReport(page, "Sunken gully");
  await pickPhotos(editor.gallery, 2);

  await getEditorPhoto(page, 2).click();
  await page.getByRole("button", { name: "Remove photo" }).click();

  await expect(editor.camera).toContainText("Photo 1/10");
});

test("a cropped photo is uploaded in place of the original", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const { page, pickPhotos } = await openPhone(inspector);
  const editor = await fillNewReport(page, "Sunken gully");
  await pickPhotos(editor.camera);
  await getEditorPhoto(page, 1).click();
  await page.getByRole("button", { name: "Crop", exact: true }).click();

  await dragBy(page, page.getByRole("slider", { name: "Bottom right corner" }), -150, 0);
  await page.getByRole("button", { name: "Apply crop" }).click();
  await expect(page.getByRole("button", { name: "Apply crop" })).toBeHidden();
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await saveReport(editor);

  await expect.poll(() => listReports(inspector)).toMatchObject([{ photos: [{ height: 600 }] }]);
  expect((await listReports(inspector))[0]?.photos[0]?.width).toBeLessThan(500);
});
