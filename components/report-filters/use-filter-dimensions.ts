import { useReportOptions } from "@/components/reports/use-report-options";
import type { Option } from "@/components/ui/option-list";
import type { ReportFilter } from "@/domain/report-filter";
import { useTranslation } from "@/hooks/use-translation";

export type FilterDimensionKey = "status" | "priority" | "category" | "project" | "assignee";

/** One multiple-choice criterion of a filter, bound to its current values. */
export type FilterDimension = {
  key: FilterDimensionKey;
  label: string;
  options: Option<string | null>[];
  values: (string | null)[];
  onChange: (values: (string | null)[]) => void;
};

export type FilterProps = { filter: ReportFilter; onChange: (filter: ReportFilter) => void };

export function useFilterDimensions({ filter, onChange }: FilterProps): FilterDimension[] {
  const t = useTranslation();
  const options = useReportOptions();

  function bindList(
    key: "statuses" | "priorities" | "categories" | "projectIds",
  ): Pick<FilterDimension, "values" | "onChange"> {
    return {
      values: [...(filter[key] ?? [])],
      onChange: (values) => onChange({ ...filter, [key]: values }),
    };
  }

  return [
    {
      key: "status",
      label: t("common.field.status"),
      options: options.statuses,
      ...bindList("statuses"),
    },
    {
      key: "priority",
      label: t("common.field.priority"),
      options: options.priorities,
      ...bindList("priorities"),
    },
    {
      key: "category",
      label: t("common.field.category"),
      options: options.categories,
      ...bindList("categories"),
    },
    {
      key: "project",
      label: t("common.field.projectId"),
      options: options.projects,
      ...bindList("projectIds"),
    },
    {
      key: "assignee",
      label: t("common.field.assigneeId"),
      options: options.selectableAssignees,
      values: [...(filter.isUnassigned ? [null] : []), ...(filter.assigneeIds ?? [])],
      onChange: (values) =>
        onChange({
          ...filter,
          isUnassigned: values.includes(null),
          assigneeIds: values.filter((value) => value !== null),
        }),
    },
  ];
}

export function getSelectedLabels({ options, values }: FilterDimension): string[] {
  return options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
}
