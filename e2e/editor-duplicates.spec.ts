import { fillNewReport, getEditorPhoto, saveReport } from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import { createReport, listReports, TEST_COORDINATES } from "@/e2e/support/records";

const WARNING = "Already reported? #1 is 11 m away";

test.beforeEach(async ({ organisation }) => {
  const lat = TEST_COORDINATES.lat + 0.0001;
  await createReport(organisation.admin, {
    title: "Gully cover rattles",
    category: "sewerage",
    lat,
  });
});

test("the photos and text go to the existing report instead", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.addMember("field");
  const { page, pickPhotos } = await openPhone(worker);
  const editor = await fillNewReport(page, "The frame has sunk too", "Sewerage");
  await pickPhotos(editor.camera);
  await expect(getEditorPhoto(page, 1)).toBeVisible();

  await page.getByRole("button", { name: WARNING }).click();
  await page.getByRole("button", { name: "Add to this report" }).click();

  await expect(editor.save).toBeHidden();
  await expect
    .poll(() => listReports(worker))
    .toMatchObject([{ number: 1, photos: [{}], comments: [{ body: "The frame has sunk too" }] }]);
});

test("the warning does not block saving", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const { page } = await openPhone(inspector);
  const editor = await fillNewReport(page, "Another gully", "Sewerage");
  await expect(page.getByText(WARNING)).toBeVisible();

  await saveReport(editor);

  await expect.poll(() => listReports(inspector)).toHaveLength(2);
});

test("another category clears the warning, offline too", async ({ organisation, openPhone }) => {
  const { page, goOffline } = await openPhone(await organisation.addMember("inspector"));
  await expect(page.getByText("Gully cover rattles")).toBeVisible();
  await goOffline();
  await fillNewReport(page, "Street light out", "Sewerage");
  await expect(page.getByText(WARNING)).toBeVisible();

  await page.getByRole("radio", { name: "Lighting" }).click();

  await expect(page.getByText(WARNING)).toBeHidden();
});
