import { daysInWeek } from "date-fns/constants";
import uniqBy from "lodash/uniqBy";
import { useState } from "react";

import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { addDaysToDate, getWeekStart } from "@/domain/dates";
import type { IsoDate } from "@/domain/types";
import { useDevice } from "@/hooks/use-device";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { useLanguage, useTranslation } from "@/hooks/use-translation";

export type DateChoice = {
  value: IsoDate | null;
  onChange: (date: IsoDate | null) => void;
  minimumDate?: IsoDate;
  /** Offers today, tomorrow and next Monday before the calendar. */
  hasShortcuts?: boolean;
};

type DateSheetProps = DateChoice & { title: string; onClose: () => void };

export function DateSheet({ title, value, onChange, onClose, ...props }: DateSheetProps) {
  const t = useTranslation();
  const { DatePicker } = useDevice();
  const { formatDate } = useFormatters();
  const { colorScheme } = useTheme();
  const language = useLanguage();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(!props.hasShortcuts);

  // On a Sunday, next Monday is tomorrow.
  const shortcuts = uniqBy(
    [
      { label: t("common.today"), date: today },
      { label: t("common.tomorrow"), date: addDaysToDate(today, 1) },
      { label: t("common.nextWeek"), date: addDaysToDate(getWeekStart(today), daysInWeek) },
    ],
    "date",
  );

  function selectDate(date: IsoDate | null): void {
    onChange(date);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {isCalendarOpen ? (
        <DatePicker
          value={value ?? today}
          minimumDate={props.minimumDate}
          locale={language}
          colorScheme={colorScheme}
          onSelect={selectDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      ) : (
        <ListGroup>
          {props.hasShortcuts &&
            shortcuts.map(({ label, date }) => (
              <ListRow
                key={label}
                title={label}
                value={formatDate(date, "EEEE d MMM")}
                trailing={null}
                onPress={() => selectDate(date)}
              />
            ))}
          <ListRow title={t("common.pickDate")} onPress={() => setIsCalendarOpen(true)} />
        </ListGroup>
      )}
      {/* The calendar opens on today, and iOS reports no tap on the day that is already selected. */}
      {isCalendarOpen && !value && (
        <ListGroup>
          <ListRow title={t("common.today")} trailing={null} onPress={() => selectDate(today)} />
        </ListGroup>
      )}
      {value && (
        <ListGroup>
          <ListRow title={t("common.removeDate")} isDestructive onPress={() => selectDate(null)} />
        </ListGroup>
      )}
    </Sheet>
  );
}
