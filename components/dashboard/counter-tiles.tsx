import { StyleSheet, View } from "react-native";

import type { Dashboard } from "@/api/dashboard";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { TintName } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { COUNTER_FILTERS } from "@/domain/counter-filters";
import type { ReportFilter } from "@/domain/report-filter";
import { useFormatters } from "@/hooks/use-formatters";
import { useTranslation } from "@/hooks/use-translation";

type Counters = Dashboard["counters"];
type Tile = { key: keyof Counters; icon: IconName; tint: TintName };

const TILES: Tile[] = [
  { key: "openCount", icon: "file-tray-outline", tint: "blue" },
  { key: "inProgressCount", icon: "construct-outline", tint: "amber" },
  { key: "overdueCount", icon: "alarm-outline", tint: "red" },
  { key: "completedThisWeekCount", icon: "checkmark-done", tint: "emerald" },
];

type CounterTilesProps = {
  counters: Counters;
  onOpen: (filter: ReportFilter, title: string) => void;
};

export function CounterTiles({ counters, onOpen }: CounterTilesProps) {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.grid}>
      {TILES.map(({ key, icon, tint }) => {
        const label = t(`dashboard.counter.${key}`);
        const value = formatNumber(counters[key]);
        return (
          <Card
            key={key}
            accessibilityLabel={`${label}: ${value}`}
            onPress={() => onOpen(COUNTER_FILTERS[key], label)}
            style={styles.tile}
          >
            <View style={styles.valueRow}>
              <Text
                variant={value.length > 4 ? "heading" : "title"}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.value}
              >
                {value}
              </Text>
              <IconTile icon={icon} tint={tint} size={32} isRound />
            </View>
            <Text variant="control" tone="textSecondary" style={styles.label}>
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.list },
  tile: { flexBasis: "40%", flexGrow: 1, gap: 0, paddingVertical: 12 },
  valueRow: { flexDirection: "row", alignItems: "center" },
  value: { flex: 1 },
  label: { fontSize: 13 },
});
