import { differenceInCalendarDays, parseISO } from "date-fns";

import type { Tone } from "@/components/ui/text";
import type { ReportSummary } from "@/domain/report";
import { isUnfinished } from "@/domain/report-access";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-today";
import { useTranslation } from "@/hooks/use-translation";
import type { Translate } from "@/locales/translate";

export type DueLabel = { text: string; tone: Tone };

/** "#12", or "Draft" until the server has numbered the report. */
export function formatReportNumber(t: Translate, number: number | null): string {
  return number === null ? t("common.draft") : `#${number}`;
}

/** Returns a function that words an unfinished report's due date; null when there is none. */
export function useDueLabel(): (
  report: Pick<ReportSummary, "dueDate" | "status">,
) => DueLabel | null {
  const t = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatters();
  return ({ dueDate, status }) => {
    if (!dueDate || !isUnfinished(status)) return null;
    const count = differenceInCalendarDays(parseISO(today), parseISO(dueDate));
    if (count > 0) return { text: t("reports.due.overdue", { count }), tone: "error" };
    const text =
      count === 0 ? t("reports.due.today") : t("reports.due.on", { date: formatDate(dueDate) });
    return { text, tone: "textSecondary" };
  };
}
