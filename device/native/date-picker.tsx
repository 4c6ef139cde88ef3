import DateTimePicker from "@react-native-community/datetimepicker";
import { format, parseISO } from "date-fns";
import { useState } from "react";
import { Platform } from "react-native";

import { DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";
import type { DatePickerProps } from "@/device/date-picker";

export function DatePicker({ value, minimumDate, colorScheme, ...props }: DatePickerProps) {
  // Android resets its open dialog to `value` whenever a handler changes identity.
  const [handlers] = useState({
    onValueChange: (_event: unknown, date: Date) => props.onSelect(format(date, "yyyy-MM-dd")),
    onDismiss: props.onDismiss,
  });

  // parseISO reads a date as local midnight; `new Date` would read it as UTC and shift the day.
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      locale={props.locale}
      themeVariant={colorScheme}
      accentColor={(colorScheme === "dark" ? DARK_COLORS : LIGHT_COLORS).primary}
      {...handlers}
    />
  );
}
