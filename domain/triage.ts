import pickBy from "lodash/pickBy";

import type { ReportSummary } from "@/domain/report";
import { isLocked } from "@/domain/report-access";
import type { ReportEdit, StatusStep } from "@/domain/report-edit";
import type { ReportFields } from "@/domain/report-input";
import type { ReportStatus } from "@/domain/types";

/** The most reports that "select all" takes. */
export const MAX_TRIAGE_COUNT = 500;

/** An undefined field is left as it is. */
export type TriageFields = Partial<
  Pick<ReportFields, "priority" | "projectId" | "assigneeId" | "dueDate">
>;

const STEPS_TO_PLANNED: StatusStep[] = [
  { from: "new", to: "inspected" },
  { from: "inspected", to: "planned" },
];

/** The transitions that take a report from `status` to planned; none when it is there or beyond. */
export function getStepsToPlanned(status: ReportStatus): StatusStep[] {
  const firstIndex = STEPS_TO_PLANNED.findIndex((step) => step.from === status);
  return firstIndex === -1 ? [] : STEPS_TO_PLANNED.slice(firstIndex);
}

/** Returns an edit for each report that `fields`, or the move to planned, would change. */
export function buildTriageEdits(
  reports: Omit<ReportSummary, "thumbnail">[],
  fields: TriageFields,
  shouldPlan: boolean,
): (ReportEdit & { clientId: string })[] {
  return reports
    .filter((report) => !isLocked(report.status))
    .map((report) => ({
      clientId: report.clientId,
      fields: pickBy(
        fields,
        (value, name) => value !== undefined && value !== report[name as keyof TriageFields],
      ),
      transitions: shouldPlan ? getStepsToPlanned(report.status) : [],
    }))
    .filter((edit) => Object.keys(edit.fields).length > 0 || edit.transitions.length > 0);
}
