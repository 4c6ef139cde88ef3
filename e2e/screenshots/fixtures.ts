import type { BrowserContextOptions, Locator, Route } from "@playwright/test";
import { escapeRegExp } from "lodash";

import type { Role } from "@/domain/types";
import { captureVariants } from "@/e2e/screenshots/capture-variants";
import { API_URL } from "@/e2e/support/environment";
import { test as base, expect } from "@/e2e/support/fixtures";
import { getDemoMember } from "@/e2e/support/members";
import { buildContextOptions, launchPhone, type Phone } from "@/e2e/support/phone";
import { type Translate, type TranslationKey, TRANSLATORS } from "@/locales/translate";

type ControlRole = "button" | "tab" | "radio" | "checkbox" | "switch" | "textbox";

/** A phone that is driven by translation keys, so that one scenario serves both languages. */
export type App = Phone & {
  t: Translate;
  /** The topmost control whose accessible name starts with the translation of `key`. */
  getControl: (key: TranslationKey, role?: ControlRole) => Locator;
  tap: (key: TranslationKey, role?: ControlRole) => Promise<void>;
  /** Taps the first button whose accessible name matches. */
  tapNamed: (name: string | RegExp) => Promise<void>;
  openMoreEntry: (key: TranslationKey) => Promise<void>;
  closeSheet: () => Promise<void>;
  waitForText: (key: TranslationKey) => Promise<void>;
  /** Waits until nothing is loading, then captures up to `maxPageCount` scroll positions. */
  capture: (name: string, maxPageCount?: number) => Promise<void>;
};

type AppOptions = BrowserContextOptions & {
  /** Answers every API request from the launch on. */
  handleRequest?: (route: Route) => unknown;
};

type Fixtures = {
  /** `account` is a member, a role in the demo organisation, or null for a signed-out phone. */
  openApp: (account: { email: string } | Role | null, options?: AppOptions) => Promise<App>;
};

function createApp(phone: Phone, t: Translate): App {
  const { page } = phone;
  const getControl: App["getControl"] = (key, role = "button") =>
    page.getByRole(role, { name: new RegExp(`^${escapeRegExp(t(key))}(\\W|$)`) }).last();
  return {
    ...phone,
    t,
    getControl,
    tap: (key, role) => getControl(key, role).click(),
    tapNamed: (name) => page.getByRole("button", { name }).first().click(),
    openMoreEntry: async (key) => {
      await getControl("common.tab.more", "tab").click();
      await getControl(key).click();
    },
    closeSheet: () => getControl("common.close").click(),
    waitForText: (key) => page.getByText(t(key)).filter({ visible: true }).first().waitFor(),
    capture: async (name, maxPageCount) => {
      const loadingIndicators = page.getByRole("progressbar", { name: t("common.loading") });
      await expect(loadingIndicators).toHaveCount(0);
      await captureVariants(page, name, maxPageCount);
    },
  };
}

export const test = base.extend<Fixtures>({
  openApp: async ({ browser, locale }, provide) => {
    await provide(async (account, { handleRequest, ...options } = {}) => {
      const member = typeof account === "string" ? await getDemoMember(API_URL, account) : account;
      const defaults = await buildContextOptions(member?.email ?? null);
      const context = await browser.newContext({ ...defaults, ...options });
      if (handleRequest) await context.route(`${API_URL}/**`, handleRequest);
      const phone = await launchPhone(context);
      await phone.page.getByRole("heading").first().waitFor();
      return createApp(phone, TRANSLATORS[locale === "nl-NL" ? "nl" : "en"]);
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
  },
});

export function refuseRequest(
  route: Route,
  status: number,
  code: string,
  details: object = {},
): Promise<void> {
  return route.fulfill({ status, json: { code, message: "Refused by the scenario", details } });
}
