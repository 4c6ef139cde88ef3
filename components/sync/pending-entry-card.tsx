import { EntryCard } from "@/components/sync/entry-card";
import { ProgressBar } from "@/components/ui/progress-bar";
import type { OutboxEntry } from "@/domain/outbox";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useReport } from "@/hooks/use-report";
import { useOutboxState } from "@/hooks/use-sync-status";
import { useTranslation } from "@/hooks/use-translation";

export function PendingEntryCard({ entry }: { entry: OutboxEntry }) {
  const t = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useOutboxState((state) => state.isOnline);

  function describeState(): string {
    if (!isOnline) return t("sync.waiting");
    return entry.lastError
      ? `${t("sync.retrying")}. ${getErrorMessage(entry.lastError.code)}`
      : t("sync.sending");
  }

  if (entry.kind === "photo") return <PhotoProgressCard entry={entry} />;
  const subject =
    entry.kind === "status"
      ? `${t("common.field.status")}: ${t(`common.status.${entry.payload.to}`)}`
      : t(`sync.kind.${entry.kind}`);
  return <EntryCard entry={entry} description={`${subject} · ${describeState()}`} />;
}

function PhotoProgressCard({ entry }: { entry: OutboxEntry }) {
  const t = useTranslation();
  const photos = useReport(entry.reportClientId).report?.photos ?? [];
  const sent = photos.filter((photo) => !photo.isPending).length;
  const total = Math.max(1, photos.length);
  const description = t("sync.photoProgress", { sent, total });
  return (
    <EntryCard entry={entry} description={description}>
      <ProgressBar label={description} percent={(100 * sent) / total} />
    </EntryCard>
  );
}
