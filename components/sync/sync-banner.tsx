import type { StyleProp, ViewStyle } from "react-native";

import { useOpenSyncSheet } from "@/components/sync/sync-sheet-context";
import { Banner } from "@/components/ui/banner";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useTranslation } from "@/hooks/use-translation";

/** Shows only when sync needs attention: failed changes, no connection, or the first download. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const t = useTranslation();
  const openSheet = useOpenSyncSheet();
  const { isOnline, pendingEntries, failedEntries, backfill } = useSyncStatus();
  const shared = { style, onPress: openSheet };

  if (failedEntries.length > 0) {
    const message = t("sync.failedChanges", { count: failedEntries.length });
    return <Banner {...shared} icon="alert-circle-outline" tint="red" message={message} />;
  }
  if (!isOnline) {
    const count = pendingEntries.length;
    const message = count > 0 ? t("sync.offlineChanges", { count }) : t("sync.offline");
    return <Banner {...shared} icon="cloud-offline-outline" message={message} />;
  }
  if (backfill) {
    const percent = Math.min(99, Math.floor((100 * backfill.loadedCount) / backfill.totalCount));
    const message = t("sync.backfill", { percent });
    return <Banner {...shared} icon="cloud-download-outline" tint="blue" message={message} />;
  }
  if (pendingEntries.some((entry) => entry.attemptCount > 0)) {
    const message = t("sync.pendingTitle", { count: pendingEntries.length });
    return <Banner {...shared} icon="cloud-upload-outline" message={message} />;
  }
  return null;
}
