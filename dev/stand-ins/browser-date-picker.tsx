import type { DatePickerProps } from "@/device/date-picker";

export function DatePicker(props: DatePickerProps) {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label="Date"
      lang={props.locale}
      defaultValue={props.value}
      min={props.minimumDate}
      required
      onChange={({ target }) => target.validity.valid && props.onSelect(target.value)}
      style={{
        colorScheme: props.colorScheme,
        height: 52,
        padding: "0 16px",
        border: "1px solid #64748B",
        borderRadius: 8,
        font: "16px system-ui",
      }}
    />
  );
}
