import type { ReportSummary } from "@/domain/report";
import type { IsoDate } from "@/domain/types";

export type AgendaSection = "overdue" | "today" | "later" | "undated";

export function getAgendaSection(
  { dueDate }: Pick<ReportSummary, "dueDate">,
  today: IsoDate,
): AgendaSection {
  if (dueDate === null) return "undated";
  if (dueDate === today) return "today";
  return dueDate < today ? "overdue" : "later";
}
