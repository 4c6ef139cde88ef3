import once from "lodash/once";

import { createBufferedChannel } from "@/dev/stand-ins/buffered-channel";
import { systemCalls } from "@/dev/stand-ins/preview-controls";
import type { SystemService } from "@/device/system";

export const openedLinks = createBufferedChannel<string>();

export const system: SystemService = {
  createUuid: () => crypto.randomUUID(),
  getLocale: once(() => {
    const locale = new Intl.Locale(navigator.language);
    return {
      languageCode: locale.language,
      regionCode: locale.region ?? null,
      decimalSeparator: (1.5).toLocaleString(locale.baseName).includes(",") ? "," : ".",
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
  }),
  openSettings: async () => {
    systemCalls.settingsOpenCount += 1;
  },
  openDirections: async ({ lat, lng }) => {
    systemCalls.directions.push({ lat, lng });
    console.info(`A phone would open its maps app at ${lat}, ${lng}`);
  },
  hideSplashScreen: () => {},
  setTheme: () => {},
  playHaptic: () => {},
  onLink: openedLinks.subscribe,
};
