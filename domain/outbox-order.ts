import groupBy from "lodash/groupBy";

import type { OutboxItem } from "@/domain/outbox";

function isBlockedBy(item: OutboxItem, earlierItem: OutboxItem): boolean {
  if (earlierItem.kind === "report") return true;
  if (earlierItem.state === "failed") return false;
  if (earlierItem.kind === "photo") {
    return item.kind === "photo_removal" && item.payload.photoClientId === earlierItem.clientId;
  }
  // A removal frees one of the report's photo slots, and matters to nothing else.
  if (earlierItem.kind === "photo_removal") return item.kind === "photo";
  return true;
}

/**
 * Returns the pending items that no earlier item of the same report blocks. `items` and the result
 * are oldest first.
 */
export function getSendableItems<Item extends OutboxItem>(items: Item[]): Item[] {
  const itemsByReport = groupBy(items, (item) => item.reportClientId);
  return items.filter((item) => {
    const reportItems = itemsByReport[item.reportClientId] ?? [];
    const earlierItems = reportItems.slice(0, reportItems.indexOf(item));
    return item.state === "pending" && !earlierItems.some((other) => isBlockedBy(item, other));
  });
}
