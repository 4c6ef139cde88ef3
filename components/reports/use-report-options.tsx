import {
  CATEGORY_ICONS,
  PRIORITY_ICONS,
  PRIORITY_TINTS,
  STATUS_ICONS,
  STATUS_TINTS,
} from "@/components/reports/report-appearance";
import { Avatar } from "@/components/ui/avatar";
import type { Option } from "@/components/ui/option-list";
import type { Category, Priority, ReportStatus } from "@/domain/types";
import { RULES } from "@/generated/rules";
import { useAssignableMembers } from "@/hooks/use-members";
import { useProjects } from "@/hooks/use-projects";
import { useTranslation } from "@/hooks/use-translation";

export type ReportOptions = {
  statuses: Option<ReportStatus>[];
  priorities: Option<Priority>[];
  categories: Option<Category>[];
  /** Every project, for filters. */
  projects: Option<string>[];
  /** "No project", then the projects that are not closed. */
  selectableProjects: Option<string | null>[];
  assignees: Option<string>[];
  /** "Unassigned", then `assignees`. */
  selectableAssignees: Option<string | null>[];
};

/** The choices for each report field, for filters and forms. */
export function useReportOptions(): ReportOptions {
  const t = useTranslation();
  const projects = (useProjects().data ?? []).map((project) => ({
    isClosed: project.status === "closed",
    option: {
      value: project.id,
      label: project.name,
      description: project.code,
      icon: CATEGORY_ICONS[project.category],
    },
  }));
  const assignees = useAssignableMembers().map((member) => ({
    value: member.id,
    label: member.displayName,
    description: t(`common.role.${member.role}`),
    leading: <Avatar name={member.displayName} size={38} />,
  }));

  return {
    statuses: RULES.statuses.map((value) => ({
      value,
      label: t(`common.status.${value}`),
      icon: STATUS_ICONS[value],
      tint: STATUS_TINTS[value],
    })),
    priorities: RULES.priorities.map((value) => ({
      value,
      label: t(`common.priority.${value}`),
      icon: PRIORITY_ICONS[value],
      tint: PRIORITY_TINTS[value],
    })),
    categories: RULES.categories.map((value) => ({
      value,
      label: t(`common.category.${value}`),
      icon: CATEGORY_ICONS[value],
    })),
    projects: projects.map(({ option }) => option),
    selectableProjects: [
      { value: null, label: t("common.noProject"), icon: "remove", tint: "slate" },
      ...projects.filter(({ isClosed }) => !isClosed).map(({ option }) => option),
    ],
    assignees,
    selectableAssignees: [
      { value: null, label: t("common.unassigned"), icon: "person-outline", tint: "slate" },
      ...assignees,
    ],
  };
}
