import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { PressedCell } from "@/components/plan/crew-member-row";
import { QueueSheet } from "@/components/plan/queue-sheet";
import { ReportSummaryView } from "@/components/reports/report-summary-view";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { isUnfinished } from "@/domain/report-access";
import { getCellFilter } from "@/domain/week-plan";
import { useReportList } from "@/hooks/use-report-list";
import { useTranslation } from "@/hooks/use-translation";
import { useCellLabel, useScheduleReport } from "@/hooks/use-week-plan";

type DaySheetProps = {
  cell: PressedCell;
  onOpen: (clientId: string) => void;
  onMove: (clientId: string) => void;
  onClose: () => void;
};

/** One person's reports on one day. */
export function DaySheet({ cell, onOpen, onMove, onClose }: DaySheetProps) {
  const t = useTranslation();
  const title = useCellLabel()(cell);
  const scheduleReport = useScheduleReport();
  const { reports, totalCount, isLoading, loadNext } = useReportList(getCellFilter(cell), {
    by: "priority",
  });
  const [isAdding, setIsAdding] = useState(false);

  const addButton = cell.canSchedule && (
    <Button label={t("plan.addReport")} icon="add" onPress={() => setIsAdding(true)} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={addButton}>
      {!isLoading && totalCount === 0 && <Text tone="textSecondary">{t("plan.dayEmpty")}</Text>}
      {reports.map((report) => (
        <Card key={report.clientId}>
          <ReportSummaryView report={report} />
          <View style={styles.actions}>
            <Button
              label={t("plan.open")}
              accessibilityLabel={t("plan.openReport", { title: report.title })}
              variant="secondary"
              isCompact
              onPress={() => onOpen(report.clientId)}
              style={styles.action}
            />
            {isUnfinished(report.status) && (
              <Button
                label={t("plan.move")}
                accessibilityLabel={t("plan.moveReport", { title: report.title })}
                variant="secondary"
                isCompact
                onPress={() => onMove(report.clientId)}
                style={styles.action}
              />
            )}
          </View>
        </Card>
      ))}
      {reports.length < totalCount && (
        <Button label={t("common.showMore")} variant="plain" isCompact onPress={loadNext} />
      )}
      {isAdding && (
        <QueueSheet
          title={title}
          onSelect={(report) => scheduleReport(report, cell)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.inline },
  action: { flexGrow: 1 },
});
