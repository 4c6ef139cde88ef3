import Mustache from "mustache";

import type { ExportedReport } from "@/api/exports";
import { PDF_TEMPLATE } from "@/components/exports/pdf-template";
import { STATUS_TINTS } from "@/components/reports/report-appearance";
import { LIGHT_COLORS } from "@/constants/colors";
import { getDateInZone } from "@/domain/dates";
import type { ExportFilters } from "@/domain/export-filters";
import { createFormatters } from "@/domain/formatters";
import { formatCoordinates } from "@/domain/geo";
import type { IsoDate, IsoInstant } from "@/domain/types";
import { RULES } from "@/generated/rules";
import type { PdfContent } from "@/hooks/use-export";
import { type Language, TRANSLATORS } from "@/locales/translate";

export type PdfContext = {
  language: Language;
  organisation: { name: string; timeZone: string };
  filters: ExportFilters;
  projectName: string | null;
  now: Date;
};

/** Returns the HTML of one part. Its totals cover all parts. */
export function renderPdfHtml(content: PdfContent, context: PdfContext): string {
  const { language, organisation, filters, now } = context;
  const t = TRANSLATORS[language];
  const { formatDate, formatNumber } = createFormatters(language, organisation.timeZone, now);
  const formatFullDate = (date: IsoDate | null) => date && formatDate(date, "d MMMM yyyy");
  const formatFullDay = (instant: IsoInstant | Date | null) =>
    instant && formatFullDate(getDateInZone(instant, organisation.timeZone));

  function describePeriod(): string {
    const start = formatFullDate(filters.startDate);
    const end = formatFullDate(filters.endDate);
    if (start && end) return `${start} – ${end}`;
    if (start) return t("exports.pdf.since", { start });
    return end ? t("exports.pdf.until", { end }) : t("exports.period.all");
  }

  function buildReportView(report: ExportedReport) {
    const details = [
      { label: t("common.field.category"), value: t(`common.category.${report.category}`) },
      { label: t("common.field.priority"), value: t(`common.priority.${report.priority}`) },
      { label: t("common.field.projectId"), value: filters.projectId ? null : report.projectName },
      { label: t("common.field.location"), value: formatCoordinates(report) },
      { label: t("exports.dateBasis.created"), value: formatFullDay(report.createdAt) },
      { label: t("common.field.assigneeId"), value: report.assigneeName },
      { label: t("common.field.dueDate"), value: formatFullDate(report.dueDate) },
      { label: t("exports.dateBasis.completed"), value: formatFullDay(report.completedAt) },
      { label: t("common.field.reference"), value: report.reference },
    ];
    const getPhotoUri = (photoId: string | null) => photoId && content.photoUriById.get(photoId);
    const afterUri = getPhotoUri(report.afterPhotoId);
    const photos = [
      {
        uri: getPhotoUri(report.firstPhotoId),
        caption: afterUri ? t("detail.photos.stage.before") : "",
      },
      { uri: afterUri, caption: t("detail.photos.stage.after") },
    ];
    return {
      ...report,
      status: t(`common.status.${report.status}`),
      tint: LIGHT_COLORS.tints[STATUS_TINTS[report.status]],
      details: details.filter(({ value }) => value),
      photos: photos.filter(({ uri }) => uri),
    };
  }

  const allReports = content.parts.flat();
  const statusTotals = RULES.statuses.map((status) => ({
    label: t(`common.status.${status}`),
    count: allReports.filter((report) => report.status === status).length,
  }));
  const totals = [
    { label: t("exports.pdf.total"), count: allReports.length },
    ...statusTotals.filter(({ count }) => count > 0),
  ];
  const statusNames = filters.status.map((status) => t(`common.status.${status}`)).join(", ");
  const partCount = content.parts.length;

  return Mustache.render(PDF_TEMPLATE, {
    language,
    title: t("exports.pdf.title"),
    organisationName: organisation.name,
    logoUri: content.logoUri,
    part: partCount > 1 && t("exports.part", { number: content.partIndex + 1, partCount }),
    filters: [
      {
        label: t("exports.periodLabel"),
        value: t(`exports.pdf.${filters.dateBasis}In`, { period: describePeriod() }),
      },
      {
        label: t("common.field.projectId"),
        value: context.projectName ?? t("exports.allProjects"),
      },
      { label: t("common.field.status"), value: statusNames || t("exports.allStatuses") },
      { label: t("exports.pdf.issued"), value: formatFullDay(now) },
    ],
    totals: totals.map(({ label, count }) => ({ label, value: formatNumber(count) })),
    reports: content.parts[content.partIndex]?.map(buildReportView),
  });
}
