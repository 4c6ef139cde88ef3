import { dragBy, fillNewReport, placePin, saveReport } from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import { listReports, TEST_COORDINATES } from "@/e2e/support/records";

const POSITION = { latitude: TEST_COORDINATES.lat, longitude: TEST_COORDINATES.lng };
const WEAK_FIX = { geolocation: { ...POSITION, accuracy: 120 } };

test("with location denied, saving is blocked until a point is picked", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const { page } = await openPhone(inspector, { permissions: [] });
  const editor = await fillNewReport(page, "Sunken gully");
  await expect(page.getByText("Berm may not use your location.")).toBeVisible();

  await editor.save.click();
  await expect(page.getByText("Pick the location on the map.")).toBeVisible();
  await page.getByRole("button", { name: "Pick on map" }).click();
  await placePin(page);
  await saveReport(editor);

  await expect.poll(() => listReports(inspector)).toMatchObject([{ accuracyM: null }]);
});

test("a fix worse than 50 m warns and still saves", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const { page } = await openPhone(inspector, WEAK_FIX);

  const editor = await fillNewReport(page, "Sunken gully");
  await expect(page.getByText("Weak GPS signal.")).toBeVisible();
  await saveReport(editor);

  await expect.poll(() => listReports(inspector)).toMatchObject([{ accuracyM: 120 }]);
});

test("the next report is placed at the next stop", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const { page, context } = await openPhone(inspector);
  await saveReport(await fillNewReport(page, "Sunken gully"));
  await context.setGeolocation({ ...POSITION, latitude: 52.083, accuracy: 8 });

  const editor = await fillNewReport(page, "Loose kerb");
  await expect(editor.pin).toContainText("±8 m");
  await saveReport(editor);

  await expect
    .poll(() => listReports(inspector))
    .toMatchObject([{ title: "Loose kerb", lat: 52.083 }, TEST_COORDINATES]);
});

test("a better fix replaces a weak one", async ({ organisation, openPhone }) => {
  const { page, context } = await openPhone(await organisation.addMember("inspector"), WEAK_FIX);
  const editor = await fillNewReport(page, "Sunken gully");
  await expect(editor.pin).toContainText("±120 m");

  await context.setGeolocation({ ...POSITION, accuracy: 5 });

  await expect(editor.pin).toContainText("±5 m");
  await expect(page.getByText("Weak GPS signal.")).toBeHidden();
});

test("a later fix does not move a dragged pin", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const { page, context } = await openPhone(inspector, WEAK_FIX);
  const editor = await fillNewReport(page, "Sunken gully");
  await editor.pin.click();
  await dragBy(page, page.getByRole("dialog").getByLabel("Pin", { exact: true }), 0, -120);
  await page.getByRole("button", { name: "Use this location" }).click();

  await context.setGeolocation({ ...POSITION, accuracy: 5 });
  await saveReport(editor);

  await expect.poll(() => listReports(inspector)).toMatchObject([{ accuracyM: null }]);
  expect((await listReports(inspector))[0]?.lat).toBeGreaterThan(TEST_COORDINATES.lat);
});
