import { randomUUID } from "node:crypto";

import type { DeviceServices } from "@/device/device-services";
import type { LocationFix } from "@/device/location";

const CAMERA_IMAGE = { uri: "file:///cache/camera.jpg", width: 2048, height: 1536 };

const doNothing = () => undefined;
const resolveEmpty = async () => undefined;
const getFix = (): LocationFix => ({ lat: 52.078, lng: 5.15, accuracyM: 6, timestamp: Date.now() });

/** The services of an English phone in the Netherlands that grants location and photo access. */
export function createInertServices() {
  return {
    location: {
      getPermission: async () => "granted",
      requestPermission: async () => "granted",
      getCurrentFix: async () => getFix(),
      watchFixes(onFix) {
        onFix(getFix());
        return doNothing;
      },
    },
    photos: {
      pick: async () => ({ status: "picked", images: [CAMERA_IMAGE] }),
      recoverInterruptedPick: async () => [],
      resize: async (image) => image,
      crop: async (image) => image,
      clearCache: resolveEmpty,
    },
    createPushGateway: (register) => ({
      requestToken: async () => null,
      register,
      onOpen: () => doNothing,
    }),
    passkeys: {
      isSupported: () => true,
      createCredential: async () => null,
      getCredential: async () => null,
    },
    sharing: {
      printToPdf: async (_html, name) => ({ uri: name, name, mimeType: "application/pdf" }),
      shareFile: resolveEmpty,
    },
    system: {
      createUuid: randomUUID,
      getLocale: () => ({
        languageCode: "en",
        regionCode: "NL",
        decimalSeparator: ".",
        timeZone: "Europe/Amsterdam",
      }),
      openSettings: resolveEmpty,
      openDirections: resolveEmpty,
      playHaptic: doNothing,
      hideSplashScreen: doNothing,
      setTheme: doNothing,
      onLink: () => doNothing,
    },
  } satisfies Partial<DeviceServices>;
}
