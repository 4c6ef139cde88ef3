import axios from "axios";
import { randomUUID } from "expo-crypto";
import { scheduleNotificationAsync } from "expo-notifications";

import { createPushGateway, requestNotificationPermission } from "@/device/native/push-gateway";
import type { PushGatewayFactory } from "@/device/push-gateway";

const POLL_INTERVAL_MS = 3000;

type RecordedPush = { title: string; body: string; reportId: string | null };

/**
 * Shows the pushes that the development server has recorded for this phone as local
 * notifications, so that they arrive, while the app runs, without APNs or Firebase.
 */
export function createPollingPushGateway(apiUrl: string): PushGatewayFactory {
  const token = `phone-${randomUUID()}`;
  let shownCount = 0;

  async function showNewPushes(): Promise<void> {
    const { data } = await axios.get<RecordedPush[]>(`${apiUrl}/dev/pushes`, { params: { token } });
    const newPushes = data.slice(shownCount);
    shownCount = data.length;
    for (const { title, body, reportId } of newPushes) {
      await scheduleNotificationAsync({
        content: { title, body, data: { reportId } },
        trigger: null,
      });
    }
  }

  // A poll fails whenever the phone is offline, and the next one catches up.
  setInterval(() => showNewPushes().catch(() => {}), POLL_INTERVAL_MS);

  return (sendToken) => ({
    ...createPushGateway(sendToken),
    requestToken: async () => ((await requestNotificationPermission()) ? token : null),
  });
}
