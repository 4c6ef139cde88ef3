import type { Page } from "@playwright/test";

import { expect, test, waitForMail } from "@/e2e/support/fixtures";
import { createEmailAddress, getSignInCode } from "@/e2e/support/inbox";
import { disableMember } from "@/e2e/support/members";
import { requestCode, signInWithCode } from "@/e2e/support/sign-in";

async function submitOrganisation(page: Page): Promise<void> {
  await page.getByLabel("Organisation name").fill("Test Roads");
  await page.getByLabel("Your name").fill("Sanne de Vries");
  await page.getByRole("button", { name: "Create organisation" }).click();
}

test("a new address creates an organisation and lands on its empty dashboard as admin", async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  const email = createEmailAddress();
  await signInWithCode(page, email);
  await page.getByRole("button", { name: /^Country/ }).click();
  await page.getByRole("dialog").getByPlaceholder("Search").fill("nether");
  await page.getByRole("radio", { name: "Netherlands", exact: true }).click();

  await submitOrganisation(page);

  await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
  await expect(page.getByText("Test Roads")).toBeVisible();
  await expect(page.getByText("No reports yet")).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText(`Admin · ${email}`)).toBeVisible();
});

test("a retry after a lost response opens the organisation that was created", async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await signInWithCode(page, createEmailAddress());
  await page.route("**/organisations", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await submitOrganisation(page);
  await expect(page.getByRole("alert")).toContainText("needs a connection");

  await page.getByRole("button", { name: "Create organisation" }).click();

  await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
});

test("a malformed address is refused under its field", async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.getByLabel("Work e-mail").fill("sanne@example");

  await page.getByRole("button", { name: "Send code" }).click();

  await expect(page.getByRole("alert")).toContainText("Enter an e-mail address");
});

test("a wrong code is cleared and shows the tries that are left", async ({ openPhone }) => {
  const { page } = await openPhone();
  const code = await requestCode(page, createEmailAddress());

  await page.getByLabel("Sign-in code").fill(code === "000000" ? "111111" : "000000");

  await expect(page.getByRole("alert")).toContainText("not right. You have 4 tries left.");
  await expect(page.getByLabel("Sign-in code")).toHaveValue("");
});

test("a resent code signs in", async ({ organisation, openPhone }) => {
  const { page } = await openPhone();
  await page.clock.install();
  await requestCode(page, organisation.admin.email);
  await page.clock.fastForward(30_000);

  await page.getByRole("button", { name: "Send a new code", exact: true }).click();
  const code = getSignInCode(await waitForMail(organisation.admin.email, 1));
  await page.getByLabel("Sign-in code").fill(code);

  await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
});

test("an invited address that signs in by code can join", async ({ organisation, openPhone }) => {
  const email = createEmailAddress();
  await organisation.admin.api.POST("/invitations", { body: { email, role: "inspector" } });
  await waitForMail(email);
  const { page } = await openPhone();
  await signInWithCode(page, email);

  await page.getByRole("button", { name: "Join Test Roads" }).click();
  await page.getByLabel("Your name").fill("Sanne de Vries");
  await page.getByRole("dialog").getByRole("button", { name: "Join" }).click();

  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText(`Inspector · ${email}`)).toBeVisible();
});

test("a refused token returns to sign-in with a message", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  const { page } = await openPhone(worker);
  await expect(page.getByRole("tab", { name: "More" })).toBeVisible();

  await disableMember(organisation, worker);

  await expect(page.getByRole("alert")).toContainText("You were signed out");
  await expect(page.getByLabel("Work e-mail")).toHaveValue(worker.email);
});

test("a disabled member is told who disabled them", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  await disableMember(organisation, worker);
  const { page } = await openPhone();

  await signInWithCode(page, worker.email);

  await expect(page.getByText("Test Roads has disabled your account")).toBeVisible();
});
