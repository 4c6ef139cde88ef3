import { useState } from "react";

import type { Member } from "@/api/members";
import { useReportOptions } from "@/components/reports/use-report-options";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ErrorBanner } from "@/components/ui/error-banner";
import type { Option } from "@/components/ui/option-list";
import { SelectField } from "@/components/ui/select-field";
import { getUnfinishedWorkFilter, useReassignReports } from "@/hooks/use-reassignment";
import { useReportCount } from "@/hooks/use-report-list";
import { useUpdateMember } from "@/hooks/use-team";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export function DisableSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const t = useTranslation();
  const { showSuccess, showError } = useToast();
  const { selectableAssignees } = useReportOptions();
  const count = useReportCount(getUnfinishedWorkFilter(member.id)).data ?? 0;
  const updateMember = useUpdateMember(member.id);
  const reassignReports = useReassignReports(member.id);
  const [assigneeId, setAssigneeId] = useState<string | null>(member.id);
  const name = member.displayName;
  const options: Option<string | null>[] = [
    { value: member.id, label: t("team.disable.keep", { name }), icon: "pause", tint: "slate" },
    ...selectableAssignees.filter(({ value }) => value !== member.id),
  ];

  function finishDisabling(): void {
    onClose();
    showSuccess(t("team.disable.done", { name }));
    if (assigneeId !== member.id) reassignReports.mutateAsync(assigneeId).catch(showError);
  }

  return (
    <ConfirmSheet
      title={t("team.disable.title", { name })}
      description={t("team.disable.consequence")}
      confirmLabel={t("team.disable.confirm")}
      isLoading={updateMember.isPending}
      onConfirm={() => updateMember.mutate({ status: "disabled" }, { onSuccess: finishDisabling })}
      onClose={onClose}
    >
      {count > 0 && (
        <SelectField
          label={t("team.reassign.title", { count })}
          options={options}
          value={assigneeId}
          onChange={setAssigneeId}
        />
      )}
      <ErrorBanner error={updateMember.error} />
    </ConfirmSheet>
  );
}
