import { View } from "react-native";

import {
  ReportSummaryView,
  type ReportSummaryViewProps,
} from "@/components/reports/report-summary-view";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADII } from "@/constants/layout";
import type { ReportSummary } from "@/domain/report";
import { createThemedStyles } from "@/hooks/use-theme";

type ReportRowProps = Pick<ReportSummaryViewProps, "report" | "origin"> & {
  /** Defined only while the list is selecting; the row is then a checkbox. */
  isSelected?: boolean;
  onPress: (report: ReportSummary) => void;
  onLongPress?: (report: ReportSummary) => void;
};

export function ReportRow({ report, origin, isSelected, onPress, onLongPress }: ReportRowProps) {
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const checkbox = (
    <View style={styles.checkbox}>
      <Icon
        name={isSelected ? "checkbox" : "square-outline"}
        size={26}
        tone={isSelected ? "primary" : "textSecondary"}
      />
    </View>
  );
  return (
    <Touchable
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      onPress={() => onPress(report)}
      onLongPress={onLongPress && (() => onLongPress(report))}
      style={[styles.row, isSelected && styles.selected]}
    >
      <ReportSummaryView
        report={report}
        origin={origin}
        thumbnailOverlay={isSelecting && checkbox}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    padding: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  checkbox: {
    position: "absolute",
    top: -4,
    left: -4,
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    backgroundColor: colors.card,
  },
}));
