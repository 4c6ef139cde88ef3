import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { ReportEdit } from "@/domain/report-edit";
import { useReportActions } from "@/hooks/use-report-actions";
import type { SaveOptions } from "@/sync/outbox-commands";

/** Queues edits of one report. The mutation fails only when the phone cannot store the edit. */
export function useReportEdit(
  clientId: string,
  options?: SaveOptions,
): UseMutationResult<void, Error, ReportEdit> {
  const { editReport } = useReportActions();
  return useMutation({ mutationFn: (edit) => editReport(clientId, edit, options) });
}
