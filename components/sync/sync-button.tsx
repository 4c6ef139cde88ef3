import { useOpenSyncSheet } from "@/components/sync/sync-sheet-context";
import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useTranslation } from "@/hooks/use-translation";

export function SyncButton() {
  const t = useTranslation();
  const openSheet = useOpenSyncSheet();
  const { isOnline, entries, failedEntries } = useSyncStatus();
  const count = entries.length;

  function getIcon(): IconName {
    if (!isOnline) return "cloud-offline-outline";
    return count > 0 ? "cloud-upload-outline" : "cloud-done-outline";
  }

  const state = count > 0 ? t("sync.pendingTitle", { count }) : t("sync.syncedTitle");
  return (
    <IconButton
      icon={getIcon()}
      label={`${t("sync.status")}: ${state}`}
      badgeCount={count}
      badgeTone={failedEntries.length > 0 ? "error" : "warning"}
      onPress={openSheet}
    />
  );
}
