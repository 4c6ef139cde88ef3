import { useEffect, useEffectEvent } from "react";
import { type FieldErrors, useFormState, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { CategoryField } from "@/components/editor/category-field";
import { DiscardSheet } from "@/components/editor/discard-sheet";
import { DraftIndicator } from "@/components/editor/draft-indicator";
import { DuplicateWarning } from "@/components/editor/duplicate-warning";
import { LocationField } from "@/components/editor/location-field";
import { PhotosField } from "@/components/editor/photos-field";
import { PlanningFields } from "@/components/editor/planning-fields";
import { PriorityField } from "@/components/editor/priority-field";
import { DescriptionField, TitleField } from "@/components/editor/text-fields";
import { useErrorScroll } from "@/components/editor/use-error-scroll";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { StackHeader } from "@/components/ui/header";
import { ScrollScreen } from "@/components/ui/screen";
import { SPACING } from "@/constants/layout";
import type { Report } from "@/domain/report";
import { canEditReport } from "@/domain/report-access";
import { type ReportDraft, type ReportFormValues, toFormFieldNames } from "@/domain/report-form";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useDevice } from "@/hooks/use-device";
import { getEditorDraftKey } from "@/hooks/use-editor-draft";
import { useEditorSession } from "@/hooks/use-editor-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useReportForm } from "@/hooks/use-report-form";
import { getCreationRefusal, useSaveReport } from "@/hooks/use-save-report";
import { useTranslation } from "@/hooks/use-translation";

/** `report` is null for a new report. */
type ReportEditorProps = { report: Report | null; draft: ReportDraft };

export function ReportEditor({ report, draft }: ReportEditorProps) {
  const t = useTranslation();
  const { system } = useDevice();
  const { user } = useCurrentMember();
  const getErrorMessage = useErrorMessage();
  const form = useReportForm(report, draft);
  const session = useEditorSession(form, getEditorDraftKey(report?.clientId ?? null), draft);
  const { saveReport, addToReport } = useSaveReport(report, draft.initialValues);
  const { scrollRef, contentRef, registerSection, scrollToFirstError } = useErrorScroll();
  const { isSubmitting } = useFormState({ control: form.control });
  const isPickingPhoto = useWatch({ control: form.control, name: "isPickingPhoto" });
  const refusal = getCreationRefusal(report);
  const isEditable = !report || canEditReport(user, report);

  const markRefusedFields = useEffectEvent(() => {
    for (const name of toFormFieldNames(refusal?.fields ?? [])) {
      form.setError(name, { message: t("editor.error.refused") });
    }
  });
  useEffect(() => markRefusedFields(), []);

  function showErrors(errors: FieldErrors<ReportFormValues>): void {
    Keyboard.dismiss();
    system.playHaptic("error");
    scrollToFirstError(errors);
  }

  const submitForm = form.handleSubmit(
    (values) => session.finish(() => saveReport(values)),
    showErrors,
  );
  const editLabel = refusal ? "editor.saveCorrection" : "editor.saveChanges";

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <StackHeader title={t(report ? "editor.editTitle" : "editor.newTitle")} isModal>
          <DraftIndicator state={session.draftState} />
        </StackHeader>
      }
      footer={
        <>
          {session.hasWriteFailed && (
            <Banner icon="alert-circle-outline" tint="red" message={t("editor.saveFailed")} />
          )}
          {!isEditable && <Banner icon="lock-closed-outline" message={t("editor.notEditable")} />}
          <Button
            label={t(report ? editLabel : "editor.saveNew")}
            isLoading={isSubmitting}
            isDisabled={isPickingPhoto || !isEditable}
            onPress={submitForm}
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.sections}>
        {refusal && (
          <Banner
            icon="alert-circle-outline"
            tint="red"
            message={t("editor.refused", { reason: getErrorMessage(refusal.code) })}
          />
        )}
        <View {...registerSection("addedPhotos")}>
          <PhotosField form={form} storedPhotos={report?.photos ?? []} />
        </View>
        <View {...registerSection("title")}>
          <TitleField form={form} />
        </View>
        <View {...registerSection("category")}>
          <CategoryField form={form} />
        </View>
        <View {...registerSection("location")}>
          <LocationField form={form}>
            {!report && (
              <DuplicateWarning
                form={form}
                onAdd={(clientId, label) =>
                  session.finish(() => addToReport(clientId, label, form.getValues()))
                }
              />
            )}
          </LocationField>
        </View>
        <PriorityField form={form} />
        <View {...registerSection("description")}>
          <DescriptionField form={form} />
        </View>
        <View {...registerSection("dueDate")} style={styles.sections}>
          <PlanningFields form={form} report={report} />
        </View>
      </View>
      {session.discardPrompt && <DiscardSheet isNew={!report} {...session.discardPrompt} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.card } });
