import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ReportRow } from "@/components/reports/report-row";
import { Chip, ChipRow } from "@/components/ui/chip";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import type { ReportSummary } from "@/domain/report";
import { PLAN_QUEUES, type PlanQueue } from "@/domain/week-plan";
import { useFormatters } from "@/hooks/use-formatters";
import { useReportCount, useReportSummaries } from "@/hooks/use-report-list";
import { useTranslation } from "@/hooks/use-translation";

const MAX_ROW_COUNT = 30;
const QUEUES = Object.keys(PLAN_QUEUES) as PlanQueue[];

type QueueChipProps = { queue: PlanQueue; isSelected: boolean; onPress: () => void };

function QueueChip({ queue, ...props }: QueueChipProps) {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const reportCount = useReportCount(PLAN_QUEUES[queue]).data ?? 0;
  return (
    <Chip
      role="radio"
      label={`${t(`plan.queue.${queue}`)} ${formatNumber(reportCount)}`}
      {...props}
    />
  );
}

type QueueSheetProps = {
  title: string;
  onSelect: (report: ReportSummary) => void;
  onClose: () => void;
};

/** Chooses one of the reports that need a day and a person, most urgent first. */
export function QueueSheet({ title, onSelect, onClose }: QueueSheetProps) {
  const t = useTranslation();
  const [selectedQueue, setSelectedQueue] = useState<PlanQueue>("unplanned");
  const [search, setSearch] = useState("");
  const filter = { ...PLAN_QUEUES[selectedQueue], search };
  const reports = useReportSummaries(filter, { by: "priority" }, MAX_ROW_COUNT).data;

  function selectReport(report: ReportSummary): void {
    onClose();
    onSelect(report);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.fullWidth}>
        <ChipRow>
          {QUEUES.map((queue) => (
            <QueueChip
              key={queue}
              queue={queue}
              isSelected={queue === selectedQueue}
              onPress={() => setSelectedQueue(queue)}
            />
          ))}
        </ChipRow>
      </View>
      <SearchField placeholder={t("plan.searchReports")} value={search} onChange={setSearch} />
      {reports?.length === 0 && (
        <Text tone="textSecondary">
          {t(search ? "plan.noReportMatch" : `plan.queueEmpty.${selectedQueue}`)}
        </Text>
      )}
      {reports?.map((report) => (
        <ReportRow key={report.clientId} report={report} onPress={selectReport} />
      ))}
      {reports?.length === MAX_ROW_COUNT && (
        <Text variant="detail" tone="textSecondary">
          {t("common.searchForMore")}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SPACING.screen } });
