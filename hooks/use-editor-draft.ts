import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import type { Report } from "@/domain/report";
import { EMPTY_REPORT_FORM, type ReportDraft, toFormValues } from "@/domain/report-form";
import type { Category } from "@/domain/types";
import { useDraft } from "@/hooks/use-draft";
import { useProjects } from "@/hooks/use-projects";

export const LAST_CATEGORY_KEY = "editor:last-category";

/** `clientId` is that of the edited report, or null for a new one. */
export function getEditorDraftKey(clientId: string | null): string {
  return `editor:${clientId ?? "new"}`;
}

/**
 * What the editor opens with: the stored draft, else the report, else an empty form in the category
 * of the project or of the user's previous report.
 */
export function useEditorDraft(
  report: Report | null,
  projectId: string | null,
): UseQueryResult<ReportDraft> {
  const draftKey = getEditorDraftKey(report?.clientId ?? null);
  const draftStorage = useDraft<ReportDraft>(draftKey);
  const lastCategory = useDraft<Category>(LAST_CATEGORY_KEY);
  const project = useProjects().data?.find(({ id }) => id === projectId);

  async function createDraft(): Promise<ReportDraft> {
    const category = project?.category ?? (await lastCategory.load());
    const values = report ? toFormValues(report) : { ...EMPTY_REPORT_FORM, category, projectId };
    return { initialValues: values, values };
  }

  return useQuery({
    // Read once for each opened editor, and never shared between two.
    queryKey: ["editor-draft", useId()],
    queryFn: async () => (await draftStorage.load()) ?? createDraft(),
    staleTime: "static",
    gcTime: 0,
  });
}
