import { useState } from "react";

import { useReportOptions } from "@/components/reports/use-report-options";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { DateField } from "@/components/ui/date-field";
import { MultiOptionSheet } from "@/components/ui/option-sheet";
import { PickerField } from "@/components/ui/picker-field";
import { SelectField } from "@/components/ui/select-field";
import {
  type ExportFilters,
  getPeriodRange,
  isRangeReversed,
  type Period,
  PERIODS,
} from "@/domain/export-filters";
import { useToday } from "@/hooks/use-today";
import { useTranslation } from "@/hooks/use-translation";

const DATE_BASES = ["created", "completed"] as const;

type ExportFilterFieldsProps = {
  filters: ExportFilters;
  onChange: (changes: Partial<ExportFilters>) => void;
};

export function ExportFilterFields({ filters, onChange }: ExportFilterFieldsProps) {
  const t = useTranslation();
  const today = useToday();
  const { projects, statuses } = useReportOptions();
  const [period, setPeriod] = useState<Period>("all");
  const [isStatusSheetOpen, setIsStatusSheetOpen] = useState(false);
  const statusNames = filters.status.map((status) => t(`common.status.${status}`)).join(", ");

  function selectPeriod(selectedPeriod: Period): void {
    setPeriod(selectedPeriod);
    if (selectedPeriod !== "custom") onChange(getPeriodRange(selectedPeriod, today));
  }

  return (
    <>
      <SelectField
        label={t("exports.periodLabel")}
        icon="calendar-outline"
        options={PERIODS.map((value) => ({ value, label: t(`exports.period.${value}`) }))}
        value={period}
        onChange={selectPeriod}
      />
      {period === "custom" && (
        <>
          <DateField
            label={t("exports.startDate")}
            value={filters.startDate}
            onChange={(startDate) => onChange({ startDate })}
          />
          <DateField
            label={t("exports.endDate")}
            value={filters.endDate}
            error={isRangeReversed(filters) ? t("exports.reversedRange") : undefined}
            onChange={(endDate) => onChange({ endDate })}
          />
        </>
      )}
      {(period !== "all" || filters.dateBasis === "completed") && (
        <ChipGroup label={t("exports.dateBasisLabel")}>
          {DATE_BASES.map((dateBasis) => (
            <Chip
              key={dateBasis}
              role="radio"
              label={t(`exports.dateBasis.${dateBasis}`)}
              isSelected={filters.dateBasis === dateBasis}
              onPress={() => onChange({ dateBasis })}
            />
          ))}
        </ChipGroup>
      )}
      <SelectField
        label={t("common.field.projectId")}
        icon="briefcase-outline"
        options={[{ value: null, label: t("exports.allProjects"), icon: "apps" }, ...projects]}
        value={filters.projectId}
        onChange={(projectId) => onChange({ projectId })}
      />
      <PickerField
        label={t("common.field.status")}
        icon="flag-outline"
        valueLabel={statusNames || t("exports.allStatuses")}
        onPress={() => setIsStatusSheetOpen(true)}
      />
      {isStatusSheetOpen && (
        <MultiOptionSheet
          title={t("common.field.status")}
          options={statuses}
          values={filters.status}
          onChange={(status) => onChange({ status })}
          onClose={() => setIsStatusSheetOpen(false)}
        />
      )}
    </>
  );
}
