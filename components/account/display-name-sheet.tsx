import { zodResolver } from "@hookform/resolvers/zod";
import type { ComponentProps } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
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
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ displayName: createNameSchema(t) })),
    defaultValues: { displayName: initialName },
  });
  const { field, fieldState } = useController({ control, name: "displayName" });
  const submit = handleSubmit(({ displayName }) => props.onSubmit(displayName));

  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={<Button label={props.submitLabel} isLoading={props.isSaving} onPress={submit} />}
    >
      <ErrorBanner error={props.saveError} />
      <TextField
        label={t("auth.displayName")}
        hint={t("auth.displayNameHint")}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        icon="person-outline"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        {...props.inputProps}
      />
    </Sheet>
  );
}
