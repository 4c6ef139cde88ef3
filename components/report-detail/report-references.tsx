import { useNavigation } from "@react-navigation/native";

import { ListGroup, ListRow } from "@/components/ui/list-group";
import type { Report } from "@/domain/report";
import { usePermission } from "@/hooks/use-current-member";
import { useProjectNames } from "@/hooks/use-projects";
import { useTranslation } from "@/hooks/use-translation";

/** The project, and the id that an imported report had in its source. */
export function ReportReferences({ report: { projectId, reference } }: { report: Report }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const getProjectName = useProjectNames();
  const canViewProjects = usePermission("view_projects_tab");
  return (
    <ListGroup>
      {projectId !== null && (
        <ListRow
          icon="briefcase-outline"
          title={getProjectName(projectId)}
          description={t("common.field.projectId")}
          onPress={
            canViewProjects ? () => navigation.navigate("ProjectDetail", { projectId }) : undefined
          }
        />
      )}
      {reference !== null && (
        <ListRow
          icon="pricetag-outline"
          tint="slate"
          title={reference}
          description={t("common.field.reference")}
        />
      )}
    </ListGroup>
  );
}
