import { QueryClient } from "@tanstack/react-query";
import throttle from "lodash/throttle";

import type { ApiClient } from "@/api/client";
import { type Database, openDatabase } from "@/database/database";
import { resetReplica } from "@/database/replica";
import type { DeviceServices } from "@/device/device-services";
import {
  createOutboxStore,
  loadFeedProgress,
  loadOutboxEntries,
  type OutboxStore,
} from "@/store/outbox.store";
import { getPhotoDirectory, removeOrphanedPhotoFiles } from "@/sync/photo-files";
import type { SyncContext, SyncListener } from "@/sync/sync-context";
import { createSyncEngine, type SyncEngine } from "@/sync/sync-engine";

// A backfill or a long outbox changes the data many times a second.
const REFRESH_INTERVAL_MS = 250;

/** One member's database and sync engine, with the state that the screens observe. */
export type MemberSync = {
  database: Database;
  engine: SyncEngine;
  outboxStore: OutboxStore;
  /** Holds the queries on the replica, apart from the persisted cache of server data. */
  replicaQueryClient: QueryClient;
  /** Stops the engine and erases the replica. The outbox, the drafts and their photos stay. */
  close: () => Promise<void>;
};

function getDatabaseName(userId: string): string {
  return `berm-${userId}.db`;
}

/** Erases what `close` keeps. Call it after `close`. */
export async function eraseUnsentWork(device: DeviceServices, userId: string): Promise<void> {
  await device.sqlite.delete(getDatabaseName(userId));
  await device.files.remove(getPhotoDirectory(userId));
}

function createReplicaQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

export async function openMemberSync(
  device: DeviceServices,
  api: ApiClient,
  userId: string,
): Promise<MemberSync> {
  const database = await openDatabase(await device.sqlite.open(getDatabaseName(userId)));
  const outboxStore = createOutboxStore();
  const replicaQueryClient = createReplicaQueryClient();
  const abortController = new AbortController();
  const { signal } = abortController;

  function reportError(error: unknown): void {
    // Work that outlives the sign-in fails on the closed database, which is expected.
    if (!signal.aborted) device.crashReporter.recordError(error);
  }

  async function refreshData(): Promise<void> {
    // Invalidation alone would not restart a query's first read, which may predate the change.
    await replicaQueryClient.cancelQueries();
    if (signal.aborted) return;
    void replicaQueryClient.invalidateQueries();
    await loadOutboxEntries(outboxStore, database).catch(reportError);
  }

  async function refreshStatus(): Promise<void> {
    outboxStore.setState(engine.getActivity());
    await loadFeedProgress(outboxStore, database).catch(reportError);
  }

  const refreshDataThrottled = throttle(refreshData, REFRESH_INTERVAL_MS);
  const listener: SyncListener = {
    onDataChange: (cause) => void (cause === "user" ? refreshData() : refreshDataThrottled()),
    onStatusChange: throttle(refreshStatus, REFRESH_INTERVAL_MS),
    onNotice: (notice) =>
      outboxStore.setState(({ notices }) => ({ notices: [...notices, notice] })),
    onError: reportError,
  };
  const context: SyncContext = {
    userId,
    api,
    database,
    files: device.files,
    createUuid: device.system.createUuid,
    getDeviceTime: () => Date.now(),
    listener,
    signal,
  };
  const engine = createSyncEngine(context);

  await removeOrphanedPhotoFiles(context).catch(reportError);
  await loadOutboxEntries(outboxStore, database);
  await loadFeedProgress(outboxStore, database);

  return {
    database,
    engine,
    outboxStore,
    replicaQueryClient,
    async close() {
      abortController.abort();
      replicaQueryClient.clear();
      // Queued together, so that no late response is stored between the two.
      await Promise.all([database.write(resetReplica), database.close()]).catch(
        device.crashReporter.recordError,
      );
    },
  };
}
