import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PriorityLabel } from "@/components/reports/priority-label";
import { formatReportNumber, useDueLabel } from "@/components/reports/report-labels";
import { ReportThumbnail } from "@/components/reports/report-thumbnail";
import { StatusBadge } from "@/components/reports/status-badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { getDistanceM } from "@/domain/geo";
import type { ReportSummary } from "@/domain/report";
import type { Coordinates } from "@/domain/types";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useProjectNames } from "@/hooks/use-projects";
import { useTranslation } from "@/hooks/use-translation";

export type ReportSummaryViewProps = {
  report: ReportSummary;
  /** Adds the report's distance from here. */
  origin?: Coordinates | null;
  /** Drawn over the thumbnail. */
  thumbnailOverlay?: ReactNode;
};

/** A report's thumbnail and three lines, for list rows and cards. */
export function ReportSummaryView({ report, origin, thumbnailOverlay }: ReportSummaryViewProps) {
  const t = useTranslation();
  const getProjectName = useProjectNames();
  const { formatDistance } = useFormatters();
  const isNarrow = useIsNarrow();
  const distance = origin ? `${formatDistance(getDistanceM(origin, report))} · ` : "";
  return (
    <View style={styles.summary}>
      <View>
        <ReportThumbnail report={report} size={isNarrow ? 48 : 72} />
        {thumbnailOverlay}
      </View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="metaStrong" tone="textSecondary">
            {formatReportNumber(t, report.number)}
          </Text>
          <View style={styles.priority}>
            <PriorityLabel priority={report.priority} isGlyphOnly={isNarrow} />
          </View>
          <StatusBadge status={report.status} />
        </View>
        <Text variant="rowTitle" numberOfLines={2}>
          {report.title}
        </Text>
        <View style={styles.line}>
          <Text variant="meta" tone="textSecondary" numberOfLines={1} style={styles.project}>
            {distance + getProjectName(report.projectId)}
          </Text>
          <AttentionLabel report={report} />
        </View>
      </View>
    </View>
  );
}

/** The sync state while the server lacks something of the report, and otherwise its due date. */
function AttentionLabel({ report }: { report: ReportSummary }) {
  const t = useTranslation();
  const due = useDueLabel()(report);
  if (report.syncState === "synced") {
    if (!due) return null;
    return (
      <Text variant={due.tone === "error" ? "metaStrong" : "meta"} tone={due.tone}>
        {due.text}
      </Text>
    );
  }
  const hasFailed = report.syncState === "failed";
  const tone = hasFailed ? "error" : "warning";
  return (
    <View style={styles.syncState}>
      <Icon
        name={hasFailed ? "alert-circle-outline" : "cloud-upload-outline"}
        size={15}
        tone={tone}
      />
      <Text variant="metaStrong" tone={tone} style={styles.syncLabel}>
        {t(hasFailed ? "common.syncFailed" : "common.waitingToSync")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 12 },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.inline },
  priority: { flexGrow: 1 },
  project: { flexGrow: 1, flexShrink: 1, flexBasis: 70 },
  syncLabel: { flexShrink: 1 },
  syncState: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 3 },
});
