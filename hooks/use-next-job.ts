import type { ReportSummary } from "@/domain/report";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useReportSummaries } from "@/hooks/use-report-list";

/** The user's job in progress, or else their planned job that is due first. */
export function useNextJob(): ReportSummary | undefined {
  const assigneeIds = [useCurrentMember().user.id];
  const sort = { by: "due_date" } as const;
  const started = useReportSummaries({ assigneeIds, statuses: ["in_progress"] }, sort, 1);
  const planned = useReportSummaries({ assigneeIds, statuses: ["planned"] }, sort, 1);
  return started.data?.[0] ?? planned.data?.[0];
}
