import { defineConfig } from "@playwright/test";

import testConfig from "@/playwright.config";

export default defineConfig(testConfig, {
  testDir: ".",
  testMatch: "*.capture.ts",
  globalSetup: "../support/global-setup.ts",
  outputDir: "../../test-results",
  timeout: 600_000,
  use: { contextOptions: { reducedMotion: "reduce" } },
  projects: [
    { name: "en", use: { locale: "en-GB" } },
    { name: "nl", use: { locale: "nl-NL" } },
  ],
});
