import type { UseQueryResult } from "@tanstack/react-query";

import { selectWorkload } from "@/database/workload-query";
import { addDaysToDate } from "@/domain/dates";
import type { ReportSummary } from "@/domain/report";
import { buildTriageEdits } from "@/domain/triage";
import type { IsoDate } from "@/domain/types";
import {
  DAYS_PER_WEEK,
  getWorkloadFilter,
  type PlanCell,
  type WorkloadEntry,
} from "@/domain/week-plan";
import { useFormatters } from "@/hooks/use-formatters";
import { useAssigneeNames } from "@/hooks/use-members";
import { useFilterContext, useReplicaQuery } from "@/hooks/use-replica-query";
import { useReportActions } from "@/hooks/use-report-actions";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export function useWorkload(weekStart: IsoDate): UseQueryResult<WorkloadEntry[]> {
  const context = useFilterContext();
  const filter = getWorkloadFilter(weekStart, addDaysToDate(weekStart, DAYS_PER_WEEK - 1));
  return useReplicaQuery({
    key: ["workload", context, filter],
    read: (connection) => selectWorkload(connection, context, filter),
  });
}

/** Returns a function that words a cell as "Joris Bakker, Tuesday 12 Jan". */
export function useCellLabel(): (cell: PlanCell) => string {
  const { formatDate } = useFormatters();
  const getAssigneeName = useAssigneeNames();
  return ({ assigneeId, day }) =>
    `${getAssigneeName(assigneeId)}, ${formatDate(day, "EEEE d MMM")}`;
}

/** Returns a function that queues the assignee, the due date and the transitions to planned. */
export function useScheduleReport(): (
  report: Omit<ReportSummary, "thumbnail">,
  cell: PlanCell,
) => void {
  const t = useTranslation();
  const { editReports } = useReportActions();
  const { showSuccess, showError } = useToast();
  const getCellLabel = useCellLabel();
  return (report, cell) => {
    const fields = { assigneeId: cell.assigneeId, dueDate: cell.day };
    editReports(buildTriageEdits([report], fields, true)).then(
      () => showSuccess(t("plan.scheduled", { cell: getCellLabel(cell) })),
      showError,
    );
  };
}
