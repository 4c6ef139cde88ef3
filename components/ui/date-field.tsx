import { useState } from "react";

import { type DateChoice, DateSheet } from "@/components/ui/date-sheet";
import type { FieldProps } from "@/components/ui/field";
import { PickerField } from "@/components/ui/picker-field";
import { useFormatters } from "@/hooks/use-formatters";
import { useTranslation } from "@/hooks/use-translation";

type DateFieldProps = FieldProps & DateChoice & { placeholder?: string };

export function DateField({ label, hint, error, placeholder, ...choice }: DateFieldProps) {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        icon="calendar-outline"
        placeholder={placeholder ?? t("common.noDate")}
        valueLabel={choice.value ? formatDate(choice.value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateSheet title={label} onClose={() => setIsOpen(false)} {...choice} />}
    </>
  );
}
