import Constants from "expo-constants";

import type { DeviceServices } from "@/device/device-services";
import { createConnectivity } from "@/device/native/connectivity";
import { createCrashReporter } from "@/device/native/crash-reporter";
import { DatePicker } from "@/device/native/date-picker";
import { files } from "@/device/native/files";
import { location } from "@/device/native/location";
import { Marker } from "@/device/native/map-marker";
import { MapView } from "@/device/native/map-view";
import { passkeys } from "@/device/native/passkeys";
import { photos } from "@/device/native/photos";
import { createPushGateway } from "@/device/native/push-gateway";
import { sharing } from "@/device/native/sharing";
import { sqlite } from "@/device/native/sqlite";
import { preferences, secureStorage } from "@/device/native/storage";
import { createSystem } from "@/device/native/system";

/** The `extra` section of app.config.ts. */
type BuildSettings = { apiUrl: string; hasFirebase: boolean };

export function createNativeDevice(): DeviceServices {
  const { apiUrl, hasFirebase } = Constants.expoConfig?.extra as BuildSettings;
  return {
    apiUrl,
    sqlite,
    secureStorage,
    preferences,
    files,
    photos,
    location,
    map: { MapView, Marker },
    createPushGateway,
    passkeys,
    sharing,
    DatePicker,
    connectivity: createConnectivity(apiUrl),
    system: createSystem(),
    crashReporter: createCrashReporter(hasFirebase),
  };
}
