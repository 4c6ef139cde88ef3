import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DimensionSheet } from "@/components/report-filters/dimension-sheet";
import {
  type FilterDimension,
  type FilterDimensionKey,
  type FilterProps,
  getSelectedLabels,
  useFilterDimensions,
} from "@/components/report-filters/use-filter-dimensions";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { PickerField } from "@/components/ui/picker-field";
import { Sheet } from "@/components/ui/sheet";
import { SPACING } from "@/constants/layout";
import { toggleValue } from "@/domain/toggle-value";
import { useTranslation } from "@/hooks/use-translation";

const INLINE_DIMENSIONS: FilterDimensionKey[] = ["status", "priority"];

type FilterSheetProps = FilterProps & {
  /** Limits the sheet to these dimensions; by default it offers every criterion. */
  dimensionKeys?: FilterDimensionKey[];
  onClose: () => void;
};

/** Edits a report filter. Each choice applies at once. */
export function FilterSheet({ filter, onChange, dimensionKeys, onClose }: FilterSheetProps) {
  const t = useTranslation();
  const dimensions = useFilterDimensions({ filter, onChange }).filter(
    ({ key }) => dimensionKeys?.includes(key) ?? true,
  );
  const [openKey, setOpenKey] = useState<FilterDimensionKey | null>(null);
  const openDimension = dimensions.find(({ key }) => key === openKey);

  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={t("common.clearFilters")}
        variant="secondary"
        onPress={() => onChange({ search: filter.search })}
        style={styles.button}
      />
      <Button label={t("common.done")} onPress={onClose} style={styles.button} />
    </View>
  );

  return (
    <Sheet title={t("reports.filter.title")} onClose={onClose} footer={buttons}>
      {dimensions.map((dimension) =>
        INLINE_DIMENSIONS.includes(dimension.key) ? (
          <InlineDimension key={dimension.key} dimension={dimension} />
        ) : (
          <PickerField
            key={dimension.key}
            label={dimension.label}
            valueLabel={getSelectedLabels(dimension).join(", ") || undefined}
            placeholder={t("reports.filter.any")}
            onPress={() => setOpenKey(dimension.key)}
          />
        ),
      )}
      {!dimensionKeys && (
        <ChipGroup label={t("reports.filter.period")}>
          <Chip
            role="checkbox"
            label={t("reports.filter.overdue")}
            isSelected={filter.isOverdue}
            onPress={() => onChange({ ...filter, isOverdue: !filter.isOverdue })}
          />
          <Chip
            role="checkbox"
            label={t("reports.filter.completedThisWeek")}
            isSelected={filter.isCompletedThisWeek}
            onPress={() =>
              onChange({ ...filter, isCompletedThisWeek: !filter.isCompletedThisWeek })
            }
          />
        </ChipGroup>
      )}
      {openDimension && (
        <DimensionSheet dimension={openDimension} onClose={() => setOpenKey(null)} />
      )}
    </Sheet>
  );
}

function InlineDimension({ dimension }: { dimension: FilterDimension }) {
  return (
    <ChipGroup label={dimension.label}>
      {dimension.options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          icon={icon}
          isSelected={dimension.values.includes(value)}
          onPress={() => dimension.onChange(toggleValue(dimension.values, value))}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.list },
  button: { flexGrow: 1 },
});
