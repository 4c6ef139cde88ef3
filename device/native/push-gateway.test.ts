import * as Notifications from "expo-notifications";

import { createPushGateway } from "@/device/native/push-gateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.mocked(Notifications);
const gateway = createPushGateway(jest.fn());

function mockPermission(status: "granted" | "denied"): void {
  const response = {
    status,
    granted: status === "granted",
  } as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(response);
  library.requestPermissionsAsync.mockResolvedValue(response);
}

function createResponse(data: object): Notifications.NotificationResponse {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => jest.resetAllMocks());

test("returns the device's own push token", async () => {
  mockPermission("granted");
  library.getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "apns-token" });

  expect(await gateway.requestToken()).toBe("apns-token");
});

test("has no token when notifications are denied", async () => {
  mockPermission("denied");
  library.getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "apns-token" });

  expect(await gateway.requestToken()).toBeNull();
});

test("has no token on Android without Firebase", async () => {
  mockPermission("granted");
  library.getDevicePushTokenAsync.mockRejectedValue(
    new Error("Default FirebaseApp is not initialized"),
  );

  expect(await gateway.requestToken()).toBeNull();
});

test("opens the push that launched the app for the first subscriber only", () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse({ reportId: "report-1" }));
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const handler = jest.fn();

  gateway.onOpen(handler);
  gateway.onOpen(handler);

  expect(handler.mock.calls).toEqual([[{ reportId: "report-1" }]]);
});

test.each([
  ["opens a push that names a report", { reportId: "report-1" }, "report-1"],
  ["opens a push that names no report", {}, null],
])("%s", (_behaviour, data, expectedReportId) => {
  const handler = jest.fn();
  gateway.onOpen(handler);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](createResponse(data));

  expect(handler).toHaveBeenCalledWith({ reportId: expectedReportId });
});
