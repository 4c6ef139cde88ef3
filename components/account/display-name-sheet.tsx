import { zodResolver } from "@hookform/resolvers/zod";
import { type ComponentProps, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { DisplayNameField } from "@/components/account/display-name-field";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Sheet } from "@/components/ui/sheet";
import type { TextField } from "@/components/ui/text-field";
import { createNameSchema } from "@/domain/text-rules";
import { useTranslation } from "@/hooks/use-translation";

type DisplayNameSheetProps = {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** For a name other than the user's own. */
  inputProps?: Partial<ComponentProps<typeof TextField>>;
  isSaving: boolean;
  saveError: unknown;
  onSubmit: (displayName: string) => void;
  onClose: () => void;
};

export function DisplayNameSheet({ initialName = "", ...props }: DisplayNameSheetProps) {
  const t = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ displayName: createNameSchema(t) })),
    defaultValues: { displayName: initialName },
  });
  const submitForm = handleSubmit(({ displayName }) => props.onSubmit(displayName));

  const [isDiscarding, setIsDiscarding] = useState(false);

  // The question takes over this sheet: iOS cannot dismiss two stacked modals at once.
  if (isDiscarding) {
    const keepEditing = () => setIsDiscarding(false);
    return (
      <Sheet
        title={t("editor.discard.editTitle")}
        description={t("common.discardDescription")}
        onClose={keepEditing}
      >
        <Button label={t("common.discard")} variant="destructive" onPress={props.onClose} />
        <Button label={t("editor.discard.keepEditing")} variant="secondary" onPress={keepEditing} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={props.title}
      onClose={formState.isDirty ? () => setIsDiscarding(true) : props.onClose}
      footer={<Button label={props.submitLabel} isLoading={props.isSaving} onPress={submitForm} />}
    >
      <ErrorBanner error={props.saveError} />
      <DisplayNameField
        control={control}
        name="displayName"
        onSubmitEditing={submitForm}
        autoFocus
        {...props.inputProps}
      />
    </Sheet>
  );
}
