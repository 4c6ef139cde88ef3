import * as Linking from "expo-linking";
import { Platform } from "react-native";

import { createSystem } from "@/device/native/system";

jest.mock("expo-linking", () => ({
  openURL: jest.fn(),
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", "https://maps.apple.com/?daddr=52.100000,-5.200000"],
  ["android", "geo:52.100000,-5.200000?q=52.100000,-5.200000(%2312%20Gully%20A%26B)"],
] as const)("hands a destination to the maps app on %s", async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platform);

  await createSystem().openDirections({ lat: 52.1, lng: -5.2 }, "#12 Gully (A&B)");

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test("delivers the link that launched the app once", () => {
  jest.mocked(Linking.getLinkingURL).mockReturnValue("berm://invitations/abc");
  const system = createSystem();
  const handler = jest.fn();

  system.onLink(handler);
  system.onLink(handler);

  expect(handler.mock.calls).toEqual([["berm://invitations/abc"]]);
});
