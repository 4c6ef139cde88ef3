import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ValueTile } from "@/components/report-detail/value-tile";
import { useReportOptions } from "@/components/reports/use-report-options";
import { DateSheet } from "@/components/ui/date-sheet";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SPACING } from "@/constants/layout";
import { isOverdue } from "@/domain/dates";
import type { Report } from "@/domain/report";
import { canScheduleReport } from "@/domain/report-access";
import type { ReportFields } from "@/domain/report-input";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useFormatters } from "@/hooks/use-formatters";
import { useAssigneeNames } from "@/hooks/use-members";
import { useReportEdit } from "@/hooks/use-report-edit";
import { useCreationDate } from "@/hooks/use-report-form";
import { useToast } from "@/hooks/use-toast";
import { useToday } from "@/hooks/use-today";
import { useTranslation } from "@/hooks/use-translation";

/** The assignee and the due date, each changed in two taps by those who may. */
export function ScheduleTiles({ report }: { report: Report }) {
  const t = useTranslation();
  const { user } = useCurrentMember();
  const creationDate = useCreationDate(report);
  const { formatDate } = useFormatters();
  const getAssigneeName = useAssigneeNames();
  const { selectableAssignees } = useReportOptions();
  const { showSuccess, showError } = useToast();
  const today = useToday();
  const edit = useReportEdit(report.clientId);
  const [openSheet, setOpenSheet] = useState<"assignee" | "dueDate" | null>(null);
  const { assigneeId, dueDate } = report;
  const canSchedule = canScheduleReport(user, report);

  function saveFields(fields: Partial<ReportFields>): void {
    edit.mutate(
      { fields },
      { onSuccess: () => showSuccess(t("common.saved")), onError: showError },
    );
  }

  function formatDueDate(): string {
    if (!dueDate) return t("common.noDate");
    if (isOverdue(report, today)) return t("detail.overdue", { date: formatDate(dueDate) });
    return dueDate === today ? t("common.today") : formatDate(dueDate);
  }

  return (
    <View style={styles.row}>
      <ValueTile
        label={t("common.field.assigneeId")}
        value={getAssigneeName(assigneeId)}
        onPress={canSchedule ? () => setOpenSheet("assignee") : undefined}
      />
      <ValueTile
        label={t("common.field.dueDate")}
        value={formatDueDate()}
        tone={isOverdue(report, today) ? "error" : "text"}
        onPress={canSchedule ? () => setOpenSheet("dueDate") : undefined}
      />
      {openSheet === "assignee" && (
        <OptionSheet
          title={t("common.field.assigneeId")}
          options={selectableAssignees}
          value={assigneeId}
          onSelect={(value) => value !== assigneeId && saveFields({ assigneeId: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "dueDate" && (
        <DateSheet
          title={t("common.field.dueDate")}
          value={dueDate}
          minimumDate={creationDate}
          hasShortcuts
          onChange={(value) => value !== dueDate && saveFields({ dueDate: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
});
