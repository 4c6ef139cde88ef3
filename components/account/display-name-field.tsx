import type { FieldValues } from "react-hook-form";

import { FormTextField, type FormTextFieldProps } from "@/components/ui/form-text-field";
import { useTranslation } from "@/hooks/use-translation";

type DisplayNameFieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, "label">;

export function DisplayNameField<Values extends FieldValues>(props: DisplayNameFieldProps<Values>) {
  const t = useTranslation();
  return (
    <FormTextField
      label={t("auth.displayName")}
      hint={t("auth.displayNameHint")}
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      enterKeyHint="done"
      {...props}
    />
  );
}
