import { View } from "react-native";

import type { InboxItem } from "@/api/inbox";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { TintName } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import { useFormatters } from "@/hooks/use-formatters";
import { useMemberNames } from "@/hooks/use-members";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

const APPEARANCE_BY_TYPE: Record<InboxItem["type"], { icon: IconName; tint: TintName }> = {
  assignment: { icon: "person-add-outline", tint: "blue" },
  comment: { icon: "chatbubble-outline", tint: "violet" },
  work_returned: { icon: "arrow-undo-outline", tint: "amber" },
  urgent_report: { icon: "flash", tint: "red" },
};

export function InboxRow({ item, onPress }: { item: InboxItem; onPress: () => void }) {
  const t = useTranslation();
  const styles = useStyles();
  const getMemberName = useMemberNames();
  const { formatAge } = useFormatters();
  const { icon, tint } = APPEARANCE_BY_TYPE[item.type];
  const isUnread = item.readAt === null;
  const event = t(`inbox.event.${item.type}`, { name: getMemberName(item.actorId) });
  const report = `#${item.reportNumber} ${item.reportTitle}`;
  const age = formatAge(item.createdAt);
  const label = [isUnread && t("inbox.unread"), event, report, item.excerpt, age].filter(Boolean);

  return (
    <Card accessibilityLabel={label.join(", ")} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tint={isUnread ? tint : "slate"} size={44} />
      <View style={styles.texts}>
        <Text variant={isUnread ? "label" : "detail"} tone="textSecondary">
          {event}
        </Text>
        <Text variant={isUnread ? "rowTitle" : "body"} numberOfLines={2}>
          {report}
        </Text>
        {item.excerpt && (
          <Text variant="detail" numberOfLines={3}>
            “{item.excerpt}”
          </Text>
        )}
        <Text variant="meta" tone="textSecondary">
          {age}
        </Text>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", gap: 12, marginBottom: SPACING.list },
  texts: { flex: 1, gap: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
