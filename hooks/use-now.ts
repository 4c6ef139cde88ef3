import { useSyncExternalStore } from "react";

const TICK_INTERVAL_MS = 30_000;
const listeners = new Set<() => void>();
let now = new Date();
let timer: ReturnType<typeof setInterval> | undefined;

function notifyListeners(): void {
  now = new Date();
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    now = new Date();
    timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The current time, refreshed twice a minute, so that ages and "today" do not go stale. */
export function useNow(): Date {
  return useSyncExternalStore(subscribe, () => now);
}
