import { STATUS_ICONS, STATUS_TINTS } from "@/components/reports/report-appearance";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { TimelineItem } from "@/components/ui/timeline-item";
import { getHistory } from "@/domain/lifecycle";
import type { Report } from "@/domain/report";
import { useFormatters } from "@/hooks/use-formatters";
import { useMemberNames } from "@/hooks/use-members";
import { useTranslation } from "@/hooks/use-translation";

export function HistoryCard({ report }: { report: Report }) {
  const t = useTranslation();
  const getMemberName = useMemberNames();
  const { formatInstant } = useFormatters();
  return (
    <Card title={t("detail.historyTitle")}>
      {getHistory(report).map((event) => (
        <TimelineItem
          key={event.clientId}
          icon={event.action === "return" ? "arrow-undo-outline" : STATUS_ICONS[event.to]}
          tint={STATUS_TINTS[event.to]}
          time={event.isPending ? t("common.waitingToSync") : formatInstant(event.at)}
        >
          <Text variant="control">
            {t(`detail.history.${event.action}`, { name: getMemberName(event.byUserId) })}
          </Text>
          {event.note && (
            <Text selectable variant="detail">
              {event.note}
            </Text>
          )}
        </TimelineItem>
      ))}
    </Card>
  );
}
