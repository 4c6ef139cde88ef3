import { useState } from "react";

import type { Project } from "@/api/projects";
import { ProjectMembersSheet } from "@/components/projects/project-members-sheet";
import { Avatar } from "@/components/ui/avatar";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { usePermission } from "@/hooks/use-current-member";
import { useProjectMembers } from "@/hooks/use-project-members";
import { useTranslation } from "@/hooks/use-translation";

export function ProjectMembers({ project }: { project: Project }) {
  const t = useTranslation();
  const members = useProjectMembers(project);
  const canAssign = usePermission("manage_projects");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListGroup title={t("projects.members.title")}>
        {canAssign && (
          <ListRow
            icon="person-add-outline"
            title={t("projects.members.assign")}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {!canAssign && members.length === 0 && (
          <ListRow icon="people-outline" tint="slate" title={t("projects.members.empty")} />
        )}
        {members.map(({ id, displayName, role }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} size={38} />}
            title={displayName}
            description={t(`common.role.${role}`)}
          />
        ))}
      </ListGroup>
      {canAssign && isSheetOpen && (
        <ProjectMembersSheet project={project} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
