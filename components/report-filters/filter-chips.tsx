import { type ReactNode, useState } from "react";

import { DimensionSheet } from "@/components/report-filters/dimension-sheet";
import {
  type FilterDimension,
  type FilterDimensionKey,
  type FilterProps,
  getSelectedLabels,
  useFilterDimensions,
} from "@/components/report-filters/use-filter-dimensions";
import { Chip, ChipRow } from "@/components/ui/chip";
import { toggleValue } from "@/domain/toggle-value";
import { useCurrentMember, usePermission } from "@/hooks/use-current-member";
import { useTranslation } from "@/hooks/use-translation";

function getChipLabel(dimension: FilterDimension): string {
  const labels = getSelectedLabels(dimension);
  if (labels.length > 1) return `${dimension.label} · ${labels.length}`;
  return labels[0] ?? dimension.label;
}

export function FilterChips({ filter, onChange, leading }: FilterProps & { leading?: ReactNode }) {
  const t = useTranslation();
  const { user } = useCurrentMember();
  const canBeAssigned = usePermission("contribute");
  const dimensions = useFilterDimensions({ filter, onChange });
  const [openKey, setOpenKey] = useState<FilterDimensionKey | null>(null);
  const openDimension = dimensions.find(({ key }) => key === openKey);
  const assigneeIds = filter.assigneeIds ?? [];
  const isAssignedToMe = assigneeIds.includes(user.id);

  function renderRemovableChip(key: "isOverdue" | "isCompletedThisWeek", label: string) {
    if (!filter[key]) return null;
    const removeCriterion = () => onChange({ ...filter, [key]: false });
    return (
      <Chip
        role="checkbox"
        isSelected
        label={label}
        trailingIcon="close"
        onPress={removeCriterion}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {leading}
        {renderRemovableChip("isOverdue", t("reports.filter.overdue"))}
        {renderRemovableChip("isCompletedThisWeek", t("reports.filter.completedThisWeek"))}
        {canBeAssigned && (
          <Chip
            role="checkbox"
            label={t("reports.filter.assignedToMe")}
            icon={isAssignedToMe ? "checkmark" : undefined}
            isSelected={isAssignedToMe}
            onPress={() => onChange({ ...filter, assigneeIds: toggleValue(assigneeIds, user.id) })}
          />
        )}
        {dimensions.map((dimension) => (
          <Chip
            key={dimension.key}
            label={getChipLabel(dimension)}
            trailingIcon="chevron-down"
            isSelected={dimension.values.length > 0}
            onPress={() => setOpenKey(dimension.key)}
          />
        ))}
      </ChipRow>
      {openDimension && (
        <DimensionSheet dimension={openDimension} onClose={() => setOpenKey(null)} />
      )}
    </>
  );
}
