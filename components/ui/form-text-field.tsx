import type { ComponentProps } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { TextField } from "@/components/ui/text-field";

export type FormTextFieldProps<Values extends FieldValues> = ComponentProps<typeof TextField> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to a form, which focuses it when it is the first invalid field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
