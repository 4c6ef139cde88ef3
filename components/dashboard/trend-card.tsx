import clamp from "lodash/clamp";
import sum from "lodash/sum";
import { useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import type { Dashboard } from "@/api/dashboard";
import { LineChart, type Series } from "@/components/dashboard/line-chart";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { useTranslation } from "@/hooks/use-translation";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function LegendItem({ series, value }: { series: Series; value: string }) {
  return (
    <View style={styles.legendItem}>
      <Svg aria-hidden width={14} height={4}>
        <Line
          x2={14}
          y1={2}
          y2={2}
          stroke={series.color}
          strokeWidth={3}
          strokeDasharray={series.dashes}
        />
      </Svg>
      <Text variant="meta" tone="textSecondary">
        {series.name} <Text variant="metaStrong">{value}</Text>
      </Text>
    </View>
  );
}

/** Created against completed reports. The legend shows the totals, or the day that was touched. */
export function TrendCard({ days }: Pick<Dashboard, "days">) {
  const t = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const created: Series = {
    name: t("dashboard.trend.created"),
    values: days.map((day) => day.createdCount),
    color: colors.priorityText.normal,
    dashes: "5 3",
  };
  const completed: Series = {
    name: t("dashboard.trend.completed"),
    values: days.map((day) => day.completedCount),
    color: colors.primary,
  };
  const lastIndex = days.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;

  const formatValue = ({ values }: Series, index: number | null) =>
    formatNumber(index === null ? sum(values) : (values[index] ?? 0));
  const formatValues = (index: number | null) => ({
    created: formatValue(created, index),
    completed: formatValue(completed, index),
  });
  function formatDayAt(index: number, pattern: string): string {
    const day = days[index]?.day ?? today;
    return day === today ? t("common.today") : formatDate(day, pattern);
  }
  function adjustSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    setSelectedIndex(clamp(currentIndex + step, 0, lastIndex));
  }

  const dayLabel = formatDayAt(currentIndex, "EEEE d MMM");
  const totalsAction = {
    label: t("dashboard.trend.showTotals"),
    onPress: () => setSelectedIndex(null),
  };
  return (
    <Card
      title={selectedIndex === null ? t("dashboard.trend.title") : dayLabel}
      action={selectedIndex === null ? undefined : totalsAction}
    >
      <View style={styles.legend}>
        <LegendItem series={created} value={formatValue(created, selectedIndex)} />
        <LegendItem series={completed} value={formatValue(completed, selectedIndex)} />
      </View>
      <View
        accessible
        role="slider"
        aria-label={t("dashboard.trend.summary", formatValues(null))}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={currentIndex}
        aria-valuetext={t("dashboard.trend.readout", {
          day: dayLabel,
          ...formatValues(currentIndex),
        })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustSelection}
      >
        <LineChart
          series={[created, completed]}
          axisLabels={[0, days.length / 2, lastIndex].map((index) => formatDayAt(index, "d MMM"))}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, marginTop: -6 },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 5 },
});
