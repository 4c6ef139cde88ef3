import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import { getDateInZone } from "@/domain/dates";
import type { Report } from "@/domain/report";
import type { ReportDraft, ReportFormValues, ValidReportForm } from "@/domain/report-form";
import { createReportFormSchema } from "@/domain/report-form-schema";
import type { IsoDate } from "@/domain/types";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useToday } from "@/hooks/use-today";
import { useTranslation } from "@/hooks/use-translation";

export type ReportForm = UseFormReturn<ReportFormValues, unknown, ValidReportForm>;

/** The earliest due date: the day on which `report` was made, or today for a new one. */
export function useCreationDate(report: Report | null): IsoDate {
  const { organisation } = useCurrentMember();
  const today = useToday();
  return report ? getDateInZone(report.createdAt, organisation.timeZone) : today;
}

export function useReportForm(report: Report | null, draft: ReportDraft): ReportForm {
  const t = useTranslation();
  const creationDate = useCreationDate(report);
  const schema = createReportFormSchema(t, {
    creationDate,
    storedDueDate: report?.id ? report.dueDate : null,
    storedPhotoIds: report?.photos.map((photo) => photo.clientId) ?? [],
  });
  return useForm({ defaultValues: draft.values, resolver: zodResolver(schema) });
}
