import { connectivity } from "@/dev/stand-ins/browser-connectivity";
import { DatePicker } from "@/dev/stand-ins/browser-date-picker";
import { loadFileService } from "@/dev/stand-ins/browser-files";
import { location } from "@/dev/stand-ins/browser-location";
import { passkeys } from "@/dev/stand-ins/browser-passkeys";
import { photos } from "@/dev/stand-ins/browser-photos";
import { sharing } from "@/dev/stand-ins/browser-sharing";
import { loadSqliteService } from "@/dev/stand-ins/browser-sqlite";
import { createBrowserStorage } from "@/dev/stand-ins/browser-storage";
import { openedLinks, system } from "@/dev/stand-ins/browser-system";
import { createFakePush } from "@/dev/stand-ins/fake-push";
import { MapView } from "@/dev/stand-ins/map/map-view";
import { Marker } from "@/dev/stand-ins/map/marker";
import { getPreviewSetting, systemCalls } from "@/dev/stand-ins/preview-controls";
import type { DeviceServices } from "@/device/device-services";

// Not `expo-constants`: on the web, Metro caches its values across runs with another `--api-port`.
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000";

const PUSH_TOKEN_KEY = "preview.pushToken";

function getPushToken(): string | null {
  if (getPreviewSetting("preview.isPushPermissionDenied") === "true") return null;
  const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
  localStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

/** Clears the query afterwards, so that a reload is a plain restart. */
function replayLaunchParameters(): void {
  const parameters = new URLSearchParams(window.location.search);
  const link = parameters.get("link");
  const reportId = parameters.get("push");
  if (link) bermPreview.openLink(link);
  if (reportId) bermPreview.openPush({ reportId });
  history.replaceState(null, "", window.location.pathname);
}

export async function createBrowserDevice(): Promise<DeviceServices> {
  const push = createFakePush(getPushToken());
  globalThis.bermPreview = {
    openLink: openedLinks.publish,
    openPush: push.openPush,
    registeredPushTokens: push.registeredTokens,
    systemCalls,
  };
  replayLaunchParameters();

  return {
    apiUrl: getPreviewSetting("preview.apiUrl") ?? API_URL,
    sqlite: await loadSqliteService(),
    secureStorage: createBrowserStorage("secure"),
    preferences: createBrowserStorage("preferences"),
    files: await loadFileService(),
    photos,
    location,
    map: { MapView, Marker },
    createPushGateway: push.createPushGateway,
    passkeys,
    sharing,
    DatePicker,
    connectivity,
    system,
    crashReporter: { recordError: (error) => console.error(error) },
  };
}
