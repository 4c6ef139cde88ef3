import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

import { createCrashReporter } from "@/device/native/crash-reporter";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("does not start Crashlytics in a build without Firebase", () => {
  createCrashReporter(false);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test("reports an error's type and stack without its message", () => {
  createCrashReporter(true).recordError(new TypeError("Pothole at\nSanne's house"));

  const reportedError = jest.mocked(recordError).mock.lastCall?.[1];
  expect(reportedError?.message).toBe("TypeError");
  expect(reportedError?.stack).toContain("crash-reporter.test.ts");
  expect(reportedError?.stack).not.toContain("Sanne");
});

test("reports a thrown string without its content", () => {
  createCrashReporter(true).recordError("Sanne");

  expect(jest.mocked(recordError).mock.lastCall?.[1].message).toBe("Thrown string");
});
