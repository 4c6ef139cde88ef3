import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import type { DeviceServices } from "@/device/device-services";
import { openQueryCache } from "@/store/query-cache";
import { createReportListStore, type ReportListStore } from "@/store/report-list.store";

/** The local data and running services of one member of one organisation. */
export type MemberSession = {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  reportListStore: ReportListStore;
  /** Stops the services and erases everything except the member's unsent work. */
  close: () => Promise<void>;
};

export async function openMemberSession(
  device: DeviceServices,
  api: ApiClient,
  userId: string,
): Promise<MemberSession> {
  const queryCache = await openQueryCache(device.preferences, userId);
  return {
    userId,
    api,
    queryClient: queryCache.queryClient,
    reportListStore: createReportListStore(),
    close: queryCache.erase,
  };
}
