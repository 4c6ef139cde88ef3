import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/layout";
import type { ReportComment } from "@/domain/report";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useFormatters } from "@/hooks/use-formatters";
import { useMemberNames } from "@/hooks/use-members";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

export function CommentBubble({ comment }: { comment: ReportComment }) {
  const t = useTranslation();
  const styles = useBubbleStyles();
  const { colors } = useTheme();
  const getMemberName = useMemberNames();
  const { formatInstant } = useFormatters();
  const isOwn = comment.authorId === useCurrentMember().user.id;
  return (
    <View testID="comment" style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        {!isOwn && (
          <Text variant="metaStrong" tone="primary">
            {getMemberName(comment.authorId)}
          </Text>
        )}
        <Text selectable color={isOwn ? colors.onPrimary : colors.text}>
          {comment.body}
        </Text>
      </View>
      {comment.isPending ? (
        <View style={styles.state}>
          <Icon name="cloud-upload-outline" size={14} tone="warning" />
          <Text variant="metaStrong" tone="warning">
            {t("common.waitingToSync")}
          </Text>
        </View>
      ) : (
        <Text variant="meta" tone="textSecondary" style={styles.state}>
          {formatInstant(comment.createdAt)}
        </Text>
      )}
    </View>
  );
}

export const useBubbleStyles = createThemedStyles((colors) => ({
  message: { alignItems: "flex-start", gap: 3 },
  ownMessage: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "85%",
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.list,
    borderRadius: RADII.bubble,
    borderWidth: 1,
  },
  otherBubble: {
    borderBottomLeftRadius: 4,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  ownBubble: {
    borderBottomRightRadius: 4,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  failedBubble: {
    borderBottomRightRadius: 4,
    borderColor: colors.error,
    backgroundColor: colors.card,
  },
  state: { flexDirection: "row", alignItems: "center", gap: 4, paddingHorizontal: 4 },
}));
