import { useMutation } from "@tanstack/react-query";
import uniqBy from "lodash/uniqBy";

import { FailedEntryCard } from "@/components/sync/failed-entry-card";
import { PendingEntryCard } from "@/components/sync/pending-entry-card";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useReportActions } from "@/hooks/use-report-actions";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { useTranslation } from "@/hooks/use-translation";

const MAX_FAILED_CARD_COUNT = 100;
const MAX_PENDING_CARD_COUNT = 20;

export function SyncSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslation();
  const { formatInstant } = useFormatters();
  const { retryItems } = useReportActions();
  const { entries, pendingEntries, failedEntries, lastSyncedAt, pullErrorCode, syncNow } =
    useSyncStatus();
  const sync = useMutation({
    // Refused items are left alone: sending them again unchanged gets the same answer.
    mutationFn: async () => {
      await retryItems(failedEntries.filter((entry) => !entry.lastError?.isRefusal));
      await syncNow();
    },
  });

  // A report's photos share one card.
  const pendingCards = uniqBy(pendingEntries, (entry) =>
    entry.kind === "photo" ? `photos-${entry.reportClientId}` : entry.clientId,
  );
  const hiddenCount =
    Math.max(0, failedEntries.length - MAX_FAILED_CARD_COUNT) +
    Math.max(0, pendingCards.length - MAX_PENDING_CARD_COUNT);
  const count = entries.length;
  const lastSynced = lastSyncedAt
    ? t("sync.lastSynced", { time: formatInstant(lastSyncedAt) })
    : t("sync.neverSynced");

  return (
    <Sheet
      title={count > 0 ? t("sync.pendingTitle", { count }) : t("sync.syncedTitle")}
      description={count > 0 ? `${t("sync.safe")} ${lastSynced}` : lastSynced}
      onClose={onClose}
      footer={
        <Button
          icon="sync"
          label={t("sync.syncNow")}
          isLoading={sync.isPending}
          onPress={sync.mutate}
        />
      }
    >
      {!sync.isIdle && !sync.isPending && <ErrorBanner error={sync.error ?? pullErrorCode} />}
      {failedEntries.slice(0, MAX_FAILED_CARD_COUNT).map((entry) => (
        <FailedEntryCard key={entry.clientId} entry={entry} onNavigate={onClose} />
      ))}
      {pendingCards.slice(0, MAX_PENDING_CARD_COUNT).map((entry) => (
        <PendingEntryCard key={entry.clientId} entry={entry} />
      ))}
      {hiddenCount > 0 && (
        <Text tone="textSecondary">{t("sync.moreReports", { count: hiddenCount })}</Text>
      )}
    </Sheet>
  );
}
