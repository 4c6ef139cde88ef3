import { StyleSheet, View } from "react-native";

import { ReportSummaryView } from "@/components/reports/report-summary-view";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { getMergeError, type ReportFormValues, toCommentBody } from "@/domain/report-form";
import type { NearbyReport } from "@/domain/report-map";
import { useReport } from "@/hooks/use-report";
import { useTranslation } from "@/hooks/use-translation";

type DuplicateCardProps = {
  duplicate: NearbyReport;
  values: ReportFormValues;
  onView: () => void;
  onAdd: () => void;
};

export function DuplicateCard({ duplicate, values, onView, onAdd }: DuplicateCardProps) {
  const t = useTranslation();
  const { report } = useReport(duplicate.clientId);
  const mergeError = report && getMergeError(values, report.photos.length);
  const hasContent = values.addedPhotos.length > 0 || toCommentBody(values) !== "";

  return (
    <Card>
      <ReportSummaryView report={duplicate} origin={values.location} />
      {mergeError && (
        <Text variant="detail" tone="warning">
          {t(`editor.duplicates.${mergeError}`)}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          label={t("editor.duplicates.view")}
          variant="secondary"
          isCompact
          onPress={onView}
          style={styles.action}
        />
        {hasContent && (
          <Button
            label={t("editor.duplicates.add")}
            isCompact
            isDisabled={!report || mergeError !== null}
            onPress={onAdd}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
  action: { flexGrow: 1 },
});
