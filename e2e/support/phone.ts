import path from "node:path";

import type {
  BrowserContext,
  BrowserContextOptions,
  Locator,
  Page,
  WebSocketRoute,
} from "@playwright/test";

import type { PreviewSetting } from "@/dev/stand-ins/preview-controls";
import { API_URL, BUNDLE_DIRECTORY, PREVIEW_URL } from "@/e2e/support/environment";
import { createSignIn, createTestApi } from "@/e2e/support/members";
import { getData, getSamplePhoto, TEST_COORDINATES } from "@/e2e/support/records";

/** One installation of the app. `dev/stand-ins/preview-controls.ts` lists its other controls. */
export type Phone = {
  page: Page;
  context: BrowserContext;
  goOffline: () => Promise<void>;
  goOnline: () => Promise<void>;
  /** Kills the app and launches it again, offline too. */
  restart: () => Promise<void>;
  setSetting: (setting: PreviewSetting, isEnabled: boolean) => Promise<void>;
  /** Taps `trigger`, and answers the camera or gallery that it opens with sample photos. */
  pickPhotos: (trigger: Locator, count?: number) => Promise<void>;
};

export async function buildContextOptions(email: string | null): Promise<BrowserContextOptions> {
  const localStorage = [{ name: "preview.apiUrl", value: API_URL }];
  if (email) {
    const tokens = await createSignIn(API_URL, email);
    const me = await getData(createTestApi(API_URL, tokens.accessToken).GET("/me"));
    // The entries that `store/stored-sign-in.ts` writes after a sign-in.
    localStorage.push(
      { name: "secure.tokens", value: JSON.stringify(tokens) },
      { name: "preferences.me", value: JSON.stringify(me) },
    );
  }
  return {
    permissions: ["geolocation"],
    geolocation: { latitude: TEST_COORDINATES.lat, longitude: TEST_COORDINATES.lng, accuracy: 6 },
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
  };
}

/** Serves the bundle from disk, as a phone does, so that the app also launches offline. */
async function installBundle(context: BrowserContext): Promise<void> {
  // Chromium asks for this before a page without an IP address may call the API on localhost.
  await context.grantPermissions(["local-network-access"]);
  await context.route(`${PREVIEW_URL}/**`, (route) => {
    const filePath = decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({
      path: path.join(BUNDLE_DIRECTORY, filePath === "/" ? "index.html" : filePath),
    });
  });
}

/** `setOffline` leaves open WebSockets connected, so they go through a proxy that closes them. */
async function createNetworkSwitch(context: BrowserContext) {
  const sockets: WebSocketRoute[] = [];
  let isOffline = false;
  await context.routeWebSocket(/\/live$/, async (socket) => {
    if (isOffline) await socket.close();
    else sockets.push(socket, socket.connectToServer());
  });
  return async (shouldBeOffline: boolean): Promise<void> => {
    isOffline = shouldBeOffline;
    await context.setOffline(isOffline);
    if (isOffline) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}

export async function launchPhone(context: BrowserContext): Promise<Phone> {
  await installBundle(context);
  const setOffline = await createNetworkSwitch(context);
  const page = await context.newPage();
  let pickedPhotoCount = 0;
  await page.goto(PREVIEW_URL);

  return {
    page,
    context,
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),
    restart: async () => {
      await page.goto(PREVIEW_URL);
    },
    setSetting: (setting, isEnabled) =>
      page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
        key: setting,
        value: String(isEnabled),
      }),
    pickPhotos: async (trigger, count = 1) => {
      const photos = await Promise.all(
        Array.from({ length: count }, () => getSamplePhoto(API_URL, pickedPhotoCount++)),
      );
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), trigger.click()]);
      await chooser.setFiles(photos);
    },
  };
}
