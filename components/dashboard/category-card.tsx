import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import type { Dashboard } from "@/api/dashboard";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeFont } from "@/hooks/use-has-large-font";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

const BAR_HEIGHT = 12;
// Keeps the smallest category visible beside the largest.
const MIN_BAR_PERCENT = 3;

export function CategoryCard({ categories }: Pick<Dashboard, "categories">) {
  const t = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const hasLargeFont = useHasLargeFont();
  const largestCount = Math.max(...categories.map(({ reportCount }) => reportCount));
  // One width for all values gives all bars the same scale.
  const valueWidth = formatNumber(largestCount).length * (hasLargeFont ? 20 : 10);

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
            <Text variant="detail" style={[styles.label, hasLargeFont && styles.fullLine]}>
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
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.inline },
  label: { width: "47%", minWidth: 130 },
  fullLine: { width: "100%" },
  bar: { flex: 1 },
  value: { textAlign: "right" },
});
