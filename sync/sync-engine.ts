import { ApiError } from "@/api/api-error";
import { fetchReport, isServerReachable } from "@/api/reports";
import { storeDocuments } from "@/database/replica";
import type { ImageFile } from "@/device/photos";
import type { LocalPhoto } from "@/domain/report-input";
import { createChangeFeed } from "@/sync/change-feed";
import { createOutboxCommands, type OutboxCommands } from "@/sync/outbox-commands";
import { createOutboxProcessor } from "@/sync/outbox-processor";
import { storePhotoFile } from "@/sync/photo-files";
import { isTransportError } from "@/sync/send-failures";
import type { SyncContext } from "@/sync/sync-context";

// Polling covers a socket that died silently, and a connection that returns without an OS event.
const POLL_INTERVAL_MS = 120_000;
const FIRST_PULL_RETRY_MS = 5_000;
const LATER_PULL_RETRY_MS = 30_000;

export type SyncActivity = {
  /** False when the OS reports no connection, or the server does not answer over it. */
  isOnline: boolean;
  isSending: boolean;
  /** The error code of the last pull, or null when it succeeded. */
  pullErrorCode: string | null;
};

export type SyncEngine = OutboxCommands & {
  storePhoto: (image: ImageFile) => Promise<LocalPhoto>;
  /** Fetches one report by its server id, ahead of the feed. */
  downloadReport: (reportId: string) => Promise<void>;
  /** Never rejects; a failure shows in `getActivity`. The backfill continues in the background. */
  pullChanges: () => Promise<void>;
  /** Pulls, and sends every pending item without waiting for its backoff. Never rejects. */
  syncNow: () => Promise<void>;
  /** Tells the engine what the OS reports. It sends nothing until it knows of a connection. */
  setConnectivity: (isConnected: boolean) => Promise<void>;
  getActivity: () => SyncActivity;
};

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { api, database, listener, signal } = context;
  let isOnline = false;
  let pullErrorCode: string | null = null;
  let pullTimer: ReturnType<typeof setTimeout> | undefined;

  const feed = createChangeFeed(context);
  const processor = createOutboxProcessor(context, {
    canSend: () => isOnline,
    onUnreachable() {
      setOnline(false);
      schedulePull(FIRST_PULL_RETRY_MS);
    },
    // A refusal often means that the report changed, as after a status conflict.
    onItemFailed: () => void pullChanges(),
  });

  function setOnline(value: boolean): void {
    isOnline = value;
    listener.onStatusChange();
  }

  function schedulePull(delayMs: number): void {
    clearTimeout(pullTimer);
    if (!signal.aborted) pullTimer = setTimeout(pullChanges, delayMs);
  }

  async function recordPullFailure(error: unknown): Promise<void> {
    schedulePull(pullErrorCode ? LATER_PULL_RETRY_MS : FIRST_PULL_RETRY_MS);
    pullErrorCode = error instanceof ApiError ? error.code : "unknown";
    listener.onStatusChange();
    if (!(error instanceof ApiError)) return listener.onError(error);
    // A connection that is too slow for a feed page can still carry the outbox.
    if (isTransportError(error) && !(await isServerReachable(api))) setOnline(false);
    else if (!isOnline) void resumeSending();
  }

  function resumeSending(): Promise<void> {
    setOnline(true);
    processor.cancelDelays();
    return processor.processItems();
  }

  async function pullChanges(): Promise<void> {
    try {
      await feed.pullChanges();
    } catch (error) {
      return recordPullFailure(error);
    }
    pullErrorCode = null;
    listener.onStatusChange();
    schedulePull(POLL_INTERVAL_MS);
    if (!isOnline) void resumeSending();
    feed.backfill().catch(recordPullFailure);
  }

  async function syncNow(): Promise<void> {
    await Promise.all([isOnline && resumeSending(), pullChanges()]);
    await processor.processItems();
  }

  signal.addEventListener("abort", () => clearTimeout(pullTimer));

  return {
    ...createOutboxCommands(context, (clientIds) => void processor.processItems(clientIds)),
    storePhoto: (image) => storePhotoFile(context, image),
    async downloadReport(reportId) {
      const document = await fetchReport(api, reportId);
      await database.write((connection) => storeDocuments(connection, [document]));
      listener.onDataChange("user");
    },
    pullChanges,
    syncNow,
    async setConnectivity(isConnected) {
      setOnline(isConnected);
      if (isConnected) await syncNow();
      else schedulePull(LATER_PULL_RETRY_MS);
    },
    getActivity: () => ({ isOnline, isSending: processor.isSending(), pullErrorCode }),
  };
}
