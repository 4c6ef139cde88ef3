import { useState } from "react";
import { View } from "react-native";

import { TriageSheet } from "@/components/triage/triage-sheet";
import { Button } from "@/components/ui/button";
import { StackHeader } from "@/components/ui/header";
import { SPACING } from "@/constants/layout";
import type { ReportFilter, ReportSort } from "@/domain/report-filter";
import { MAX_TRIAGE_COUNT } from "@/domain/triage";
import { useReportReader } from "@/hooks/use-report-list";
import type { ReportSelection } from "@/hooks/use-report-selection";
import { createThemedStyles } from "@/hooks/use-theme";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

type SelectionHeaderProps = {
  selection: ReportSelection;
  filter: ReportFilter;
  sort: ReportSort;
  totalCount: number;
};

export function SelectionHeader({ selection, filter, sort, totalCount }: SelectionHeaderProps) {
  const t = useTranslation();
  const readReports = useReportReader();
  const { showNotice, showError } = useToast();
  const count = selection.reports.length;

  function selectAll(): void {
    if (totalCount > MAX_TRIAGE_COUNT) showNotice(t("bulk.tooMany", { limit: MAX_TRIAGE_COUNT }));
    else readReports(filter, sort, MAX_TRIAGE_COUNT).then(selection.replace, showError);
  }

  const isEverythingSelected = count > 0 && count === totalCount;
  return (
    <StackHeader isModal title={t("bulk.selectedCount", { count })} onBack={selection.stop}>
      <Button
        isCompact
        variant="secondary"
        label={t(isEverythingSelected ? "bulk.selectNone" : "bulk.selectAll")}
        onPress={isEverythingSelected ? () => selection.replace([]) : selectAll}
      />
    </StackHeader>
  );
}

export function SelectionFooter({ selection }: { selection: ReportSelection }) {
  const t = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = selection.reports.length;
  return (
    <View style={styles.footer}>
      <Button
        label={t("bulk.triage", { count })}
        isDisabled={count === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TriageSheet
          reports={selection.reports}
          onSaved={selection.stop}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.list,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
