import { useSyncExternalStore } from "react";

import { useMemberSession } from "@/hooks/use-member-session";

/** For an image request, which does not go through the API client. */
export function useAccessToken(): string {
  const { api, outboxStore } = useMemberSession();
  // Every pull changes the store, and a pull is what replaces an expired token.
  return useSyncExternalStore(outboxStore.subscribe, api.getAccessToken);
}
