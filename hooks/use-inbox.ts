import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";

import { fetchInboxPage, fetchUnreadCount, type InboxSelection, markInboxRead } from "@/api/inbox";
import { useMemberSession } from "@/hooks/use-member-session";

/** The inbox items, newest first. */
export function useInbox() {
  const { api } = useMemberSession();
  return useInfiniteQuery({
    queryKey: ["inbox", "items"],
    queryFn: ({ pageParam }) => fetchInboxPage(api, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => (page.hasMore ? page.items.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useUnreadCount(): number {
  const { api } = useMemberSession();
  const query = useQuery({ queryKey: ["inbox", "unread"], queryFn: () => fetchUnreadCount(api) });
  return query.data ?? 0;
}

export function useMarkInboxRead() {
  const { api, queryClient } = useMemberSession();
  return useMutation({
    mutationFn: (selection: InboxSelection) => markInboxRead(api, selection),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ["inbox"] }),
  });
}
