import { PREVIEW_URL } from "@/e2e/support/environment";
import { expect, test, waitForPush, waitForPushToken } from "@/e2e/support/fixtures";
import type { TestMember } from "@/e2e/support/members";
import { addComment, createReport, getData } from "@/e2e/support/records";

async function fetchUnreadCount(member: TestMember): Promise<number> {
  return (await getData(member.api.GET("/inbox/unread-count"))).unreadCount;
}

test("a comment is pushed to the assignee, and opening it leads to the report", async ({
  organisation,
  openPhone,
}) => {
  const planner = await organisation.addMember("planner");
  // Assigned by the assignee, so that the comment's push is the only one.
  const report = await createReport(planner, { assigneeId: planner.id });
  const phone = await openPhone(planner);
  const token = await waitForPushToken(phone);

  await addComment(organisation.admin, report, "Bring the pump");
  const push = await waitForPush(token);
  await phone.page.evaluate((target) => bermPreview.openPush(target), push);

  expect(push.body).toBe("Marieke van Dijk: Bring the pump");
  await expect(phone.page.getByText("Bring the pump", { exact: true })).toBeVisible();
});

test("a push opens its report from a cold start", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  const { page } = await openPhone(worker);
  await page.goto("about:blank");
  const report = await createReport(organisation.admin, { assigneeId: worker.id });
  await addComment(organisation.admin, report, "Bring the pump");

  await page.goto(`${PREVIEW_URL}/?push=${report.id}`);

  await expect(page.getByText("Bring the pump", { exact: true })).toBeVisible();
});

test("a batch of assignments sends one push, which opens the inbox", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.addMember("field");
  const phone = await openPhone(worker);
  const token = await waitForPushToken(phone);

  for (let index = 0; index < 60; index++) {
    await createReport(organisation.admin, { assigneeId: worker.id });
  }
  const push = await waitForPush(token);
  await phone.page.evaluate((target) => bermPreview.openPush(target), push);

  expect(push.title).toBe("60 reports were assigned to you");
  await expect(phone.page.getByRole("heading", { name: "Inbox" })).toBeVisible();
});

test("the bell counts a new item until its report is opened", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.addMember("field");
  const report = await createReport(worker);
  const { page } = await openPhone(worker);

  await addComment(organisation.admin, report, "Which side of the road?");
  await page.getByRole("button", { name: "Inbox, 1 unread" }).click();
  await page.getByRole("button", { name: "Unread, Marieke van Dijk commented" }).click();

  await expect(page.getByText("Which side of the road?", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: /^Marieke van Dijk commented/ })).toBeVisible();
});

test("marking all as read clears the bell", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  await createReport(worker, { priority: "urgent" });
  await createReport(worker, { priority: "urgent" });
  const { page } = await openPhone(organisation.admin);
  await page.getByRole("button", { name: "Inbox, 2 unread" }).click();

  await page.getByRole("button", { name: "Mark all as read" }).click();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Inbox", exact: true })).toBeVisible();
});

test("offline, the inbox keeps its items and states their age", async ({
  organisation,
  openPhone,
}) => {
  await createReport(await organisation.addMember("field"), { priority: "urgent" });
  const phone = await openPhone(organisation.admin);
  const item = phone.page.getByRole("button", { name: "made an urgent report" });
  await phone.page.getByRole("button", { name: "Inbox, 1 unread" }).click();
  await expect(item).toBeVisible();

  await phone.goOffline();

  await expect(phone.page.getByText("Offline · last updated").last()).toBeVisible();
  await expect(item).toBeVisible();
});

test("opening a report from the list marks its inbox items as read", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(organisation.admin, { title: "Sunken gully", assigneeId: inspector.id });
  const { page } = await openPhone(inspector);
  await expect(page.getByRole("button", { name: "Inbox, 1 unread" })).toBeVisible();

  await page.getByRole("button", { name: "Sunken gully" }).click();

  await expect.poll(() => fetchUnreadCount(inspector)).toBe(0);
});

test("an item read offline stays read after a restart and a reconnect", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(organisation.admin, { title: "Sunken gully", assigneeId: inspector.id });
  const { page, goOffline, goOnline, restart } = await openPhone(inspector);
  const item = page.getByRole("button", { name: "Unread, Marieke van Dijk assigned you" });
  await expect(page.getByRole("button", { name: "Sunken gully" })).toBeVisible();
  await page.getByRole("button", { name: "Inbox, 1 unread" }).click();
  await expect(item).toBeVisible();
  await goOffline();

  await item.click();
  // The query cache is written up to a second later.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("mark-read"));
  await restart();

  await expect(page.getByRole("button", { name: "Inbox", exact: true })).toBeVisible();
  await goOnline();
  await expect.poll(() => fetchUnreadCount(inspector)).toBe(0);
});

test("a viewer has no inbox", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(await organisation.addMember("viewer"));

  await expect(page.getByRole("button", { name: "Sync status" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Inbox" })).toBeHidden();
});
