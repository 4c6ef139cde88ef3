import partition from "lodash/partition";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import type { OutboxEntry } from "@/domain/outbox";
import type { SyncNotice } from "@/domain/sync-notice";
import { useMemberSession } from "@/hooks/use-member-session";
import type { OutboxState } from "@/store/outbox.store";

export type SyncStatus = Omit<OutboxState, "notices"> & {
  pendingEntries: OutboxEntry[];
  failedEntries: OutboxEntry[];
  /** Pulls and sends everything pending. Never rejects. */
  syncNow: () => Promise<void>;
};

/** Selects one value, for a component that should not render on every step of a sync. */
export function useOutboxState<Selection>(selector: (state: OutboxState) => Selection): Selection {
  return useStore(useMemberSession().outboxStore, selector);
}

export function useSyncStatus(): SyncStatus {
  const { engine, outboxStore } = useMemberSession();
  const state = useStore(outboxStore);
  const [failedEntries, pendingEntries] = partition(state.entries, { state: "failed" });
  return {
    ...state,
    pendingEntries,
    failedEntries,
    syncNow: engine.syncNow,
  };
}

/** For pull to refresh: starts a sync, and resolves without waiting for uploads. */
export function useRefresh(): () => Promise<void> {
  const { engine } = useMemberSession();
  return () => {
    void engine.syncNow();
    return engine.pullChanges();
  };
}

/** The number of changes that the server does not have yet. Signing out keeps them. */
export function useUnsentCount(): number {
  return useOutboxState((state) => state.entries.length);
}

/** Passes each notice to `onNotices` once. Use it in one component only. */
export function useSyncNotices(onNotices: (notices: SyncNotice[]) => void): void {
  const { outboxStore } = useMemberSession();
  const notices = useOutboxState((state) => state.notices);
  const showNotices = useEffectEvent(onNotices);
  useEffect(() => {
    const unshownNotices = outboxStore.getState().notices;
    if (unshownNotices.length === 0) return;
    outboxStore.setState({ notices: [] });
    showNotices(unshownNotices);
  }, [notices, outboxStore]);
}
