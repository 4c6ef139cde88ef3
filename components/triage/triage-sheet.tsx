import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useReportOptions } from "@/components/reports/use-report-options";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DateField } from "@/components/ui/date-field";
import { ErrorBanner } from "@/components/ui/error-banner";
import { SelectField } from "@/components/ui/select-field";
import { Sheet } from "@/components/ui/sheet";
import type { ReportSummary } from "@/domain/report";
import { isLocked } from "@/domain/report-access";
import { buildTriageEdits, getStepsToPlanned, type TriageFields } from "@/domain/triage";
import { useReportActions } from "@/hooks/use-report-actions";
import { useToast } from "@/hooks/use-toast";
import { useToday } from "@/hooks/use-today";
import { useTranslation } from "@/hooks/use-translation";

type TriageSheetProps = { reports: ReportSummary[]; onSaved: () => void; onClose: () => void };

export function TriageSheet({ reports, onSaved, onClose }: TriageSheetProps) {
  const t = useTranslation();
  const today = useToday();
  const options = useReportOptions();
  const { editReports } = useReportActions();
  const { showSuccess } = useToast();
  const [fields, setFields] = useState<TriageFields>({});

  const lockedCount = reports.filter(({ status }) => isLocked(status)).length;
  const plannableCount = reports.filter(
    ({ status }) => getStepsToPlanned(status).length > 0,
  ).length;
  const changedCount = buildTriageEdits(reports, fields, false).length;
  const placeholder = t("bulk.unchanged");

  const save = useMutation({
    mutationFn: (shouldPlan: boolean) => editReports(buildTriageEdits(reports, fields, shouldPlan)),
    onSuccess(_result, shouldPlan) {
      showSuccess(
        shouldPlan
          ? t("bulk.planned", { count: plannableCount })
          : t("bulk.updated", { count: changedCount }),
      );
      onSaved();
    },
  });

  const buttons = (
    <>
      {plannableCount > 0 && (
        <Button
          label={t("bulk.saveAndPlan")}
          isLoading={save.isPending}
          onPress={() => save.mutate(true)}
        />
      )}
      <Button
        label={t(plannableCount > 0 ? "bulk.saveOnly" : "common.save")}
        variant={plannableCount > 0 ? "secondary" : "primary"}
        isDisabled={changedCount === 0 || save.isPending}
        onPress={() => save.mutate(false)}
      />
    </>
  );

  return (
    <Sheet title={t("bulk.triage", { count: reports.length })} onClose={onClose} footer={buttons}>
      <ErrorBanner error={save.error} />
      {lockedCount > 0 && (
        <Banner
          icon="lock-closed-outline"
          tint="slate"
          message={t("bulk.lockedCount", { count: lockedCount })}
        />
      )}
      <SelectField
        label={t("common.field.assigneeId")}
        placeholder={placeholder}
        options={options.selectableAssignees}
        value={fields.assigneeId}
        onChange={(assigneeId) => setFields({ ...fields, assigneeId })}
      />
      <DateField
        hasShortcuts
        label={t("common.field.dueDate")}
        placeholder={placeholder}
        minimumDate={today}
        value={fields.dueDate ?? null}
        onChange={(dueDate) => setFields({ ...fields, dueDate: dueDate ?? undefined })}
      />
      <SelectField
        label={t("common.field.priority")}
        placeholder={placeholder}
        options={options.priorities}
        value={fields.priority}
        onChange={(priority) => setFields({ ...fields, priority })}
      />
      <SelectField
        label={t("common.field.projectId")}
        placeholder={placeholder}
        options={options.selectableProjects}
        value={fields.projectId}
        onChange={(projectId) => setFields({ ...fields, projectId })}
      />
    </Sheet>
  );
}
