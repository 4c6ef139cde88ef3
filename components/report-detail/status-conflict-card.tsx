import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { NoteQuote } from "@/components/report-detail/note-quote";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import type { OutboxItemOf } from "@/domain/outbox";
import { useReportActions } from "@/hooks/use-report-actions";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

/** A status change that lost to a colleague's. Its note can still be posted as a comment. */
export function StatusConflictCard({ item }: { item: OutboxItemOf<"status"> }) {
  const t = useTranslation();
  const { editReport, discardItems } = useReportActions();
  const { showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { to, note } = item.payload;
  const resolution = useMutation({
    mutationFn: async (comment: string | null) => {
      if (comment) await editReport(item.reportClientId, { comment });
      await discardItems([item]);
    },
    onError: showError,
  });

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon="swap-horizontal" tint="amber" />
        <View style={styles.texts}>
          <Text variant="rowTitle">{t("detail.conflict.title")}</Text>
          <Text variant="detail" tone="textSecondary">
            {t("detail.conflict.description", { status: t(`common.status.${to}`) })}
          </Text>
        </View>
      </View>
      {note && <NoteQuote note={note} />}
      <View style={styles.buttons}>
        <Button
          label={t(note ? "common.discard" : "detail.conflict.dismiss")}
          variant={note ? "secondaryDestructive" : "secondary"}
          isCompact
          onPress={() => (note ? setIsConfirming(true) : resolution.mutate(null))}
          style={styles.button}
        />
        {note && (
          <Button
            label={t("detail.conflict.postNote")}
            variant="secondary"
            isCompact
            isDisabled={resolution.isPending}
            onPress={() => resolution.mutate(note)}
            style={styles.button}
          />
        )}
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t("sync.discardTitle")}
          description={t("sync.discardDescription")}
          confirmLabel={t("common.discard")}
          onConfirm={() => resolution.mutate(null)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: 12 },
  texts: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
  button: { flexGrow: 1, flexShrink: 1 },
});
