import { Mutex } from "async-mutex";

/**
 * Returns a function that runs `task`, one run at a time. All calls during a run share the next
 * one, so each caller gets a run that started after its call.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    }));
}
