import type { ComponentType } from "react";

import type { IsoDate } from "@/domain/types";

export type DatePickerProps = {
  value: IsoDate;
  minimumDate?: IsoDate;
  locale: string;
  colorScheme: "light" | "dark";
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
};

/** The system's calendar, shown while mounted: inline on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
