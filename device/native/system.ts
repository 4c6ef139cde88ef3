import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, AppState, Platform } from "react-native";

import type { DeviceLocale, SystemService } from "@/device/system";
import type { Coordinates } from "@/domain/types";

const HAPTICS = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

function readLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCode: locale.languageCode ?? "en",
    regionCode: locale.regionCode,
    decimalSeparator: locale.decimalSeparator ?? ".",
    timeZone: calendar.timeZone ?? "UTC",
  };
}

function getDirectionsUrl({ lat, lng }: Coordinates, label: string): string {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS === "ios") return `https://maps.apple.com/?daddr=${point}`;
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  return `geo:${point}?q=${point}(${encodeURIComponent(label.replace(/[()]/g, ""))})`;
}

export function createSystem(): SystemService {
  // Otherwise the splash screen gives way to a blank root view while the session loads.
  void SplashScreen.preventAutoHideAsync();
  let isLaunchLinkHandled = false;
  // Every translated component asks for the locale, and reading it takes two native calls.
  let locale = readLocale();
  AppState.addEventListener("change", () => (locale = readLocale()));

  return {
    createUuid: randomUUID,
    getLocale: () => locale,
    openSettings: Linking.openSettings,
    openDirections: async (destination, label) => {
      await Linking.openURL(getDirectionsUrl(destination, label));
    },
    hideSplashScreen: SplashScreen.hide,
    setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    playHaptic: (kind) => void HAPTICS[kind](),
    onLink: (handler) => {
      const subscription = Linking.addEventListener("url", ({ url }) => handler(url));
      const launchLink = isLaunchLinkHandled ? null : Linking.getLinkingURL();
      isLaunchLinkHandled = true;
      if (launchLink) handler(launchLink);
      return () => subscription.remove();
    },
  };
}
