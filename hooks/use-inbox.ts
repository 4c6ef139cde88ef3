import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { fetchInboxPage, fetchUnreadCount } from "@/api/inbox";
import { useMemberSession } from "@/hooks/use-member-session";
import {
  INBOX_ITEMS_KEY,
  MARK_READ_KEY,
  type ReadSelection,
  UNREAD_COUNT_KEY,
} from "@/store/inbox-cache";

/** The inbox items, newest first. */
export function useInbox() {
  const { api } = useMemberSession();
  return useInfiniteQuery({
    queryKey: INBOX_ITEMS_KEY,
    queryFn: ({ pageParam }) => fetchInboxPage(api, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => (page.hasMore ? page.items.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useUnreadCount(): number {
  const { api } = useMemberSession();
  const query = useQuery({ queryKey: UNREAD_COUNT_KEY, queryFn: () => fetchUnreadCount(api) });
  return query.data ?? 0;
}

/** Takes effect on the phone at once, and on the server when there is a connection. */
export function useMarkInboxRead() {
  return useMutation<void, Error, ReadSelection>({ mutationKey: MARK_READ_KEY });
}

/** Marks the report's inbox items as read while the calling screen is focused. */
export function useMarkReportRead(reportId: string | null): void {
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMarkInboxRead();
  const newestUnreadItem = useInbox().data?.find(
    (item) => item.reportId === reportId && item.readAt === null,
  );
  const throughId = newestUnreadItem?.id;

  useEffect(() => {
    if (isFocused && reportId && throughId) markRead({ reportId, throughId });
  }, [isFocused, reportId, throughId, markRead]);
}
