import { isOfKind, type OutboxChange, type OutboxError, type OutboxItem } from "@/domain/outbox";

// Each function takes one report's outbox items, oldest first, and returns them as they should be.

const EARLIER_TRANSITION_FAILED: OutboxError = {
  code: "earlier_transition_failed",
  fields: [],
  isRefusal: true,
};

function resetItem(item: OutboxItem): OutboxItem {
  return { ...item, state: "pending", attemptCount: 0, lastError: null };
}

function isPending(item: OutboxItem): boolean {
  return item.state === "pending";
}

/** A second tap on a status button arrives before the screen shows the first one's result. */
function isRepeatedTransition(items: OutboxItem[], change: OutboxChange): boolean {
  const previous = items.filter(isPending).filter(isOfKind("status")).at(-1)?.payload;
  if (change.kind !== "status" || !previous) return false;
  const { from, to, note } = change.payload;
  return previous.from === from && previous.to === to && previous.note === note;
}

/** The server has none of a refused creation, so its edits become part of it. */
function correctCreation(items: OutboxItem[]): OutboxItem[] {
  const edits = items.filter(isOfKind("report_update")).map((item) => item.payload);
  return items
    .filter((item) => item.kind !== "report_update")
    .map((item) =>
      item.kind === "report"
        ? resetItem({ ...item, payload: Object.assign({}, item.payload, ...edits) })
        : item,
    );
}

export function appendItem(items: OutboxItem[], newItem: OutboxItem): OutboxItem[] {
  if (isRepeatedTransition(items, newItem)) return items;

  if (newItem.kind === "photo_removal") {
    const upload = items.find((item) => item.clientId === newItem.payload.photoClientId);
    if (upload && !upload.wasSent) return items.filter((item) => item !== upload);
  }

  const creation = items.find(isOfKind("report"));
  const isCorrection = newItem.kind === "report_update" && creation?.lastError?.isRefusal;
  return isCorrection ? correctCreation([...items, newItem]) : [...items, newItem];
}

/** Stores a failed attempt. A failed transition also fails those after it, which start from it. */
export function replaceAttemptedItem(items: OutboxItem[], attempted: OutboxItem): OutboxItem[] {
  const attemptedIndex = items.findIndex((item) => item.clientId === attempted.clientId);
  const failsLaterTransitions = attempted.kind === "status" && attempted.state === "failed";
  return items.map((item, index) => {
    if (index === attemptedIndex) return attempted;
    const isDependent = index > attemptedIndex && item.kind === "status" && isPending(item);
    return failsLaterTransitions && isDependent
      ? { ...item, state: "failed", lastError: EARLIER_TRANSITION_FAILED }
      : item;
  });
}

/** Retrying a transition also retries those that failed because of it. */
export function retryFailedItem(items: OutboxItem[], clientId: string): OutboxItem[] {
  const retriedIndex = items.findIndex((item) => item.clientId === clientId);
  const retried = items[retriedIndex];
  if (retried?.state !== "failed") return items;
  return items.map((item, index) => {
    const isDependent =
      retried.kind === "status" &&
      index > retriedIndex &&
      item.lastError?.code === EARLIER_TRANSITION_FAILED.code;
    return item === retried || isDependent ? resetItem(item) : item;
  });
}

/** Discarding a creation discards everything that waits for it. */
export function discardFailedItem(items: OutboxItem[], clientId: string): OutboxItem[] {
  const discarded = items.find((item) => item.clientId === clientId);
  if (discarded?.state !== "failed") return items;
  return discarded.kind === "report" ? [] : items.filter((item) => item !== discarded);
}
