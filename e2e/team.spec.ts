import type { Page } from "@playwright/test";

import { expect, test } from "@/e2e/support/fixtures";
import { disableMember, type TestMember } from "@/e2e/support/members";
import { openMoreEntry } from "@/e2e/support/more-menu";
import { advanceReport, createReport, getData, listReports } from "@/e2e/support/records";

async function openProfile(page: Page, member: TestMember): Promise<void> {
  await openMoreEntry(page, "Team");
  await page.getByRole("button", { name: member.displayName }).click();
}

async function changeRole(page: Page, currentRole: RegExp, newRole: string): Promise<void> {
  await page.getByRole("button", { name: currentRole }).click();
  await page.getByRole("radio", { name: newRole }).click();
  await page.getByRole("button", { name: "Save" }).click();
}

test("a sole admin cannot demote themselves", async ({ organisation: { admin }, openPhone }) => {
  const { page } = await openPhone(admin);
  await openProfile(page, admin);

  await changeRole(page, /^Admin Everything/, "Manager");

  await expect(page.getByRole("alert")).toContainText("at least one active admin");
  expect((await getData(admin.api.GET("/me"))).user?.role).toBe("admin");
});

test("a role change reaches the member's open app", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  const { page: workerPage } = await openPhone(worker);
  const { page } = await openPhone(organisation.admin);
  await openProfile(page, worker);

  await changeRole(page, /^Field worker/, "Manager");

  await expect(workerPage.getByRole("tab", { name: "Dashboard" })).toBeVisible();
});

test("a role change offline says that it needs a connection", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.addMember("field");
  const phone = await openPhone(organisation.admin);
  await openProfile(phone.page, worker);
  await phone.goOffline();

  await changeRole(phone.page, /^Field worker/, "Manager");

  await expect(phone.page.getByRole("alert")).toContainText("needs a connection");
});

test("disabling hands over only the unfinished reports", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const worker = await organisation.addMember("field");
  const successor = await organisation.addMember("field", "Pim de Wit");
  const finished = await createReport(admin, { title: "Finished", assigneeId: worker.id });
  await advanceReport(admin, finished, "completed");
  await createReport(admin, { title: "Unfinished", assigneeId: worker.id });
  const { page } = await openPhone(admin);
  await openProfile(page, worker);

  await page.getByRole("button", { name: "Disable member" }).click();
  await page.getByRole("button", { name: "Hand over 1 unfinished report" }).click();
  await page.getByRole("radio", { name: successor.displayName }).click();
  await page.getByRole("button", { name: "Disable", exact: true }).click();

  await expect
    .poll(() => listReports(admin))
    .toMatchObject([
      { title: "Unfinished", assigneeId: successor.id },
      { title: "Finished", assigneeId: worker.id },
    ]);
});

test("a disabled member's open app is signed out", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  const { page } = await openPhone(worker);
  await expect(page.getByRole("tab", { name: "More" })).toBeVisible();

  await disableMember(organisation, worker);

  await expect(page.getByText("You were signed out")).toBeVisible();
});

test("a disabled member can be enabled", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  await disableMember(organisation, worker);
  const { page } = await openPhone(organisation.admin);
  await openProfile(page, worker);

  await page.getByRole("button", { name: "Enable member" }).click();

  await expect(page.getByRole("button", { name: "Disable member" })).toBeVisible();
});

test("a manager reads a profile without the admin's actions", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.addMember("field");
  await createReport(organisation.admin, { title: "Sunken gully", assigneeId: worker.id });
  const { page } = await openPhone(await organisation.addMember("manager"));

  await openProfile(page, worker);

  await expect(page.getByRole("button", { name: "Sunken gully" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Disable member|^Field worker/ })).toBeHidden();
});
