import { View } from "react-native";

import { CELL_MARGIN } from "@/components/plan/week-columns";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, TOUCH_TARGET } from "@/constants/layout";
import { BUSY_DAY_REPORT_COUNT } from "@/domain/week-plan";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

type DayCellProps = {
  label: string;
  reportCount: number;
  /** A tap schedules the selected report here. */
  isTarget: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function DayCell({ label, reportCount, isTarget, isDisabled, onPress }: DayCellProps) {
  const styles = useStyles();
  const { tints } = useTheme().colors;
  const tint = reportCount >= BUSY_DAY_REPORT_COUNT ? tints.amber : tints.emerald;
  const fill = { backgroundColor: tint.background, borderColor: tint.background };
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.cell}>
      <View style={[styles.box, reportCount > 0 && fill, isTarget && styles.target]}>
        {reportCount > 0 ? (
          <Text variant="rowTitle" color={tint.text} maxFontSizeMultiplier={1.3}>
            {reportCount}
          </Text>
        ) : (
          isTarget && <Icon name="add" tone="primary" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, height: TOUCH_TARGET, padding: CELL_MARGIN },
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  target: { borderColor: colors.primary },
}));
