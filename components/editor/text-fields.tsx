import { useController } from "react-hook-form";

import { TextField } from "@/components/ui/text-field";
import type { ReportForm } from "@/hooks/use-report-form";
import { useTranslation } from "@/hooks/use-translation";

// No maxLength: it counts UTF-16 units, and would cut pasted text without saying so.
function useTextFieldProps({ control }: ReportForm, name: "title" | "description") {
  const t = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return {
    label: t(`common.field.${name}`),
    placeholder: t(`editor.${name}Placeholder`),
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}

export function TitleField({ form }: { form: ReportForm }) {
  return <TextField {...useTextFieldProps(form, "title")} returnKeyType="done" />;
}

export function DescriptionField({ form }: { form: ReportForm }) {
  return <TextField {...useTextFieldProps(form, "description")} multiline />;
}
