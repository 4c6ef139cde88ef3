import { useController } from "react-hook-form";

import { useReportOptions } from "@/components/reports/use-report-options";
import { DateField } from "@/components/ui/date-field";
import { SelectField } from "@/components/ui/select-field";
import type { Report } from "@/domain/report";
import { usePermission } from "@/hooks/use-current-member";
import { useMemberNames } from "@/hooks/use-members";
import { useProjectNames } from "@/hooks/use-projects";
import { type ReportForm, useCreationDate } from "@/hooks/use-report-form";
import { useTranslation } from "@/hooks/use-translation";

export function PlanningFields({ form, report }: { form: ReportForm; report: Report | null }) {
  const t = useTranslation();
  const { selectableProjects, selectableAssignees } = useReportOptions();
  const getProjectName = useProjectNames();
  const getMemberName = useMemberNames();
  const canSchedule = usePermission("schedule_reports");
  const creationDate = useCreationDate(report);
  const project = useController({ control: form.control, name: "projectId" });
  const assignee = useController({ control: form.control, name: "assigneeId" });
  const dueDate = useController({ control: form.control, name: "dueDate" });

  // A closed project or a disabled assignee is no option, so the placeholders name them.
  return (
    <>
      <SelectField
        label={t("common.field.projectId")}
        icon="briefcase-outline"
        options={selectableProjects}
        value={project.field.value}
        placeholder={getProjectName(project.field.value)}
        error={project.fieldState.error?.message}
        onChange={project.field.onChange}
      />
      {canSchedule && (
        <>
          <SelectField
            label={t("common.field.assigneeId")}
            icon="person-outline"
            options={selectableAssignees}
            value={assignee.field.value}
            placeholder={getMemberName(assignee.field.value)}
            error={assignee.fieldState.error?.message}
            onChange={assignee.field.onChange}
          />
          <DateField
            label={t("common.field.dueDate")}
            value={dueDate.field.value}
            minimumDate={creationDate}
            hasShortcuts
            error={dueDate.fieldState.error?.message}
            onChange={dueDate.field.onChange}
          />
        </>
      )}
    </>
  );
}
