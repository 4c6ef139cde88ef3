import { useMutation } from "@tanstack/react-query";

import type { ReportFilter } from "@/domain/report-filter";
import { RULES } from "@/generated/rules";
import { useReportActions } from "@/hooks/use-report-actions";
import { useReportReader } from "@/hooks/use-report-list";

export function getUnfinishedWorkFilter(memberId: string): ReportFilter {
  return { assigneeIds: [memberId], statuses: RULES.statusGroups.unfinished };
}

/** Queues all unfinished reports of `memberId` for another assignee, and returns their count. */
export function useReassignReports(memberId: string) {
  const readReports = useReportReader();
  const { editReports } = useReportActions();
  return useMutation({
    mutationFn: async (assigneeId: string | null) => {
      const filter = getUnfinishedWorkFilter(memberId);
      const reports = await readReports(filter, { by: "due_date" }, Number.MAX_SAFE_INTEGER);
      await editReports(reports.map(({ clientId }) => ({ clientId, fields: { assigneeId } })));
      return reports.length;
    },
  });
}
