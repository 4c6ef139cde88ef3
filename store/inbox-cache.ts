import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import { type InboxItem, type InboxPage, markInboxRead } from "@/api/inbox";

export const INBOX_ITEMS_KEY = ["inbox", "items"];
export const UNREAD_COUNT_KEY = ["inbox", "unread"];
export const MARK_READ_KEY = ["inbox", "mark-read"];

/** `throughId` excludes the items that arrive while the request waits for a connection. */
export type ReadSelection = { throughId: number; reportId?: string };

function markCachedItemsRead(queryClient: QueryClient, selection: ReadSelection): void {
  const { throughId, reportId } = selection;
  const inbox = queryClient.getQueryData<InfiniteData<InboxPage>>(INBOX_ITEMS_KEY);
  if (!inbox) return;

  const isSelected = (item: InboxItem) =>
    item.readAt === null && item.id <= throughId && (!reportId || item.reportId === reportId);
  const selectedCount = inbox.pages.flatMap((page) => page.items).filter(isSelected).length;
  const readAt = new Date().toISOString();
  const pages = inbox.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (isSelected(item) ? { ...item, readAt } : item)),
  }));

  // The offline banner states `updatedAt` as the time of the last download.
  const updatedAt = queryClient.getQueryState(INBOX_ITEMS_KEY)?.dataUpdatedAt;
  queryClient.setQueryData(INBOX_ITEMS_KEY, { ...inbox, pages }, { updatedAt });
  queryClient.setQueryData<number>(UNREAD_COUNT_KEY, (count = 0) =>
    reportId ? Math.max(0, count - selectedCount) : 0,
  );
}

/** Defined as defaults, because a mutation restored after a restart has only its key. */
export function registerMarkReadMutation(queryClient: QueryClient, api: ApiClient): void {
  queryClient.setMutationDefaults(MARK_READ_KEY, {
    networkMode: "online",
    retry: 3,
    mutationFn: (selection: ReadSelection) => markInboxRead(api, selection),
    onMutate: (selection: ReadSelection) => markCachedItemsRead(queryClient, selection),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ["inbox"] }),
  });
}
