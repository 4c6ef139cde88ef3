import { tz, tzOffset } from "@date-fns/tz";
import { addDays, addMinutes, format, parseISO, startOfWeek } from "date-fns";

import type { ReportSummary } from "@/domain/report";
import { isUnfinished } from "@/domain/report-access";
import type { IsoDate, IsoInstant } from "@/domain/types";

const ISO_DATE_FORMAT = "yyyy-MM-dd";

/**
 * Returns the calendar date and the `HH:mm` time in `timeZone` at `instant`. It asks for the offset
 * once: a `TZDate` asks several times, which is slow with the phone's Intl polyfill.
 */
export function getZonedTime(
  instant: Date | IsoInstant,
  timeZone: string,
): { date: IsoDate; time: string } {
  const shifted = addMinutes(instant, tzOffset(timeZone, new Date(instant))).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function getDateInZone(instant: Date | IsoInstant, timeZone: string): IsoDate {
  return getZonedTime(instant, timeZone).date;
}

export function getToday(timeZone: string, now: Date = new Date()): IsoDate {
  return getDateInZone(now, timeZone);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return format(startOfWeek(parseISO(date), { weekStartsOn: 1 }), ISO_DATE_FORMAT);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return format(addDays(parseISO(date), dayCount), ISO_DATE_FORMAT);
}

/** Returns the first instant of `date` in `timeZone`. */
export function getStartOfDate(date: IsoDate, timeZone: string): Date {
  return new Date(parseISO(date, { in: tz(timeZone) }).getTime());
}

export function isOverdue(
  report: Pick<ReportSummary, "dueDate" | "status">,
  today: IsoDate,
): boolean {
  return report.dueDate !== null && report.dueDate < today && isUnfinished(report.status);
}
