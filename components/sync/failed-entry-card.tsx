import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { EntryCard } from "@/components/sync/entry-card";
import { EntryContent } from "@/components/sync/entry-content";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { SPACING } from "@/constants/layout";
import type { OutboxEntry } from "@/domain/outbox";
import { usePermission } from "@/hooks/use-current-member";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useReportActions } from "@/hooks/use-report-actions";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

type FailedEntryCardProps = { entry: OutboxEntry; onNavigate: () => void };

export function FailedEntryCard({ entry, onNavigate }: FailedEntryCardProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { showError } = useToast();
  const { retryItems, discardItems } = useReportActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const canContribute = usePermission("contribute");
  const isCreation = entry.kind === "report";

  function openEditor(): void {
    onNavigate();
    navigation.navigate("ReportEditor", { clientId: entry.reportClientId });
  }

  return (
    <EntryCard
      entry={entry}
      description={`${t(`sync.kind.${entry.kind}`)} · ${getErrorMessage(entry.lastError?.code)}`}
    >
      <EntryContent entry={entry} />
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondaryDestructive"
          label={t("common.discard")}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        {canContribute && isCreation && entry.lastError?.isRefusal && (
          <Button
            isCompact
            variant="secondary"
            label={t("sync.correct")}
            onPress={openEditor}
            style={styles.button}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t("sync.retry")}
          onPress={() => retryItems([entry]).catch(showError)}
          style={styles.button}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t(isCreation ? "sync.discardReportTitle" : "sync.discardTitle")}
          description={t(isCreation ? "sync.discardReportDescription" : "sync.discardDescription")}
          confirmLabel={t("common.discard")}
          onConfirm={() => discardItems([entry]).catch(showError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
  button: { flexGrow: 1 },
});
