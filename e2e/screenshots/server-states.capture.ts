import { captureVariants } from "@/e2e/screenshots/capture-variants";
import { type App, refuseRequest, test } from "@/e2e/screenshots/fixtures";

/** Each opens its screen from any tab. */
const SCREEN_OPENERS: Record<string, (app: App) => Promise<void>> = {
  dashboard: (app) => app.tap("common.tab.dashboard", "tab"),
  inbox: (app) => app.tap("inbox.title"),
  reports: (app) => app.tap("common.tab.reports", "tab"),
  map: (app) => app.tap("common.tab.map", "tab"),
  projects: (app) => app.tap("common.tab.projects", "tab"),
  plan: (app) => app.openMoreEntry("common.more.weekPlan"),
  team: (app) => app.openMoreEntry("common.more.team"),
  exports: (app) => app.openMoreEntry("common.more.exports"),
  passkeys: async (app) => {
    await app.openMoreEntry("common.more.account");
    await app.tap("settings.passkeys.title");
  },
};

async function returnToTabs(app: App): Promise<void> {
  while (await app.getControl("common.back").isVisible()) await app.tap("common.back");
}

async function captureScreens(app: App, state: string): Promise<void> {
  for (const [name, openScreen] of Object.entries(SCREEN_OPENERS)) {
    await openScreen(app);
    await app.capture(`${name}-${state}`);
    await returnToTabs(app);
  }
}

test("loading", async ({ openApp, organisation }) => {
  const app = await openApp(organisation.admin, { handleRequest: () => {} });
  for (const [name, openScreen] of Object.entries(SCREEN_OPENERS)) {
    await openScreen(app);
    await captureVariants(app.page, `${name}-loading`);
    // A relaunch restarts the unanswered requests before they time out.
    await app.restart();
  }
});

test("error", async ({ openApp, organisation }) => {
  const app = await openApp(organisation.admin, {
    handleRequest: (route) => refuseRequest(route, 503, "service_unavailable"),
  });
  await captureScreens(app, "error");
});

test("empty", async ({ openApp, organisation }) => {
  await captureScreens(await openApp(organisation.admin), "empty");
});

test("offline", async ({ openApp }) => {
  const app = await openApp("admin");
  await app.waitForText("dashboard.trend.title");
  await app.goOffline();
  await captureScreens(app, "offline");
  for (const entry of ["account", "organisation", "imports"] as const) {
    await app.openMoreEntry(`common.more.${entry}`);
    await app.capture(`${entry}-offline`);
    await returnToTabs(app);
  }
});

test("a crash while rendering", async ({ openApp, organisation }) => {
  const app = await openApp(organisation.admin, {
    handleRequest: (route) =>
      route.request().url().endsWith("/dashboard") ? route.fulfill({ json: {} }) : route.continue(),
  });
  await app.waitForText("common.crash.title");
  await app.capture("recovery");
});
