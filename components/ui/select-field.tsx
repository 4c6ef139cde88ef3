import { useState } from "react";

import type { FieldProps } from "@/components/ui/field";
import type { IconName } from "@/components/ui/icon";
import type { Option } from "@/components/ui/option-list";
import { OptionSheet } from "@/components/ui/option-sheet";
import { PickerField } from "@/components/ui/picker-field";

type SelectFieldProps<Value> = FieldProps & {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  icon?: IconName;
};

/** A single choice, made in a sheet. For "none", include an option whose value is null. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...props}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
