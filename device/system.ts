import type { Coordinates } from "@/domain/types";

export type DeviceLocale = {
  languageCode: string;
  regionCode: string | null;
  decimalSeparator: string;
  timeZone: string;
};

export type SystemService = {
  createUuid: () => string;
  getLocale: () => DeviceLocale;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Hands the destination to the phone's maps app. */
  openDirections: (destination: Coordinates, label: string) => Promise<void>;
  hideSplashScreen: () => void;
  /** Themes what the system draws for the app: keyboard, pickers, switches and share sheet. */
  setTheme: (theme: "system" | "light" | "dark") => void;
  playHaptic: (kind: "success" | "error" | "selection") => void;
  /** Calls `handler` for each link that opens the app, including the one that launched it. */
  onLink: (handler: (url: string) => void) => () => void;
};
