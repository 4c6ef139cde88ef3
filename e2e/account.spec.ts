import type { Page } from "@playwright/test";

import { expect, test } from "@/e2e/support/fixtures";
import type { TestMember } from "@/e2e/support/members";
import { openMoreEntry } from "@/e2e/support/more-menu";
import type { Phone } from "@/e2e/support/phone";
import { createReport, getData, listReports } from "@/e2e/support/records";
import { signInWithCode, signOut } from "@/e2e/support/sign-in";

const UNSENT_TITLE = "Sunken gully at bus stop";

function fetchMe(member: TestMember) {
  return getData(member.api.GET("/me"));
}

async function saveReportOffline({ page, goOffline }: Phone): Promise<void> {
  await expect(page.getByText("No reports yet")).toBeVisible();
  await goOffline();
  await page.getByRole("button", { name: "New report" }).first().click();
  await page.getByRole("textbox", { name: "Title", exact: true }).fill(UNSENT_TITLE);
  await page.getByRole("radio", { name: "Sewerage" }).click();
  await page.getByRole("button", { name: "Save report" }).click();
  await expect(page.getByText("Waiting to sync")).toBeVisible();
}

async function switchUser(phone: Phone, email: string): Promise<void> {
  await openMoreEntry(phone.page, "Account");
  await signOut(phone.page);
  await expect(phone.page.getByLabel("Work e-mail")).toBeVisible();
  await phone.goOnline();
  await signInWithCode(phone.page, email);
}

async function requestDeletion(page: Page): Promise<void> {
  await openMoreEntry(page, "Account");
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
}

test("sign-out states how many changes are unsent", async ({ organisation, openPhone }) => {
  const phone = await openPhone(await organisation.addMember("inspector"));
  await saveReportOffline(phone);
  await openMoreEntry(phone.page, "Account");

  await phone.page.getByRole("button", { name: "Sign out" }).click();

  await expect(phone.page.getByRole("dialog")).toContainText("1 change has not been sent");
});

test("unsent work is sent at the next sign-in", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const phone = await openPhone(inspector);
  await saveReportOffline(phone);

  await switchUser(phone, inspector.email);

  await expect
    .poll(() => listReports(inspector))
    .toMatchObject([{ title: UNSENT_TITLE, createdBy: inspector.id }]);
});

test("another user of the phone neither sees nor sends unsent work", async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(await organisation.addMember("inspector"));
  await saveReportOffline(phone);
  const planner = await organisation.addMember("planner");
  await createReport(planner, { title: "Loose pavers" });

  await switchUser(phone, planner.email);

  await expect(phone.page.getByText("Loose pavers")).toBeVisible();
  await expect(phone.page.getByText(UNSENT_TITLE)).toBeHidden();
  expect(await listReports(planner)).toHaveLength(1);
});

test("a deleted account becomes Former member on a colleague's phone", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  await createReport(inspector);
  const { page: adminPage } = await openPhone(organisation.admin);
  await expect(adminPage.getByText(inspector.displayName)).toBeVisible();
  const { page } = await openPhone(inspector);

  await requestDeletion(page);

  await expect(page.getByText("Your account was deleted")).toBeVisible();
  await expect(adminPage.getByText("Former member")).toBeVisible();
  await expect(adminPage.getByText(inspector.displayName)).toBeHidden();
});

test("the last admin is told to appoint another first", async ({ organisation, openPhone }) => {
  await organisation.addMember("field");
  const { page } = await openPhone(organisation.admin);

  await requestDeletion(page);

  await expect(page.getByRole("alert")).toContainText("Make someone else admin first");
});

test("a sole member deletes the organisation by typing its name", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);
  await requestDeletion(page);

  await page.getByLabel("Type the organisation's name").fill("Test Roads");
  await page.getByRole("button", { name: "Delete everything" }).click();

  await expect(page.getByLabel("Work e-mail")).toBeVisible();
  await expect(fetchMe(organisation.admin)).rejects.toThrow("401");
});

test("Dutch applies to the app and to the server's messages", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Account");

  await page.getByRole("button", { name: /^Language/ }).click();
  await page.getByRole("radio", { name: "Nederlands" }).click();

  await expect(page.getByRole("button", { name: "Uitloggen" })).toBeVisible();
  await expect.poll(() => fetchMe(organisation.admin)).toMatchObject({ language: "nl" });
});

test("a new name is stored", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Account");

  await page.getByRole("button", { name: /^Name/ }).click();
  await page.getByRole("textbox", { name: "Your name" }).fill("Marieke Jansen");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: "Name Marieke Jansen" })).toBeVisible();
});

test("a notification switch is stored", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Account");

  await page.getByRole("switch", { name: "Comments" }).click();

  await expect
    .poll(() => fetchMe(organisation.admin))
    .toMatchObject({ user: { notifyOnComment: false } });
});

test("a switch that cannot be stored moves back", async ({ organisation, openPhone }) => {
  const { page, goOffline } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Account");
  await goOffline();

  await page.getByRole("switch", { name: "Comments" }).click();

  await expect(page.getByText("This needs a connection")).toBeVisible();
  await expect(page.getByRole("switch", { name: "Comments" })).toBeChecked();
});

test("closing a changed name asks before discarding it", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Account");
  await page.getByRole("button", { name: /^Name / }).click();
  await page.getByRole("textbox", { name: "Your name" }).fill("Marieke Smit");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();

  await expect(page.getByRole("textbox", { name: "Your name" })).toHaveValue("Marieke Smit");
});
