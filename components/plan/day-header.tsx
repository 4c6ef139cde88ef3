import { View } from "react-native";

import { CELL_MARGIN, WeekColumns } from "@/components/plan/week-columns";
import { Text } from "@/components/ui/text";
import { RADII } from "@/constants/layout";
import type { IsoDate } from "@/domain/types";
import { useFormatters } from "@/hooks/use-formatters";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";

/** Hidden from screen readers, because each cell names its day. */
export function DayHeader({ days }: { days: IsoDate[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <View aria-hidden style={styles.header}>
      <WeekColumns>
        {days.map((day) => {
          const color = day === today ? colors.onPrimary : undefined;
          return (
            <View key={day} style={[styles.day, day === today && styles.today]}>
              <Text variant="meta" tone="textSecondary" color={color} maxFontSizeMultiplier={1.3}>
                {formatDate(day, "EEEEEE")}
              </Text>
              <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
                {formatDate(day, "d")}
              </Text>
            </View>
          );
        })}
      </WeekColumns>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingBottom: 4, borderBottomWidth: 1, borderColor: colors.border },
  day: {
    flex: 1,
    alignItems: "center",
    marginHorizontal: CELL_MARGIN,
    paddingVertical: 2,
    borderRadius: RADII.button,
  },
  today: { backgroundColor: colors.primary },
}));
