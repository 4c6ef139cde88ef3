import { expect, test } from "@/e2e/support/fixtures";
import { addPhoto, advanceReport, createReport, listReports } from "@/e2e/support/records";
import {
  getButton,
  getStatusBadge,
  openReportDetail,
  sendComment,
} from "@/e2e/support/report-detail";

test("a field worker sees no status actions on an unassigned report", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const report = await advanceReport(admin, await createReport(admin), "planned");
  const worker = await organisation.addMember("field");

  const { page } = await openReportDetail(await openPhone(worker), report);

  const buttons = page.getByTestId("report-actions").getByRole("button");
  await expect(buttons).toHaveCount(2);
  await expect(buttons.first()).toHaveAccessibleName("Add photo");
  await expect(buttons.last()).toHaveAccessibleName("Write a comment");
});

test("a viewer can change nothing on a report", async ({ organisation, openPhone }) => {
  const report = await createReport(organisation.admin);
  const viewer = await organisation.addMember("viewer");

  const { page } = await openReportDetail(await openPhone(viewer), report);

  await expect(page.getByTestId("report-actions")).toBeHidden();
  await expect(
    page.getByRole("button", { name: /^(Edit report|Reject|Assignee|Due date)/ }),
  ).toHaveCount(0);
});

test("a report goes from new to closed on three phones that each see the others' changes", async ({
  organisation,
  openPhone,
}) => {
  test.slow();
  const report = await createReport(organisation.admin);
  const openAs = async (role: "inspector" | "planner" | "field") =>
    (await openReportDetail(await openPhone(await organisation.addMember(role)), report)).page;
  const inspector = await openAs("inspector");
  const planner = await openAs("planner");
  const worker = await openAs("field");
  async function expectStatusEverywhere(label: string): Promise<void> {
    for (const page of [inspector, planner, worker])
      await expect(getStatusBadge(page)).toHaveText(label);
  }

  await getButton(inspector, "Mark inspected").click();
  await expectStatusEverywhere("Inspected");

  await getButton(planner, "Plan work").click();
  await planner.getByRole("dialog").getByRole("button", { name: "Assignee" }).click();
  await planner.getByRole("radio", { name: "Joris Bakker" }).click();
  await getButton(planner, "Mark planned").click();
  await expectStatusEverywhere("Planned");

  await getButton(worker, "Start work").click();
  await expectStatusEverywhere("In progress");

  await getButton(worker, "Complete work").click();
  await getButton(worker, "Mark completed").click();
  await expectStatusEverywhere("Completed");

  await getButton(inspector, "Close report").click();
  await expectStatusEverywhere("Closed");
  await expect(worker.getByText("Closed by Amira Haddad", { exact: true })).toBeVisible();
});

test("a transition, a comment and a photo made offline arrive after a restart and a reconnect", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const worker = await organisation.addMember("field");
  const report = await advanceReport(
    admin,
    await createReport(admin, { assigneeId: worker.id }),
    "planned",
  );
  const phone = await openReportDetail(await openPhone(worker), report);
  const { page } = phone;
  await phone.goOffline();

  await getButton(page, "Start work").click();
  await sendComment(page, "Cones placed");
  await getButton(page, "Add photo").click();
  await phone.pickPhotos(getButton(page, "Take photo"));
  await expect(getButton(page, "Photo 1 of 1, Waiting to sync")).toBeVisible();
  await openReportDetail(phone, report);
  await expect(page.getByTestId("comment")).toContainText("Waiting to sync");
  await phone.goOnline();

  await expect
    .poll(() => listReports(admin))
    .toMatchObject([
      {
        status: "in_progress",
        comments: [{ body: "Cones placed" }],
        photos: [{ stage: "before" }],
      },
    ]);
  await expect(page.getByText("Waiting to sync")).toHaveCount(0);
});

test("a status conflict reloads the report and keeps the note", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const report = await createReport(admin);
  const phone = await openReportDetail(
    await openPhone(await organisation.addMember("inspector")),
    report,
  );
  const { page } = phone;
  await phone.goOffline();
  await getButton(page, "Reject").click();
  await page.getByRole("textbox", { name: "Note" }).fill("This is the province's road");
  await getButton(page, "Reject report").click();
  await expect(getStatusBadge(page)).toHaveText("Rejected");
  await advanceReport(admin, report, "inspected");

  await phone.goOnline();

  await expect(
    page.getByText("Someone else changed the status first", { exact: true }),
  ).toBeVisible();
  await expect(getStatusBadge(page)).toHaveText("Inspected");
  await getButton(page, "Post as comment").click();
  await expect
    .poll(() => listReports(admin))
    .toMatchObject([{ comments: [{ body: "This is the province's road" }] }]);
});

test("sending work back without a note is refused under the field", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const report = await advanceReport(admin, await createReport(admin), "completed");
  const { page } = await openReportDetail(await openPhone(admin), report);

  await getButton(page, "Back to in progress").click();
  await getButton(page, "Send back").click();

  await expect(page.getByText("Say what still has to be done.")).toBeVisible();
  await expect(getStatusBadge(page)).toHaveText("Completed");
});

test("an inspector sees before beside after, and closes in one tap", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const worker = await organisation.addMember("field");
  const created = await addPhoto(admin, await createReport(admin, { assigneeId: worker.id }));
  const report = await advanceReport(admin, created, "in_progress");
  const phone = await openReportDetail(await openPhone(worker), report);
  await getButton(phone.page, "Complete work").click();
  await phone.pickPhotos(getButton(phone.page, "Take photo"));
  await phone.page.getByRole("textbox", { name: "Note" }).fill("Filled with cold asphalt");
  await getButton(phone.page, "Mark completed").click();

  const { page } = await openReportDetail(
    await openPhone(await organisation.addMember("inspector")),
    report,
  );

  await expect(getButton(page, "Before photo")).toBeInViewport();
  await expect(getButton(page, "After photo")).toBeInViewport();
  await expect(page.getByText("Filled with cold asphalt").first()).toBeInViewport();
  await getButton(page, "Close report").click();
  await expect.poll(() => listReports(admin)).toMatchObject([{ status: "closed" }]);
});
