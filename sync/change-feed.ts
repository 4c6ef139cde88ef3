import { Mutex } from "async-mutex";

import { hasErrorCode } from "@/api/api-error";
import { type FeedPage, type FeedQuery, fetchFeedPage } from "@/api/reports";
import { type FeedCursor, syncStateTable } from "@/database/key-values";
import { resetReplica, storeDocuments } from "@/database/replica";
import { createCoalescedTask } from "@/sync/coalesced-task";
import { storeClockSample } from "@/sync/server-clock";
import type { SyncContext } from "@/sync/sync-context";

// The first page is small, so that a first sign-in shows reports at once.
const FIRST_PAGE_SIZE = 50;
const MIN_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 500;

export type ChangeFeed = {
  /** Stores every change since the last pull; on an empty replica, the newest reports. */
  pullChanges: () => Promise<void>;
  /** Stores the older reports that the replica still lacks. */
  backfill: () => Promise<void>;
};

function advanceBackfill(
  page: FeedPage,
  { loadedCount, totalCount }: { loadedCount: number; totalCount: number },
): FeedCursor["backfill"] {
  const oldest = page.items.at(-1);
  if (!page.hasMore || !oldest) return null;
  return {
    beforeVersion: oldest.version,
    loadedCount: loadedCount + page.items.length,
    totalCount,
  };
}

function advanceCursor(cursor: FeedCursor | null, query: FeedQuery, page: FeedPage): FeedCursor {
  if (!cursor) {
    return {
      feedEpoch: page.feedEpoch,
      afterVersion: page.items[0]?.version ?? 0,
      backfill: advanceBackfill(page, { loadedCount: 0, totalCount: page.totalCount ?? 0 }),
    };
  }
  if (query.afterVersion !== undefined) {
    return { ...cursor, afterVersion: page.items.at(-1)?.version ?? cursor.afterVersion };
  }
  return { ...cursor, backfill: cursor.backfill && advanceBackfill(page, cursor.backfill) };
}

export function createChangeFeed(context: SyncContext): ChangeFeed {
  const { api, database, getDeviceTime, listener, signal } = context;
  // Held for one page, so that new changes overtake a long backfill.
  const cursorMutex = new Mutex();

  let pageSize = MAX_PAGE_SIZE;

  const readCursor = () =>
    database.read((connection) => syncStateTable.get(connection, "feedCursor"));

  /** On a weak signal a full page would time out on every try, so the size adapts. */
  async function fetchPage(query: FeedQuery) {
    try {
      const response = await fetchFeedPage(api, {
        ...query,
        limit: Math.min(query.limit, pageSize),
      });
      pageSize = Math.min(pageSize * 2, MAX_PAGE_SIZE);
      return response;
    } catch (error) {
      if (hasErrorCode(error, "request_timeout")) pageSize = MIN_PAGE_SIZE;
      throw error;
    }
  }

  /** Returns whether more pages follow in the query's direction. */
  async function transferPage(cursor: FeedCursor | null, query: FeedQuery): Promise<boolean> {
    const sentTime = getDeviceTime();
    const { page, serverTime } = await fetchPage(query);
    const receivedTime = getDeviceTime();
    if (signal.aborted) return false;

    // A new epoch means that the server was restored from a backup: versions are not comparable.
    if (cursor && cursor.feedEpoch !== page.feedEpoch) {
      await database.write(resetReplica);
      return transferPage(null, { limit: FIRST_PAGE_SIZE });
    }

    const storedCount = await database.write(async (connection) => {
      await storeClockSample(connection, { sentTime, receivedTime, serverTime });
      await syncStateTable.set(connection, "feedCursor", advanceCursor(cursor, query, page));
      await syncStateTable.set(connection, "lastSyncedAt", new Date(receivedTime).toISOString());
      return storeDocuments(connection, page.items);
    });
    if (storedCount > 0 || !cursor) listener.onDataChange("server");
    listener.onStatusChange();
    return page.hasMore;
  }

  async function pullNextPage(): Promise<boolean> {
    const cursor = await readCursor();
    if (cursor)
      return transferPage(cursor, { afterVersion: cursor.afterVersion, limit: MAX_PAGE_SIZE });
    await transferPage(null, { limit: FIRST_PAGE_SIZE });
    return false;
  }

  async function backfillNextPage(): Promise<boolean> {
    const cursor = await readCursor();
    if (!cursor?.backfill) return false;
    return transferPage(cursor, {
      beforeVersion: cursor.backfill.beforeVersion,
      limit: MAX_PAGE_SIZE,
    });
  }

  function createPagingTask(transferNextPage: () => Promise<boolean>) {
    return createCoalescedTask(async () => {
      let hasMore = true;
      while (hasMore && !signal.aborted) hasMore = await cursorMutex.runExclusive(transferNextPage);
    });
  }

  return {
    pullChanges: createPagingTask(pullNextPage),
    backfill: createPagingTask(backfillNextPage),
  };
}
