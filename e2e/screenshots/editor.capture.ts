import { refuseRequest, test } from "@/e2e/screenshots/fixtures";
import { API_URL } from "@/e2e/support/environment";
import { createReport, TEST_COORDINATES } from "@/e2e/support/records";

test("a new report, from the first photo to the sync sheet", async ({ openApp, organisation }) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(inspector, { category: "sewerage", lat: TEST_COORDINATES.lat + 0.0001 });
  const app = await openApp(inspector);
  await app.tap("common.tab.reports", "tab");
  await app.tap("reports.newReport");
  await app.tap("editor.saveNew");
  await app.capture("editor-invalid");

  await app.pickPhotos(app.getControl("editor.photos.choose"), 2);
  await app.getControl("common.field.title", "textbox").fill("Sunken gully at bus stop");
  await app.tap("common.category.sewerage", "radio");
  await app.capture("editor", 3);
  await app.tapNamed(app.t("editor.duplicates.title"));
  await app.capture("editor-duplicates-sheet");
  await app.closeSheet();
  await app.tapNamed(/±/);
  await app.capture("editor-location-picker");
  await app.closeSheet();
  await app.tapNamed(new RegExp(`^${app.t("editor.photos.photo", { number: 1 })}$`));
  await app.capture("editor-photo-sheet");
  await app.tap("editor.photos.crop");
  await app.capture("editor-crop");
  await app.closeSheet();
  await app.closeSheet();
  await app.closeSheet();
  await app.capture("editor-discard-sheet");
  await app.tap("editor.discard.keepEditing");

  await app.goOffline();
  await app.tap("editor.saveNew");
  await app.waitForText("editor.savedOffline");
  await app.capture("editor-saved-offline");
});

test("denied permissions", async ({ openApp }) => {
  const app = await openApp("field", { permissions: [] });
  await app.setSetting("preview.isPhotoPermissionDenied", true);
  await app.tap("reports.newReport");
  await app.waitForText("editor.location.denied");
  await app.capture("editor-location-denied", 2);
  await app.tap("editor.photos.take");
  await app.capture("editor-camera-denied");
});

test("a report that the server refuses", async ({ openApp, organisation }) => {
  const app = await openApp(await organisation.addMember("field"));
  await app.page.route(`${API_URL}/reports`, (route) =>
    refuseRequest(route, 422, "validation_failed", { fields: { title: "Refused" } }),
  );
  await app.tapNamed(new RegExp(`${app.t("reports.newReport")}|${app.t("reports.createReport")}`));
  await app.getControl("common.field.title", "textbox").fill("Sunken gully at bus stop");
  await app.tap("common.category.sewerage", "radio");
  await app.waitForText("editor.location.adjust");
  await app.tap("editor.saveNew");
  await app.tapNamed(app.t("sync.failedChanges", { count: 1 }));
  await app.capture("sync-sheet-refused");
  await app.tap("sync.correct");
  await app.capture("editor-correction");
});
