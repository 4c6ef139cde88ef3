import { StyleSheet, View } from "react-native";

import { PriorityLabel } from "@/components/reports/priority-label";
import { StatusBadge } from "@/components/reports/status-badge";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import type { Report } from "@/domain/report";
import { useTranslation } from "@/hooks/use-translation";

export function ReportHeading({ report }: { report: Report }) {
  const t = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={styles.labels}>
        <View testID="report-status">
          <StatusBadge status={report.status} />
        </View>
        <PriorityLabel priority={report.priority} />
        <Text variant="meta" tone="textSecondary">
          {t(`common.category.${report.category}`)}
        </Text>
      </View>
      <Text role="heading" variant="subtitle" selectable>
        {report.title}
      </Text>
      {report.description !== "" && (
        <Text tone="textSecondary" selectable>
          {report.description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.inline,
    rowGap: 4,
  },
});
