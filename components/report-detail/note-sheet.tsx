import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import type { Transition } from "@/domain/report-access";
import { getTextError } from "@/domain/text-rules";
import { RULES } from "@/generated/rules";
import { useReportEdit } from "@/hooks/use-report-edit";
import { useTextDraft } from "@/hooks/use-text-draft";
import { useTranslation } from "@/hooks/use-translation";

type NoteSheetProps = {
  reportClientId: string;
  action: "complete" | "reject" | "return" | "reopen";
  transition: Transition;
  isBusy?: boolean;
  onSaved: () => void;
  onClose: () => void;
  /** Shown above the note. */
  children?: ReactNode;
};

/** Confirms a transition with a note. Closing the sheet keeps the note as a draft. */
export function NoteSheet({ reportClientId, action, transition, ...props }: NoteSheetProps) {
  const t = useTranslation();
  const { text, setText, draftKey } = useTextDraft(`note:${action}:${reportClientId}`);
  const edit = useReportEdit(reportClientId, { draftKey });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const textError = getTextError(t, text, RULES.limits.noteMaxLength);
  const isNoteMissing = transition.requiresNote && text.trim() === "";

  function submitForm(): void {
    setWasSubmitted(true);
    if (textError || isNoteMissing) return;
    edit.mutate({ transitions: [{ ...transition, note: text }] }, { onSuccess: props.onSaved });
  }

  return (
    <Sheet
      title={t(`detail.sheet.${action}.title`)}
      description={t(`detail.sheet.${action}.description`)}
      onClose={props.onClose}
      footer={
        <Button
          label={t(`detail.sheet.${action}.confirm`)}
          variant={action === "reject" ? "destructive" : "primary"}
          isLoading={edit.isPending || props.isBusy}
          onPress={submitForm}
        />
      }
    >
      {props.children}
      <TextField
        label={t(transition.requiresNote ? "detail.note.required" : "detail.note.optional")}
        placeholder={t(`detail.sheet.${action}.placeholder`)}
        value={text}
        onChangeText={setText}
        error={wasSubmitted && isNoteMissing ? t("detail.note.missing") : textError}
        autoFocus={transition.requiresNote}
        multiline
      />
      <ErrorBanner error={edit.error} />
    </Sheet>
  );
}
