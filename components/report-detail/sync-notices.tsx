import { StatusConflictCard } from "@/components/report-detail/status-conflict-card";
import { useOpenSyncSheet } from "@/components/sync/sync-sheet-context";
import { Banner } from "@/components/ui/banner";
import { isOfKind } from "@/domain/outbox";
import type { Report } from "@/domain/report";
import { useFormatters } from "@/hooks/use-formatters";
import { useOutboxState } from "@/hooks/use-sync-status";
import { useTranslation } from "@/hooks/use-translation";

/** What the server lacks of this report, or how old the report may be. */
export function SyncNotices({ report }: { report: Report }) {
  const t = useTranslation();
  const openSyncSheet = useOpenSyncSheet();
  const { formatAge } = useFormatters();
  const isOnline = useOutboxState((state) => state.isOnline);
  const lastSyncedAt = useOutboxState((state) => state.lastSyncedAt);
  // Online, a change is sent within moments, and a banner would only make the page jump.
  const isDelayed = useOutboxState((state) =>
    state.entries.some(
      (entry) =>
        entry.reportClientId === report.clientId &&
        entry.state === "pending" &&
        (!state.isOnline || entry.attemptCount > 0),
    ),
  );
  const conflicts = report.failedItems
    .filter(isOfKind("status"))
    .filter((item) => item.lastError?.code === "status_conflict");
  const failedCount = report.failedItems.length - conflicts.length;

  return (
    <>
      {failedCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          tint="red"
          message={t("sync.failedChanges", { count: failedCount })}
          onPress={openSyncSheet}
        />
      )}
      {isDelayed && (
        <Banner
          icon="cloud-upload-outline"
          message={t("detail.waitingToSync")}
          onPress={openSyncSheet}
        />
      )}
      {!isOnline && !isDelayed && lastSyncedAt && (
        <Banner
          icon="cloud-offline-outline"
          message={t("common.offlineSince", { time: formatAge(lastSyncedAt) })}
        />
      )}
      {conflicts.map((item) => (
        <StatusConflictCard key={item.clientId} item={item} />
      ))}
    </>
  );
}
