import { View } from "react-native";

import { useBubbleStyles } from "@/components/report-detail/comment-bubble";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { OutboxItemOf } from "@/domain/outbox";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useReportActions } from "@/hooks/use-report-actions";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export function FailedCommentBubble({ item }: { item: OutboxItemOf<"comment"> }) {
  const t = useTranslation();
  const styles = useBubbleStyles();
  const getErrorMessage = useErrorMessage();
  const { retryItems } = useReportActions();
  const { showError } = useToast();
  return (
    <View testID="comment" style={[styles.message, styles.ownMessage]}>
      <View style={[styles.bubble, styles.failedBubble]}>
        <Text selectable>{item.payload.body}</Text>
      </View>
      <Text variant="metaStrong" tone="error" style={styles.state}>
        {`${t("common.syncFailed")} · ${getErrorMessage(item.lastError?.code)}`}
      </Text>
      <Button
        label={t("common.retry")}
        icon="refresh"
        variant="secondary"
        isCompact
        onPress={() => retryItems([item]).catch(showError)}
      />
    </View>
  );
}
