import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import type { Dashboard } from "@/api/dashboard";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

const BAR_HEIGHT = 12;
// Keeps the smallest category visible beside the largest.
const MIN_BAR_PERCENT = 3;

export function CategoryCard({ categories }: Pick<Dashboard, "categories">) {
  const t = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const largestCount = Math.max(...categories.map(({ reportCount }) => reportCount));
  // One width for all values gives all bars the same scale.
  const valueWidth = formatNumber(largestCount).length * 10;

  return (
    <Card title={t("dashboard.categories")}>
      {categories.map(({ category, reportCount }) => {
        const label = t(`common.category.${category}`);
        const value = formatNumber(reportCount);
        const percent = Math.max(MIN_BAR_PERCENT, (100 * reportCount) / largestCount);
        return (
          <View
            key={category}
            accessible
            role="img"
            aria-label={`${label}: ${value}`}
            style={styles.row}
          >
            <Text variant="detail" style={styles.label}>
              {label}
            </Text>
            <View style={styles.bar}>
              {reportCount > 0 && (
                <Svg width="100%" height={BAR_HEIGHT}>
                  <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={4} fill={colors.primary} />
                </Svg>
              )}
            </View>
            <Text variant="label" style={[styles.value, { minWidth: valueWidth }]}>
              {value}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.inline },
  label: { width: "47%", minWidth: 130 },
  bar: { flex: 1 },
  value: { textAlign: "right" },
});
