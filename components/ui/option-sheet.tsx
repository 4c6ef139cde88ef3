import { Button } from "@/components/ui/button";
import { type Option, OptionList } from "@/components/ui/option-list";
import { Sheet } from "@/components/ui/sheet";
import { toggleValue } from "@/domain/toggle-value";
import { useTranslation } from "@/hooks/use-translation";

type SheetBaseProps<Value> = {
  title: string;
  description?: string;
  options: Option<Value>[];
  onClose: () => void;
};

type OptionSheetProps<Value> = SheetBaseProps<Value> & {
  value: Value | undefined;
  onSelect: (value: Value) => void;
};

/** One choice; the sheet closes when it is made. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...props
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...props}>
      <OptionList
        role="radio"
        options={options}
        selectedValues={value === undefined ? [] : [value]}
        onPress={(selectedValue) => {
          props.onClose();
          onSelect(selectedValue);
        }}
      />
    </Sheet>
  );
}

type MultiOptionSheetProps<Value> = SheetBaseProps<Value> & {
  values: Value[];
  onChange: (values: Value[]) => void;
};

/** Any number of choices, each applied at once. */
export function MultiOptionSheet<Value>({
  options,
  values,
  onChange,
  ...props
}: MultiOptionSheetProps<Value>) {
  const t = useTranslation();
  return (
    <Sheet {...props} footer={<Button label={t("common.done")} onPress={props.onClose} />}>
      <OptionList
        role="checkbox"
        options={options}
        selectedValues={values}
        onPress={(value) => onChange(toggleValue(values, value))}
      />
    </Sheet>
  );
}
