import type { Page } from "@playwright/test";

import { API_URL } from "@/e2e/support/environment";
import { waitForMail } from "@/e2e/support/fixtures";
import { getSignInCode, listMail } from "@/e2e/support/inbox";

/** Asks for a code on the sign-in screen, and returns it from the delivered e-mail. */
export async function requestCode(page: Page, email: string): Promise<string> {
  const earlierMailCount = (await listMail(API_URL, email)).length;
  await page.getByLabel("Work e-mail").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  return getSignInCode(await waitForMail(email, earlierMailCount));
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  const code = await requestCode(page, email);
  await page.getByLabel("Sign-in code").fill(code);
}

/** Starts on the account screen. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
}
