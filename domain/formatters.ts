import { differenceInMinutes, format, isSameYear, parseISO } from "date-fns";
import { minutesInDay, minutesInHour } from "date-fns/constants";
import { enGB } from "date-fns/locale/en-GB";
import { nl } from "date-fns/locale/nl";

import { getDateInZone, getZonedTime } from "@/domain/dates";
import type { IsoDate, IsoInstant } from "@/domain/types";
import { NUMBER_FORMATS } from "@/locales/number-formats";
import { type Language, TRANSLATORS } from "@/locales/translate";

const DATE_LOCALES = { en: enGB, nl };

export type Formatters = {
  /** "8 Jan", with the year when it is not the current one; or a date-fns `pattern`. */
  formatDate: (date: IsoDate, pattern?: string) => string;
  /** "8 Jan" for the instant's day in the time zone. */
  formatDay: (instant: IsoInstant) => string;
  /** "08:12" today, otherwise "8 Jan, 08:12". */
  formatInstant: (instant: IsoInstant) => string;
  /** "4 min ago", "1 h ago", then the day. */
  formatAge: (instant: IsoInstant) => string;
  formatNumber: (value: number) => string;
  /** "350 m" or "1.2 km". */
  formatDistance: (metres: number) => string;
};

export function createFormatters(language: Language, timeZone: string, now: Date): Formatters {
  const t = TRANSLATORS[language];
  const locale = DATE_LOCALES[language];
  const numberFormat = NUMBER_FORMATS[language];

  function formatDate(date: IsoDate, pattern?: string): string {
    const localMidnight = parseISO(date);
    const dayPattern = isSameYear(localMidnight, now) ? "d MMM" : "d MMM yyyy";
    return format(localMidnight, pattern ?? dayPattern, { locale });
  }

  const formatDay = (instant: IsoInstant) => formatDate(getDateInZone(instant, timeZone));

  return {
    formatDate,
    formatDay,
    formatInstant(instant) {
      const { date, time } = getZonedTime(instant, timeZone);
      return date === getDateInZone(now, timeZone) ? time : `${formatDate(date)}, ${time}`;
    },
    formatAge(instant) {
      const minutes = differenceInMinutes(now, instant);
      if (minutes < 1) return t("common.justNow");
      if (minutes < minutesInHour) return t("common.minutesAgo", { minutes });
      if (minutes >= minutesInDay) return formatDay(instant);
      return t("common.hoursAgo", { hours: Math.floor(minutes / minutesInHour) });
    },
    formatNumber: (value) => numberFormat.format(value),
    formatDistance(metres) {
      if (metres < 1000) return `${Math.round(metres)} m`;
      const kilometres = metres < 10_000 ? metres / 1000 : Math.round(metres / 1000);
      return `${numberFormat.format(kilometres)} km`;
    },
  };
}
