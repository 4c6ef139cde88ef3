import { addDaysToDate, getWeekStart } from "@/domain/dates";
import type { IsoDate, ReportStatus, Schemas } from "@/domain/types";

export const PERIODS = ["all", "thisWeek", "thisMonth", "lastMonth", "thisYear", "custom"] as const;
export const REPORTS_PER_PDF = 500;

export type Period = (typeof PERIODS)[number];
export type ExportFormat = "pdf" | Exclude<Schemas["ExportFormat"], "json">;
export type DateRange = { startDate: IsoDate | null; endDate: IsoDate | null };

/** The query parameters of the export routes. No `status` means all. */
export type ExportFilters = DateRange & {
  dateBasis: Schemas["DateBasis"];
  projectId: string | null;
  status: ReportStatus[];
};

export const DEFAULT_EXPORT_FILTERS: ExportFilters = {
  dateBasis: "created",
  startDate: null,
  endDate: null,
  projectId: null,
  status: [],
};

function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, "YYYY-MM".length)}-01`;
}

export function getPeriodRange(period: Exclude<Period, "custom">, today: IsoDate): DateRange {
  const lastMonthEnd = addDaysToDate(getMonthStart(today), -1);
  return {
    all: { startDate: null, endDate: null },
    thisWeek: { startDate: getWeekStart(today), endDate: today },
    thisMonth: { startDate: getMonthStart(today), endDate: today },
    lastMonth: { startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd },
    thisYear: { startDate: `${today.slice(0, "YYYY".length)}-01-01`, endDate: today },
  }[period];
}

export function isRangeReversed({ startDate, endDate }: DateRange): boolean {
  return startDate !== null && endDate !== null && endDate < startDate;
}

export function splitIntoParts<Report>(reports: Report[]): Report[][] {
  const partCount = Math.max(1, Math.ceil(reports.length / REPORTS_PER_PDF));
  return Array.from({ length: partCount }, (_, index) =>
    reports.slice(index * REPORTS_PER_PDF, (index + 1) * REPORTS_PER_PDF),
  );
}
