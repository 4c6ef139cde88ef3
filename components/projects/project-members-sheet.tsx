import { useState } from "react";

import type { Project } from "@/api/projects";
import { useReportOptions } from "@/components/reports/use-report-options";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { OptionList } from "@/components/ui/option-list";
import { Sheet } from "@/components/ui/sheet";
import { toggleValue } from "@/domain/toggle-value";
import { useSetProjectMembers } from "@/hooks/use-project-mutations";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

type ProjectMembersSheetProps = { project: Project; onClose: () => void };

export function ProjectMembersSheet({ project, onClose }: ProjectMembersSheetProps) {
  const t = useTranslation();
  const { showSuccess } = useToast();
  const { assignees } = useReportOptions();
  const mutation = useSetProjectMembers(project.id);
  const [memberIds, setMemberIds] = useState(project.memberIds);

  function saveMembers(): void {
    mutation.mutate(memberIds, {
      onSuccess() {
        showSuccess(t("projects.members.saved"));
        onClose();
      },
    });
  }

  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button label={t("common.save")} isLoading={mutation.isPending} onPress={saveMembers} />
    </>
  );
  return (
    <Sheet title={t("projects.members.assign")} onClose={onClose} footer={footer}>
      <OptionList
        role="checkbox"
        options={assignees}
        selectedValues={memberIds}
        onPress={(memberId) => setMemberIds(toggleValue(memberIds, memberId))}
      />
    </Sheet>
  );
}
