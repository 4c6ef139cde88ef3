import { Mutex } from "async-mutex";

import { selectOutboxEntries, selectReportItems } from "@/database/outbox-items";
import type { OutboxItem } from "@/domain/outbox";
import { getSendableItems } from "@/domain/outbox-order";
import { attemptItem } from "@/sync/outbox-attempts";
import type { SyncContext } from "@/sync/sync-context";

const LOCAL_ERROR_DELAY_MS = 30_000;

export type OutboxProcessor = {
  /** Sends what is due, of the given reports or of all. Resolves when nothing more is due. */
  processItems: (reportClientIds?: string[]) => Promise<void>;
  /** Ends every backoff, so that the next `processItems` sends those items too. */
  cancelDelays: () => void;
  isSending: () => boolean;
};

export type ProcessorCallbacks = {
  canSend: () => boolean;
  onUnreachable: () => void;
  onItemFailed: () => void;
};

export function createOutboxProcessor(
  context: SyncContext,
  callbacks: ProcessorCallbacks,
): OutboxProcessor {
  const { database, listener, signal } = context;
  // Two queues, so that a slow upload does not hold up other changes.
  const photoMutex = new Mutex();
  const changeMutex = new Mutex();
  const runsByItem = new Map<string, Promise<void>>();
  // Backoff is not stored: a restart retries at once, and a changed clock cannot extend a delay.
  const timersByItem = new Map<string, ReturnType<typeof setTimeout>>();

  const canSend = () => !signal.aborted && callbacks.canSend();

  function delayItem(item: OutboxItem, delayMs: number): void {
    if (signal.aborted) return;
    const timer = setTimeout(() => {
      timersByItem.delete(item.clientId);
      void processItems([item.reportClientId]);
    }, delayMs);
    timersByItem.set(item.clientId, timer);
  }

  async function sendWhenPossible(item: OutboxItem): Promise<void> {
    if (!canSend()) return;
    try {
      const outcome = await attemptItem(context, item);
      if (outcome.result === "retry") delayItem(item, outcome.delayMs);
      if (outcome.result === "unreachable") callbacks.onUnreachable();
      if (outcome.result === "failed") callbacks.onItemFailed();
    } catch (error) {
      listener.onError(error);
      delayItem(item, LOCAL_ERROR_DELAY_MS);
    }
  }

  async function runItem(item: OutboxItem): Promise<void> {
    const mutex = item.kind === "photo" ? photoMutex : changeMutex;
    await mutex.runExclusive(() => sendWhenPossible(item));
    runsByItem.delete(item.clientId);
    listener.onStatusChange();
    await processItems([item.reportClientId]);
  }

  function scheduleItem(item: OutboxItem): Promise<void> {
    const run = runsByItem.get(item.clientId) ?? runItem(item);
    runsByItem.set(item.clientId, run);
    return run;
  }

  async function processItems(reportClientIds?: string[]): Promise<void> {
    if (!canSend()) return;
    try {
      const items = await database.read<OutboxItem[]>((connection) =>
        reportClientIds
          ? selectReportItems(connection, reportClientIds)
          : selectOutboxEntries(connection),
      );
      const dueItems = getSendableItems(items).filter((item) => !timersByItem.has(item.clientId));
      const runs = dueItems.map(scheduleItem);
      if (runs.length > 0) listener.onStatusChange();
      await Promise.all(runs);
    } catch (error) {
      listener.onError(error);
    }
  }

  function cancelDelays(): void {
    timersByItem.forEach((timer) => clearTimeout(timer));
    timersByItem.clear();
  }

  signal.addEventListener("abort", cancelDelays);
  return { processItems, cancelDelays, isSending: () => runsByItem.size > 0 };
}
