/**
 * How a test drives the browser preview.
 *
 * Through the browser itself:
 * - Location: `context.grantPermissions(["geolocation"])` and `context.setGeolocation(...)`.
 *   Without the grant, the permission is denied.
 * - Connectivity: `context.setOffline(...)`. Locale, time zone and theme: the context's options.
 * - Camera, gallery and documents: the page's `filechooser` event.
 * - Share sheet: the page's `download` event. A PDF downloads as its HTML, `<name>.pdf.html`,
 *   which `page.setContent` and `page.pdf` render.
 * - Passkeys: Chromium's virtual authenticator. WebAuthn requires the host name `localhost`.
 * - Date picker: `page.getByTestId("date-picker").fill("2027-01-31")`.
 * - Map: `page.getByTestId("map")` takes clicks, drags and the wheel. A marker has its
 *   accessibility label, and the test id `map-marker`.
 * - Killing the app: `page.reload()`. Launching it by link or push: `/?link=<URL-encoded link>`,
 *   `/?push=<report id>`.
 *
 * Through `localStorage`, read on each use: the keys of `PreviewSetting`. Set `preview.apiUrl` in
 * `context.addInitScript` to run one exported bundle against any server.
 *
 * Through `window.bermPreview` in `page.evaluate`: the members of `PreviewControls`.
 */
import type { PushTarget } from "@/device/push-gateway";
import type { Coordinates } from "@/domain/types";

export type PreviewSetting =
  /** Overrides `EXPO_PUBLIC_API_URL`. */
  | "preview.apiUrl"
  /** "true" denies the camera and the gallery. */
  | "preview.isPhotoPermissionDenied"
  /** "true" denies notifications, from the next launch on. */
  | "preview.isPushPermissionDenied"
  /** "true" makes every file write and database write fail. */
  | "preview.isDiskFull";

/** What the app has handed to the operating system since the page loaded. */
export type SystemCalls = {
  directions: Coordinates[];
  printedHtml: string[];
  settingsOpenCount: number;
};

export type PreviewControls = {
  /** Opens a link, such as an invitation, in the running app. */
  openLink: (url: string) => void;
  /** Taps a push notification. */
  openPush: (target: PushTarget) => void;
  /** The push tokens that the server has accepted from this page. */
  registeredPushTokens: string[];
  systemCalls: SystemCalls;
};

declare global {
  var bermPreview: PreviewControls;
}

export const systemCalls: SystemCalls = { directions: [], printedHtml: [], settingsOpenCount: 0 };

export function getPreviewSetting(key: PreviewSetting): string | null {
  return localStorage.getItem(key);
}

export function assertDiskSpace(): void {
  if (getPreviewSetting("preview.isDiskFull") === "true") {
    throw new Error("Write failed: preview.isDiskFull is true");
  }
}
