import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CommentBubble } from "@/components/report-detail/comment-bubble";
import { FailedCommentBubble } from "@/components/report-detail/failed-comment-bubble";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { isOfKind } from "@/domain/outbox";
import type { Report } from "@/domain/report";
import { usePermission } from "@/hooks/use-current-member";
import { useTranslation } from "@/hooks/use-translation";

const PAGE_SIZE = 30;

export function CommentThread({ report, onLayout }: { report: Report; onLayout: () => void }) {
  const t = useTranslation();
  const canComment = usePermission("contribute");
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const failedComments = report.failedItems.filter(isOfKind("comment"));
  return (
    <View onLayout={onLayout} style={styles.thread}>
      <Text role="heading" variant="heading">
        {t("detail.comments.title")}
      </Text>
      {report.comments.length + failedComments.length === 0 && (
        <Text tone="textSecondary">
          {t(canComment ? "detail.comments.empty" : "detail.comments.emptyReadOnly")}
        </Text>
      )}
      {report.comments.length > shownCount && (
        <Button
          label={t("detail.comments.showEarlier")}
          variant="plain"
          isCompact
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {report.comments.slice(-shownCount).map((comment) => (
        <CommentBubble key={comment.clientId} comment={comment} />
      ))}
      {failedComments.map((item) => (
        <FailedCommentBubble key={item.clientId} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ thread: { gap: SPACING.list, marginTop: 4 } });
