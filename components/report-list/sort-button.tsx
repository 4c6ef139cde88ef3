import { useState } from "react";

import { LocationFailureSheet } from "@/components/map/location-failure-sheet";
import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { OptionSheet } from "@/components/ui/option-sheet";
import type { ReportSortKey } from "@/domain/report-filter";
import { useLocationRequest } from "@/hooks/use-location";
import { useTranslation } from "@/hooks/use-translation";

const SORTS: { value: ReportSortKey; icon: IconName }[] = [
  { value: "newest", icon: "time-outline" },
  { value: "priority", icon: "flash-outline" },
  { value: "due_date", icon: "calendar-outline" },
  { value: "nearest", icon: "navigate-outline" },
];

type SortButtonProps = { sortKey: ReportSortKey; onChange: (sortKey: ReportSortKey) => void };

export function SortButton({ sortKey, onChange }: SortButtonProps) {
  const t = useTranslation();
  const locationRequest = useLocationRequest();
  const [isOpen, setIsOpen] = useState(false);

  function selectSort(selectedKey: ReportSortKey): void {
    if (selectedKey === "nearest") locationRequest.requestFix(() => onChange(selectedKey));
    else onChange(selectedKey);
  }

  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={`${t("reports.sort.title")}: ${t(`reports.sort.${sortKey}`)}`}
        isLoading={locationRequest.isLocating}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("reports.sort.title")}
          options={SORTS.map((sort) => ({ ...sort, label: t(`reports.sort.${sort.value}`) }))}
          value={sortKey}
          onSelect={selectSort}
          onClose={() => setIsOpen(false)}
        />
      )}
      {locationRequest.failure && (
        <LocationFailureSheet
          failure={locationRequest.failure}
          onRetry={() => selectSort("nearest")}
          onClose={locationRequest.clearFailure}
        />
      )}
    </>
  );
}
