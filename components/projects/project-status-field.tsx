import { type Control, useController } from "react-hook-form";

import type { Project } from "@/api/projects";
import { Banner } from "@/components/ui/banner";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { countProjectReports, PROJECT_STATUSES, type ProjectFields } from "@/domain/project";
import { RULES } from "@/generated/rules";
import { useTranslation } from "@/hooks/use-translation";

type ProjectStatusFieldProps = { control: Control<ProjectFields>; project: Project };

export function ProjectStatusField({ control, project }: ProjectStatusFieldProps) {
  const t = useTranslation();
  const { field } = useController({ control, name: "status" });
  const count = countProjectReports(project, RULES.statusGroups.unfinished);
  const warning = count > 0 ? ` ${t("projects.editor.unfinishedWarning", { count })}` : "";
  return (
    <>
      <ChipGroup label={t("common.field.status")}>
        {PROJECT_STATUSES.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={t(`projects.status.${status}`)}
            isSelected={status === field.value}
            onPress={() => field.onChange(status)}
          />
        ))}
      </ChipGroup>
      {field.value === "closed" && (
        <Banner
          icon="information-circle-outline"
          tint={count > 0 ? "amber" : "blue"}
          message={t("projects.editor.closedHint") + warning}
        />
      )}
    </>
  );
}
