import type { Page } from "@playwright/test";

import { API_URL, PREVIEW_URL } from "@/e2e/support/environment";
import { expect, test, waitForMail } from "@/e2e/support/fixtures";
import { createEmailAddress, getLink } from "@/e2e/support/inbox";
import type { TestMember } from "@/e2e/support/members";
import { openMoreEntry } from "@/e2e/support/more-menu";

async function inviteInspector(admin: TestMember): Promise<string> {
  const email = createEmailAddress();
  await admin.api.POST("/invitations", { body: { email, role: "inspector" } });
  return email;
}

/** Opens the e-mailed link in the phone's browser, and returns the page's link to the app. */
async function getAppLink(page: Page, email: string, mailIndex = 0): Promise<string> {
  const browserPage = await page.context().newPage();
  await browserPage.goto(getLink(await waitForMail(email, mailIndex)));
  const link = await browserPage.getByRole("link", { name: "Open in Berm" }).getAttribute("href");
  await browserPage.close();
  return String(link);
}

async function launchByLink(page: Page, link: string): Promise<void> {
  await page.goto(`${PREVIEW_URL}/?link=${encodeURIComponent(link)}`);
}

async function acceptInvitation(page: Page): Promise<void> {
  await page.getByLabel("Your name").fill("Noor Bakker");
  await page.getByRole("button", { name: "Accept invitation" }).click();
}

test("an invited inspector is listed, and the link signs them in with that role", async ({
  organisation,
  openPhone,
}) => {
  const email = createEmailAddress();
  const { page: adminPage } = await openPhone(organisation.admin);
  const { page } = await openPhone();

  await openMoreEntry(adminPage, "Team");
  await adminPage.getByRole("button", { name: "Invite someone" }).click();
  await adminPage.getByLabel("E-mail address").fill(email);
  await adminPage.getByRole("radio", { name: "Inspector" }).click();
  await adminPage.getByRole("button", { name: "Send invitation" }).click();
  await expect(adminPage.getByRole("button", { name: email })).toContainText("Invited");
  await launchByLink(page, await getAppLink(page, email));
  await acceptInvitation(page);

  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText(`Inspector · ${email}`)).toBeVisible();
  await expect(adminPage.getByRole("button", { name: "Noor Bakker" })).toContainText("Active");
});

test("accepting a link replaces another person's sign-in", async ({ organisation, openPhone }) => {
  const email = await inviteInspector(organisation.admin);
  const { page } = await openPhone(organisation.admin);
  const link = await getAppLink(page, email);

  await page.evaluate((url) => bermPreview.openLink(url), link);
  await expect(page.getByText(`You are signed in as ${organisation.admin.email}`)).toBeVisible();
  await acceptInvitation(page);

  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText(`Inspector · ${email}`)).toBeVisible();
});

test("a used link says so", async ({ organisation, openPhone }) => {
  const { page } = await openPhone();
  const link = await getAppLink(page, await inviteInspector(organisation.admin));
  await launchByLink(page, link);
  await acceptInvitation(page);
  await expect(page.getByRole("tab", { name: "More" })).toBeVisible();

  await launchByLink(page, link);

  await expect(page.getByText("This invitation was already used")).toBeVisible();
});

test("an expired link says so", async ({ organisation, openPhone }) => {
  const { page } = await openPhone();
  const link = await getAppLink(page, await inviteInspector(organisation.admin));
  await organisation.expireInvitations();

  await launchByLink(page, link);

  await expect(page.getByText("This invitation has expired")).toBeVisible();
});

test("a link opened offline loads on reconnect", async ({ organisation, openPhone }) => {
  const phone = await openPhone();
  const link = await getAppLink(phone.page, await inviteInspector(organisation.admin));
  await phone.goOffline();
  await launchByLink(phone.page, link);
  await expect(phone.page.getByText("You are offline")).toBeVisible();

  await phone.goOnline();

  await expect(phone.page.getByText("Join Test Roads")).toBeVisible();
});

test("a member who has joined shows no cached invitation", async ({ organisation, openPhone }) => {
  const email = await inviteInspector(organisation.admin);
  const { page: adminPage, context } = await openPhone(organisation.admin);
  await openMoreEntry(adminPage, "Team");
  await adminPage.getByRole("button", { name: email }).click();
  const resendButton = adminPage.getByRole("button", { name: "Resend invitation" });
  await expect(resendButton).toBeVisible();
  await context.route(`${API_URL}/invitations`, (route) => route.abort());
  const { page } = await openPhone();

  await launchByLink(page, await getAppLink(page, email));
  await acceptInvitation(page);

  await expect(resendButton).toBeHidden();
});

test("resending replaces the link", async ({ organisation, openPhone }) => {
  const email = await inviteInspector(organisation.admin);
  const { page } = await openPhone(organisation.admin);
  const firstLink = await getAppLink(page, email);

  await openMoreEntry(page, "Team");
  await page.getByRole("button", { name: email }).click();
  await page.getByRole("button", { name: "Resend invitation" }).click();

  expect(await getAppLink(page, email, 1)).not.toBe(firstLink);
  await launchByLink(page, firstLink);
  await expect(page.getByText("This link no longer works")).toBeVisible();
});

test("a withdrawn invitation leaves the team list", async ({ organisation, openPhone }) => {
  const email = await inviteInspector(organisation.admin);
  const { page } = await openPhone(organisation.admin);

  await openMoreEntry(page, "Team");
  await page.getByRole("button", { name: email }).click();
  await page.getByRole("button", { name: "Withdraw invitation" }).click();
  await page.getByRole("button", { name: "Withdraw", exact: true }).click();

  await expect(page.getByRole("heading", { name: "It's just you so far" })).toBeVisible();
});

test("closing a started invitation asks before discarding it", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Team");
  await page.getByRole("button", { name: "Invite someone" }).click();
  await page.getByLabel("E-mail address").fill("noor@");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();

  await expect(page.getByLabel("E-mail address")).toHaveValue("noor@");
});

test("inviting an active member shows an error at the field", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);

  await openMoreEntry(page, "Team");
  await page.getByRole("button", { name: "Invite someone" }).click();
  await page.getByLabel("E-mail address").fill(organisation.admin.email);
  await page.getByRole("button", { name: "Send invitation" }).click();

  await expect(page.getByRole("alert")).toContainText("already a member");
});
