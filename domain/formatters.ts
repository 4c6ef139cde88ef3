import { tz } from "@date-fns/tz";
import { differenceInMinutes, format, isSameYear, parseISO } from "date-fns";
import { minutesInDay, minutesInHour } from "date-fns/constants";
import { enGB } from "date-fns/locale/en-GB";
import { nl } from "date-fns/locale/nl";

import { getDateInZone } from "@/domain/dates";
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
  const zoned = { locale, in: tz(timeZone) };
  const numberFormat = NUMBER_FORMATS[language];

  const getDayPattern = (date: Date) => (isSameYear(date, now) ? "d MMM" : "d MMM yyyy");
  const formatDay = (instant: IsoInstant) =>
    format(instant, getDayPattern(new Date(instant)), zoned);

  return {
    formatDay,
    formatDate(date, pattern) {
      const localMidnight = parseISO(date);
      return format(localMidnight, pattern ?? getDayPattern(localMidnight), { locale });
    },
    formatInstant(instant) {
      const time = format(instant, "HH:mm", zoned);
      // `isSameDay` in a time zone is several times slower with the phone's Intl polyfill.
      const isToday = getDateInZone(instant, timeZone) === getDateInZone(now, timeZone);
      return isToday ? time : `${formatDay(instant)}, ${time}`;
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
