import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import type { DeviceServices } from "@/device/device-services";
import { type MemberSync, openMemberSync } from "@/store/member-sync";
import { openQueryCache } from "@/store/query-cache";
import { createReportListStore, type ReportListStore } from "@/store/report-list.store";
import { startSyncTriggers } from "@/store/sync-triggers";

/** The local data and running services of one member of one organisation. */
export type MemberSession = MemberSync & {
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
  const [queryCache, memberSync] = await Promise.all([
    openQueryCache(device.preferences, api, userId),
    openMemberSync(device, api, userId),
  ]);
  const { queryClient } = queryCache;
  const { engine } = memberSync;
  const stopSyncTriggers = startSyncTriggers(device.connectivity, { api, engine, queryClient });

  return {
    ...memberSync,
    userId,
    api,
    queryClient,
    reportListStore: createReportListStore(),
    async close() {
      stopSyncTriggers();
      await Promise.all([memberSync.close(), queryCache.erase(), device.photos.clearCache()]);
    },
  };
}
