import { test as base, type BrowserContextOptions, expect } from "@playwright/test";

import { API_URL } from "@/e2e/support/environment";
import { listMail, listPushes, type Mail, type Push } from "@/e2e/support/inbox";
import { createOrganisation, type TestOrganisation } from "@/e2e/support/members";
import { buildContextOptions, launchPhone, type Phone } from "@/e2e/support/phone";

type Fixtures = {
  /** A new organisation for this test alone. */
  organisation: TestOrganisation;
  /**
   * Installs and launches the app, signed in as `account` when given. The phone stands at
   * `TEST_COORDINATES`; `{ permissions: [] }` denies its location.
   */
  openPhone: (
    account?: { email: string } | null,
    options?: BrowserContextOptions,
  ) => Promise<Phone>;
};

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  organisation: async ({}, provide) => provide(await createOrganisation(API_URL)),

  openPhone: async ({ browser }, provide) => {
    const uncaughtErrors: Error[] = [];
    await provide(async (account, options) => {
      const defaults = await buildContextOptions(account?.email ?? null);
      const context = await browser.newContext({ ...defaults, ...options });
      context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
      return launchPhone(context);
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },
});

async function waitForItem<Item>(listItems: () => Promise<Item[]>, index: number): Promise<Item> {
  await expect.poll(async () => (await listItems()).length).toBeGreaterThan(index);
  return (await listItems())[index] as Item;
}

/** Waits for the recipient's mail with that zero-based `index`. */
export function waitForMail(to: string, index = 0): Promise<Mail> {
  return waitForItem(() => listMail(API_URL, to), index);
}

/** Waits until the server knows the phone's push token, and returns it. */
export function waitForPushToken(phone: Phone): Promise<string> {
  return waitForItem(() => phone.page.evaluate(() => bermPreview.registeredPushTokens), 0);
}

export function waitForPush(token: string, index = 0): Promise<Push> {
  return waitForItem(() => listPushes(API_URL, token), index);
}

export { expect };
