import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { createConnectivity } from "@/device/native/connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("probes the app's own server instead of a third party", () => {
  createConnectivity("https://berm.example");

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: "https://berm.example/health",
      reachabilityMethod: "GET",
    }),
  );
});

test.each([
  ["the server answers", true, true, true],
  ["the probe is still running", true, null, true],
  ["a captive portal answers the probe", true, false, false],
  ["there is no network", false, false, false],
])("derives the online state when %s", (_case, isConnected, isInternetReachable, expected) => {
  const listener = jest.fn();
  createConnectivity("https://berm.example").subscribe(listener);
  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

  emitState?.({ isConnected, isInternetReachable } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
