import { useState } from "react";

import { useReportOptions } from "@/components/reports/use-report-options";
import { Button } from "@/components/ui/button";
import { DateField } from "@/components/ui/date-field";
import { ErrorBanner } from "@/components/ui/error-banner";
import { SelectField } from "@/components/ui/select-field";
import { Sheet } from "@/components/ui/sheet";
import type { Report } from "@/domain/report";
import type { Transition } from "@/domain/report-access";
import type { ReportFields } from "@/domain/report-input";
import { useMemberNames } from "@/hooks/use-members";
import { useReportEdit } from "@/hooks/use-report-edit";
import { useCreationDate } from "@/hooks/use-report-form";
import { useTranslation } from "@/hooks/use-translation";

type PlanningSheetProps = {
  report: Report;
  transition: Transition;
  onSaved: () => void;
  onClose: () => void;
};

export function PlanningSheet({ report, transition, onSaved, onClose }: PlanningSheetProps) {
  const t = useTranslation();
  const creationDate = useCreationDate(report);
  const { selectableAssignees } = useReportOptions();
  const getMemberName = useMemberNames();
  const edit = useReportEdit(report.clientId);
  // Only what the user chose, so that an untouched field cannot overwrite a colleague's edit.
  const [fields, setFields] = useState<Partial<ReportFields>>({});
  const { assigneeId, dueDate } = { ...report, ...fields };

  return (
    <Sheet
      title={t("detail.sheet.plan.title")}
      description={t("detail.sheet.plan.description")}
      onClose={onClose}
      footer={
        <Button
          label={t("detail.sheet.plan.confirm")}
          isLoading={edit.isPending}
          onPress={() => edit.mutate({ fields, transitions: [transition] }, { onSuccess: onSaved })}
        />
      }
    >
      <SelectField
        label={t("common.field.assigneeId")}
        options={selectableAssignees}
        value={assigneeId}
        // An assignee who was disabled or made a viewer is no option.
        placeholder={getMemberName(assigneeId)}
        onChange={(value) => setFields({ ...fields, assigneeId: value })}
      />
      <DateField
        label={t("common.field.dueDate")}
        value={dueDate}
        minimumDate={creationDate}
        hasShortcuts
        onChange={(value) => setFields({ ...fields, dueDate: value })}
      />
      <ErrorBanner error={edit.error} />
    </Sheet>
  );
}
