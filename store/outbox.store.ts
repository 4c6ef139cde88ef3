import { createStore, type StoreApi } from "zustand";

import type { Database } from "@/database/database";
import { syncStateTable } from "@/database/key-values";
import { selectOutboxEntries } from "@/database/outbox-items";
import type { OutboxEntry } from "@/domain/outbox";
import type { SyncNotice } from "@/domain/sync-notice";
import type { IsoInstant } from "@/domain/types";
import type { SyncActivity } from "@/sync/sync-engine";

export type OutboxState = SyncActivity & {
  /** Every unsent item, pending or failed, oldest first. */
  entries: OutboxEntry[];
  /** Null until the first page of reports has arrived. */
  lastSyncedAt: IsoInstant | null;
  /** The progress of the first download, or null when it is not under way. */
  backfill: { loadedCount: number; totalCount: number } | null;
  /** Not yet shown to the user. */
  notices: SyncNotice[];
};

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(): OutboxStore {
  return createStore<OutboxState>()(() => ({
    isOnline: true,
    isSending: false,
    pullErrorCode: null,
    entries: [],
    lastSyncedAt: null,
    backfill: null,
    notices: [],
  }));
}

export async function loadOutboxEntries(store: OutboxStore, database: Database): Promise<void> {
  store.setState({ entries: await database.read(selectOutboxEntries) });
}

export function loadFeedProgress(store: OutboxStore, database: Database): Promise<void> {
  return database.read(async (connection) => {
    const cursor = await syncStateTable.get(connection, "feedCursor");
    const lastSyncedAt = await syncStateTable.get(connection, "lastSyncedAt");
    store.setState({ lastSyncedAt, backfill: cursor?.backfill ?? null });
  });
}
