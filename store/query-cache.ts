import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { notifyManager, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import type { ApiClient } from "@/api/client";
import type { KeyValueStorage } from "@/device/key-value-storage";
import { registerMarkReadMutation } from "@/store/inbox-cache";

const STALE_TIME_MS = 30_000;

// The default, a timer, lets a frame with the old data be drawn before the new data renders.
notifyManager.setScheduler(queueMicrotask);

export type QueryCache = { queryClient: QueryClient; erase: () => Promise<void> };

export function createQueryClient(): QueryClient {
  // The default network mode pauses offline, which would show a spinner instead of the cause.
  const networkMode = "always";
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode, refetchOnReconnect: true, staleTime: STALE_TIME_MS, retry: false },
      mutations: { networkMode },
    },
  });
}

/** The query keys whose data must be available after an offline start. */
const PERSISTED_KEYS = ["members", "projects", "dashboard", "positions", "inbox"];

/** Opens one member's query cache. Persisted queries never expire. */
export async function openQueryCache(
  storage: KeyValueStorage,
  api: ApiClient,
  userId: string,
): Promise<QueryCache> {
  const queryClient = createQueryClient();
  PERSISTED_KEYS.forEach((key) => queryClient.setQueryDefaults([key], { gcTime: Infinity }));
  registerMarkReadMutation(queryClient, api);

  let isErased = false;
  const persister = createAsyncStoragePersister({
    key: `query-cache-${userId}`,
    storage: {
      ...storage,
      // The persister throttles its writes, so one can still arrive after `erase`.
      setItem: async (key, value) => (isErased ? undefined : storage.setItem(key, value)),
    },
  });
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  await queryClient.invalidateQueries({ refetchType: "none" });
  void queryClient.resumePausedMutations();
  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      // The default drops a query whose last fetch failed, and with it the data needed offline.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && PERSISTED_KEYS.includes(String(queryKey[0])),
    },
  });

  return {
    queryClient,
    async erase() {
      isErased = true;
      unsubscribe();
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
