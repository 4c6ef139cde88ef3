import { focusManager, type QueryClient } from "@tanstack/react-query";
import throttle from "lodash/throttle";

import type { ApiClient } from "@/api/client";
import type { ConnectivityService } from "@/device/connectivity";
import { createLiveClient, type LiveResource } from "@/sync/live-client";
import type { SyncEngine } from "@/sync/sync-engine";

// One person's bulk triage sends a message per change, and these figures are costly to compute.
const STATISTICS_REFRESH_INTERVAL_MS = 1500;
const INBOX_REFRESH_INTERVAL_MS = 1500;
const PULL_INTERVAL_MS = 300;

const QUERY_KEYS_BY_RESOURCE: Record<Exclude<LiveResource, "reports">, string[]> = {
  projects: ["projects", "dashboard"],
  members: ["members", "me", "dashboard"],
  organisation: ["organisation", "me", "dashboard"],
  positions: ["positions"],
  inbox: ["inbox"],
};

type SyncTargets = { api: ApiClient; engine: SyncEngine; queryClient: QueryClient };

/** Drives the sync from connectivity, foreground and live messages, until the result is called. */
export function startSyncTriggers(
  connectivity: ConnectivityService,
  { api, engine, queryClient }: SyncTargets,
): () => void {
  function invalidateKeys(keys: string[]): void {
    keys.forEach((key) => void queryClient.invalidateQueries({ queryKey: [key] }));
  }

  /** Every phone holds the project list for its names, but few have its figures on screen. */
  function invalidateStatistics(): void {
    invalidateKeys(["dashboard", "export-count"]);
    const queryKey = ["projects"];
    const observers = queryClient.getQueryCache().find({ queryKey })?.observers ?? [];
    const isShown = observers.some(({ options }) => options.meta?.showsStatistics);
    void queryClient.invalidateQueries({ queryKey, refetchType: isShown ? "active" : "none" });
  }

  const pullChanges = throttle(engine.pullChanges, PULL_INTERVAL_MS);
  const refreshStatistics = throttle(invalidateStatistics, STATISTICS_REFRESH_INTERVAL_MS);
  const refreshInbox = throttle(
    () => invalidateKeys(QUERY_KEYS_BY_RESOURCE.inbox),
    INBOX_REFRESH_INTERVAL_MS,
  );

  const liveClient = createLiveClient(api, {
    onSubscribed() {
      void pullChanges();
      invalidateKeys([...new Set(Object.values(QUERY_KEYS_BY_RESOURCE).flat())]);
    },
    onChange(resources) {
      for (const resource of resources) {
        if (resource === "reports") {
          void pullChanges();
          refreshStatistics();
        } else if (resource === "inbox") {
          refreshInbox();
        } else {
          // A newer server may announce a resource that this version does not know.
          invalidateKeys(QUERY_KEYS_BY_RESOURCE[resource] ?? []);
        }
      }
    },
  });

  const unsubscribeConnectivity = connectivity.subscribe((isConnected) => {
    void engine.setConnectivity(isConnected);
    if (isConnected) liveClient.connect();
    else liveClient.disconnect();
  });
  const unsubscribeFocus = focusManager.subscribe((isInForeground) => {
    if (!isInForeground) return liveClient.disconnect();
    void engine.syncNow();
    liveClient.connect();
  });

  return () => {
    unsubscribeConnectivity();
    unsubscribeFocus();
    liveClient.disconnect();
    pullChanges.cancel();
    refreshStatistics.cancel();
    refreshInbox.cancel();
  };
}
