import { isOfKind, type OutboxError } from "@/domain/outbox";
import type { Report } from "@/domain/report";
import {
  type ReportFormValues,
  toChangedFields,
  toCommentBody,
  toCreationFields,
  type ValidReportForm,
} from "@/domain/report-form";
import type { Category } from "@/domain/types";
import { usePermission } from "@/hooks/use-current-member";
import { useDraft } from "@/hooks/use-draft";
import { getEditorDraftKey, LAST_CATEGORY_KEY } from "@/hooks/use-editor-draft";
import { useIsOnline } from "@/hooks/use-is-online";
import { useReportActions } from "@/hooks/use-report-actions";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export type ReportSaver = {
  saveReport: (values: ValidReportForm) => Promise<void>;
  /** Adds the form's photos and text to the report `clientId`, and creates none. */
  addToReport: (clientId: string, label: string, values: ReportFormValues) => Promise<void>;
};

/** Why the server refused to create `report`, if it did. */
export function getCreationRefusal(report: Report | null): OutboxError | null {
  const error = report?.failedItems.find(isOfKind("report"))?.lastError;
  return error?.isRefusal ? error : null;
}

/** Each write deletes the editor's draft in the same transaction. */
export function useSaveReport(report: Report | null, initialValues: ReportFormValues): ReportSaver {
  const t = useTranslation();
  const { createReport, editReport } = useReportActions();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const canSchedule = usePermission("schedule_reports");
  const lastCategory = useDraft<Category>(LAST_CATEGORY_KEY);
  const options = { draftKey: getEditorDraftKey(report?.clientId ?? null) };

  async function saveNewReport(values: ValidReportForm): Promise<void> {
    await createReport(toCreationFields(values, canSchedule), values.addedPhotos, options);
    // Only a default for the next report, so the editor neither waits for it nor fails on it.
    void Promise.allSettled([lastCategory.save(values.category)]);
    showSuccess(t(isOnline ? "editor.saved" : "editor.savedOffline"));
  }

  async function saveChanges(editedReport: Report, values: ValidReportForm): Promise<void> {
    const { addedPhotos, removedPhotoIds } = values;
    const fields = getCreationRefusal(editedReport)
      ? toCreationFields(values, canSchedule)
      : toChangedFields(initialValues, values);
    await editReport(editedReport.clientId, { fields, addedPhotos, removedPhotoIds }, options);
    showSuccess(t(isOnline ? "editor.changesSaved" : "editor.savedOffline"));
  }

  return {
    saveReport: (values) => (report ? saveChanges(report, values) : saveNewReport(values)),
    async addToReport(clientId, label, values) {
      const edit = { addedPhotos: values.addedPhotos, comment: toCommentBody(values) };
      await editReport(clientId, edit, options);
      showSuccess(t("editor.duplicates.added", { report: label }));
    },
  };
}
