import { recordError } from "@react-native-firebase/crashlytics";
import { screen } from "@testing-library/react-native";

import { pressControl, setUpApp } from "@/dev/testing/app-fixture";
import { createCrashReporter } from "@/device/native/crash-reporter";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

function CrashingMap(): never {
  throw new TypeError("No marker for Amira Haddad");
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const { device, server, launch } = await setUpApp("inspector");
  server.addReport({ title: "Blocked gully" });
  device.map.MapView = CrashingMap;
  device.crashReporter = createCrashReporter(true);
  await launch();
  await pressControl("Map");
});

afterEach(() => jest.mocked(console.error).mockRestore());

test("a screen that crashes gives way to the recovery screen", () => {
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

test("the crash is reported without personal data", () => {
  const reportedError = jest.mocked(recordError).mock.lastCall?.[1];

  expect(reportedError?.stack).toContain("CrashingMap");
  expect(`${reportedError?.message} ${reportedError?.stack}`).not.toContain("Amira");
});

test("reloading returns to the member's reports", async () => {
  await pressControl("Reload Berm");

  expect(screen.getByText("Blocked gully")).toBeOnTheScreen();
});
