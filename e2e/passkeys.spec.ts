import type { Page } from "@playwright/test";

import { expect, test } from "@/e2e/support/fixtures";
import { openMoreEntry } from "@/e2e/support/more-menu";
import { signOut } from "@/e2e/support/sign-in";

async function installAuthenticator(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("WebAuthn.enable");
  await devTools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function addPasskey(page: Page): Promise<void> {
  await installAuthenticator(page);
  await openMoreEntry(page, "Account");
  await page.getByRole("button", { name: /^Passkeys/ }).click();
  await page.getByRole("button", { name: "Add a passkey" }).click();
  await expect(page.getByText("Not used yet")).toBeVisible();
}

async function signOutAndUsePasskey(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Back" }).click();
  await signOut(page);
  await page.getByRole("button", { name: "Use a passkey" }).click();
}

test("a passkey signs in without a code", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await addPasskey(page);

  await signOutAndUsePasskey(page);

  await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
});

test("a removed passkey no longer signs in", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await addPasskey(page);
  await page.getByRole("button", { name: /^Remove the passkey/ }).click();
  await page.getByRole("button", { name: "Remove passkey" }).click();
  await expect(page.getByText("No passkeys yet")).toBeVisible();

  await signOutAndUsePasskey(page);

  await expect(page.getByText("This passkey was removed")).toBeVisible();
});
