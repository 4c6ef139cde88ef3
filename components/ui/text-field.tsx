import { Field, type FieldProps } from "@/components/ui/field";
import { TextInput, type TextInputProps } from "@/components/ui/text-input";

export function TextField({ label, hint, error, ...inputProps }: FieldProps & TextInputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
