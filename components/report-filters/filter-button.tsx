import { useState } from "react";

import { FilterSheet } from "@/components/report-filters/filter-sheet";
import type { FilterProps } from "@/components/report-filters/use-filter-dimensions";
import { IconButton } from "@/components/ui/icon-button";
import { countActiveCriteria } from "@/domain/report-filter";
import { useTranslation } from "@/hooks/use-translation";

export function FilterButton(props: FilterProps) {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = countActiveCriteria(props.filter);
  return (
    <>
      <IconButton
        icon="options-outline"
        label={count > 0 ? t("reports.filter.activeCount", { count }) : t("reports.filter.title")}
        badgeCount={count}
        badgeTone="primary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
