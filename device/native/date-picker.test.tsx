import DateTimePicker from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";

import type { DatePickerProps } from "@/device/date-picker";
import { DatePicker } from "@/device/native/date-picker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

function createPicker(onSelect: DatePickerProps["onSelect"] = jest.fn()) {
  return (
    <DatePicker
      value="2027-01-31"
      locale="nl"
      colorScheme="light"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

function getNativeProps() {
  return jest.mocked(DateTimePicker).mock.lastCall?.[0];
}

test("opens on the date's local midnight", () => {
  render(createPicker());

  expect(getNativeProps()?.value).toEqual(new Date(2027, 0, 31));
});

test("reports the local calendar date of a selection", () => {
  const onSelect = jest.fn();
  render(createPicker(onSelect));

  getNativeProps()?.onValueChange?.(
    { nativeEvent: { timestamp: 0, utcOffset: 0 } },
    new Date(2027, 1, 1, 0, 30),
  );

  expect(onSelect).toHaveBeenCalledWith("2027-02-01");
});

test("keeps its handler across renders, so that Android does not reset the dialog", () => {
  const { rerender } = render(createPicker());
  const firstHandler = getNativeProps()?.onValueChange;

  rerender(createPicker());

  expect(getNativeProps()?.onValueChange).toBe(firstHandler);
});
