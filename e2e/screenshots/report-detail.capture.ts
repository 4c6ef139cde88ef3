import { type App, refuseRequest, test } from "@/e2e/screenshots/fixtures";
import { API_URL } from "@/e2e/support/environment";
import { addComment, addPhoto, advanceReport, createReport } from "@/e2e/support/records";

async function openReport({ page }: App, reportId: string): Promise<void> {
  await page.evaluate((id) => bermPreview.openPush({ reportId: id }), reportId);
}

test("a report through its lifecycle", async ({ openApp, organisation }) => {
  const { admin } = organisation;
  const worker = await organisation.addMember("field");
  const description = "About 40 cm wide, just past the bridge. Cones placed.";
  let report = await createReport(admin, { description, priority: "urgent" });
  report = await advanceReport(admin, await addPhoto(admin, report), "inspected");
  await addPhoto(worker, report);
  await addComment(worker, report, "Do we need a lane closure?");
  await addComment(admin, report, "No, cones are enough.");
  const app = await openApp(admin);
  await openReport(app, report.id);
  await app.waitForText("detail.action.plan");
  await app.capture("detail", 4);

  await app.tapNamed(app.t("detail.photos.position", { number: 1, total: 2 }));
  await app.capture("detail-gallery");
  await app.tap("editor.photos.remove");
  await app.capture("detail-photo-removal-sheet");
  await app.closeSheet();
  await app.closeSheet();
  for (const [name, key] of [
    ["photo", "detail.photos.add"],
    ["assignee", "common.field.assigneeId"],
    ["planning", "detail.action.plan"],
  ] as const) {
    await app.tap(key);
    await app.capture(`detail-${name}-sheet`);
    await app.closeSheet();
  }

  await advanceReport(admin, report, "in_progress");
  await app.tap("detail.action.complete");
  await app.capture("detail-completion-sheet");
  await app.tap("detail.sheet.complete.confirm");
  await app.waitForText("detail.done.complete");
  await app.capture("detail-completed");
  await app.tap("detail.action.return");
  await app.tap("detail.sheet.return.confirm");
  await app.capture("detail-return-sheet");
});

test("unsent changes and the sync sheet", async ({ openApp, organisation }) => {
  const report = await createReport(organisation.admin);
  const app = await openApp(organisation.admin);
  await app.tap("sync.status");
  await app.capture("sync-sheet-empty");
  await app.closeSheet();

  await app.page.route(`${API_URL}/reports/*/comments`, (route) =>
    refuseRequest(route, 403, "forbidden"),
  );
  await openReport(app, report.id);
  await app.tap("detail.action.reject");
  await app.capture("detail-rejection-sheet");
  await app.closeSheet();
  await app.tap("detail.comments.write");
  await app.getControl("detail.comments.label", "textbox").fill("Cones placed");
  await app.capture("detail-composer");
  await app.tap("detail.comments.send");
  await app.waitForText("common.syncFailed");
  await app.capture("detail-comment-refused");

  let uploadCount = 0;
  await app.page.route(`${API_URL}/reports/*/photos`, (route) =>
    uploadCount++ === 0 ? route.continue() : route.abort(),
  );
  await app.tap("detail.photos.add");
  await app.pickPhotos(app.getControl("editor.photos.choose"), 2);
  await app.page.getByRole("dialog").waitFor({ state: "hidden" });
  await app.tap("common.back");
  await app.tap("sync.status");
  await app.capture("sync-sheet", 2);
  await app.tap("common.discard");
  await app.capture("sync-discard-sheet");
});

test("an unknown report", async ({ openApp, organisation }) => {
  const app = await openApp(organisation.admin);
  await openReport(app, crypto.randomUUID());
  await app.waitForText("detail.notFound.title");
  await app.capture("detail-not-found");
});

test("a status conflict, and reopening", async ({ openApp, organisation: { admin } }) => {
  const report = await createReport(admin);
  const app = await openApp(admin);
  await openReport(app, report.id);
  await app.tap("detail.action.reject");
  await app.goOffline();
  await app.page.getByRole("dialog").getByRole("textbox").fill("Not our road");
  await app.tap("detail.sheet.reject.confirm");
  await advanceReport(admin, report, "closed");
  await app.goOnline();
  await app.waitForText("detail.conflict.postNote");
  await app.capture("detail-conflict");
  await app.tap("detail.action.reopen");
  await app.capture("detail-reopening-sheet");
});
