import type { DashboardEvent } from "@/api/dashboard";
import { STATUS_ICONS, STATUS_TINTS } from "@/components/reports/report-appearance";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TimelineItem } from "@/components/ui/timeline-item";
import type { TintName } from "@/constants/colors";
import { useFormatters } from "@/hooks/use-formatters";
import { useMemberNames } from "@/hooks/use-members";
import { useTranslation } from "@/hooks/use-translation";
import type { TranslationKey } from "@/locales/translate";

type EventAppearance = { icon: IconName; tint: TintName; verb: TranslationKey };

function getEventAppearance({ type, fromStatus, toStatus }: DashboardEvent): EventAppearance {
  switch (type) {
    case "report_created":
      return { icon: "add", tint: "blue", verb: `dashboard.activity.${type}` };
    case "comment_added":
      return { icon: "chatbubble-outline", tint: "violet", verb: `dashboard.activity.${type}` };
    case "project_created":
      return { icon: "briefcase-outline", tint: "emerald", verb: `dashboard.activity.${type}` };
    case "member_joined":
      return { icon: "person-add-outline", tint: "cyan", verb: `dashboard.activity.${type}` };
    case "status_changed": {
      if (fromStatus === "completed" && toStatus === "in_progress") {
        return { icon: "arrow-undo-outline", tint: "amber", verb: "dashboard.activity.returned" };
      }
      const status = toStatus ?? "new";
      return {
        icon: STATUS_ICONS[status],
        tint: STATUS_TINTS[status],
        verb: `dashboard.activity.status.${status}`,
      };
    }
  }
}

type ActivityCardProps = {
  events: DashboardEvent[];
  /** Returns the function that opens the event's target, or nothing when the role cannot. */
  getOpener: (event: DashboardEvent) => (() => void) | undefined;
};

export function ActivityCard({ events, getOpener }: ActivityCardProps) {
  const t = useTranslation();
  const { formatAge } = useFormatters();
  const getMemberName = useMemberNames();
  return (
    <Card title={t("dashboard.activity.title")}>
      {events.length === 0 && <Text tone="textSecondary">{t("dashboard.activity.empty")}</Text>}
      {events.map((event) => {
        const { icon, tint, verb } = getEventAppearance(event);
        const { report, projectName } = event;
        return (
          <TimelineItem
            key={event.id}
            icon={icon}
            tint={tint}
            time={formatAge(event.at)}
            onPress={getOpener(event)}
          >
            <Text variant="detail" numberOfLines={3}>
              <Text variant="label">{getMemberName(event.actorId)}</Text> {t(verb)}{" "}
              <Text variant="label">{report ? `#${report.number}` : projectName}</Text>{" "}
              {report?.title}
            </Text>
          </TimelineItem>
        );
      })}
    </Card>
  );
}
