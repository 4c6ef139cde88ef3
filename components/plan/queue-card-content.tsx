import { StyleSheet, View } from "react-native";

import { PriorityLabel } from "@/components/reports/priority-label";
import { formatReportNumber } from "@/components/reports/report-labels";
import { Text } from "@/components/ui/text";
import type { ReportSummary } from "@/domain/report";
import { useProjectNames } from "@/hooks/use-projects";
import { useTranslation } from "@/hooks/use-translation";

type QueuedReport = Pick<ReportSummary, "number" | "title" | "priority" | "projectId">;

/** A report in two short lines, for the tray. */
export function QueueCardContent({ report }: { report: QueuedReport }) {
  const t = useTranslation();
  const getProjectName = useProjectNames();
  return (
    <>
      <View style={styles.labels}>
        <Text variant="metaStrong" tone="textSecondary">
          {formatReportNumber(t, report.number)}
        </Text>
        <PriorityLabel priority={report.priority} />
        <Text variant="meta" tone="textSecondary" numberOfLines={1} style={styles.project}>
          {report.projectId && getProjectName(report.projectId)}
        </Text>
      </View>
      <Text variant="label" numberOfLines={1}>
        {report.title}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", alignItems: "center", gap: 6 },
  project: { flex: 1 },
});
