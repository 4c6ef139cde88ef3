import * as Linking from "expo-linking";
import { getLocales, type Locale } from "expo-localization";
import { Appearance, AppState, Platform } from "react-native";

import { createSystem } from "@/device/native/system";

jest.mock("expo-linking", () => ({
  openURL: jest.fn(),
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(),
}));

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en" }]),
  getCalendars: () => [{ timeZone: "UTC" }],
}));

test.each([
  ["ios", "https://maps.apple.com/?daddr=52.100000,-5.200000"],
  ["android", "geo:52.100000,-5.200000?q=52.100000,-5.200000(%2312%20Gully%20A%26B)"],
] as const)("hands a destination to the maps app on %s", async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platform);

  await createSystem().openDirections({ lat: 52.1, lng: -5.2 }, "#12 Gully (A&B)");

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("reads the locale again when the user returns from the settings", () => {
  const system = createSystem();
  jest.mocked(getLocales).mockReturnValueOnce([{ languageCode: "nl" } as Locale]);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");

  expect(system.getLocale().languageCode).toBe("nl");
});

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("applies the %s theme to native controls", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  createSystem().setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test("delivers the link that launched the app once", () => {
  jest.mocked(Linking.getLinkingURL).mockReturnValue("berm://invitations/abc");
  const system = createSystem();
  const handler = jest.fn();

  system.onLink(handler);
  system.onLink(handler);

  expect(handler.mock.calls).toEqual([["berm://invitations/abc"]]);
});
