import {
  fillNewReport,
  getEditorPhoto,
  openNewReport,
  placePin,
  saveReport,
} from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import { listReports } from "@/e2e/support/records";

const TITLE = "Sunken gully at bus stop";

test("text, pin and photos return after the app is killed", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const { page, pickPhotos, restart } = await openPhone(inspector);
  const editor = await fillNewReport(page, TITLE);
  await editor.pin.click();
  await placePin(page);
  await pickPhotos(editor.camera);
  await expect(getEditorPhoto(page, 1)).toBeVisible();
  await expect(page.getByText("Draft kept")).toBeVisible();

  await restart();

  await expect(editor.title).toHaveValue(TITLE);
  await saveReport(editor);
  await expect
    .poll(() => listReports(inspector))
    .toMatchObject([{ category: "sewerage", accuracyM: null, photos: [{}] }]);
});

test("the editor returns after the app is killed with the camera open", async ({
  organisation,
  openPhone,
}) => {
  const { page, restart } = await openPhone(await organisation.addMember("inspector"));
  const editor = await fillNewReport(page, TITLE);
  await Promise.all([page.waitForEvent("filechooser"), editor.camera.click()]);
  await expect(page.getByText("Draft kept")).toBeVisible();

  await restart();

  await expect(editor.title).toHaveValue(TITLE);
  await expect(editor.save).toBeEnabled();
});

test("a saved report leaves no draft", async ({ organisation, openPhone }) => {
  const { page, restart } = await openPhone(await organisation.addMember("inspector"));
  await saveReport(await fillNewReport(page, TITLE));

  await restart();

  await expect((await openNewReport(page)).title).toHaveValue("");
});

test("an untouched editor closes without a question", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(await organisation.addMember("inspector"));
  const editor = await openNewReport(page);
  await expect(editor.pin).toBeVisible();

  await page.getByRole("button", { name: "Close" }).click();

  await expect(editor.save).toBeHidden();
});

test("Keep editing returns to the typed text", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(await organisation.addMember("inspector"));
  const editor = await fillNewReport(page, TITLE);

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();

  await expect(editor.title).toHaveValue(TITLE);
});

test("Discard deletes the draft", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(await organisation.addMember("inspector"));
  const editor = await fillNewReport(page, TITLE);

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Discard" }).click();

  await expect(editor.save).toBeHidden();
  await expect((await openNewReport(page)).title).toHaveValue("");
});

test("a full disk shows an error and keeps the content for another try", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const { page, setSetting } = await openPhone(inspector);
  const editor = await fillNewReport(page, TITLE);
  await expect(editor.pin).toBeVisible();
  await setSetting("preview.isDiskFull", true);

  await editor.save.click();
  await expect(page.getByText("This could not be saved on your phone.")).toBeVisible();
  await setSetting("preview.isDiskFull", false);
  await saveReport(editor);

  await expect.poll(() => listReports(inspector)).toMatchObject([{ title: TITLE }]);
});
