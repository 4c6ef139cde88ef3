import * as Notifications from "expo-notifications";

import type { PushGatewayFactory, PushTarget } from "@/device/push-gateway";

/** Also the `defaultChannel` of app.config.ts. */
const ANDROID_CHANNEL_ID = "reports";

export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists. The call does nothing on iOS.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Berm",
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { status } = await Notifications.getPermissionsAsync();
  if (status === "granted") return true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function requestToken(): Promise<string | null> {
  if (!(await requestNotificationPermission())) return null;
  try {
    return (await Notifications.getDevicePushTokenAsync()).data;
  } catch {
    // Android has no token without Firebase's files, and neither platform has one while offline.
    return null;
  }
}

function subscribeToOpenedPushes(handler: (target: PushTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    const reportId = response.notification.request.content.data?.reportId;
    // The next subscriber, after a change of user, must not open the same report.
    Notifications.clearLastNotificationResponse();
    handler({ reportId: typeof reportId === "string" ? reportId : null });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const createPushGateway: PushGatewayFactory = (sendToken) => {
  // Without a handler, a push that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { requestToken, register: sendToken, onOpen: subscribeToOpenedPushes };
};
