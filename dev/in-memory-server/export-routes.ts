import castArray from "lodash/castArray";

import type { RouteRequest, Routes } from "@/dev/in-memory-server/route-types";
import { getDateInZone } from "@/domain/dates";
import type { ReportDocument } from "@/domain/report";
import type { operations } from "@/generated/api";
import { common } from "@/locales/en/common";

type ExportFilters = NonNullable<operations["count_export"]["parameters"]["query"]>;

/** The real export's leading columns. */
const COLUMNS: Record<string, (report: ReportDocument) => string | number> = {
  Number: (report) => report.number,
  Title: (report) => report.title,
  Description: (report) => report.description,
  Category: (report) => common.category[report.category],
  Priority: (report) => common.priority[report.priority],
  Status: (report) => common.status[report.status],
};

function selectReports({ state, input, authorise }: RouteRequest<ExportFilters>) {
  authorise("export_reports");
  const statuses = castArray(input.status ?? []);
  return state.reports.getReports().filter((report) => {
    const date = getDateInZone(report.createdAt, state.organisation.timeZone);
    return (
      date >= (input.startDate ?? date) &&
      date <= (input.endDate ?? date) &&
      (!input.projectId || report.projectId === input.projectId) &&
      (statuses.length === 0 || statuses.includes(report.status))
    );
  });
}

function formatCsvRow(values: (string | number)[]): string {
  const cells = values
    .map(String)
    .map((text) => (/[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text));
  return `${cells.join(",")}\r\n`;
}

export const EXPORT_ROUTES: Routes = {
  "/exports/count": { get: (request) => ({ reportCount: selectReports(request).length }) },
  "/exports": {
    get(request) {
      const rows = selectReports(request).map((report) =>
        Object.values(COLUMNS).map((getValue) => getValue(report)),
      );
      return Buffer.from(`\uFEFF${[Object.keys(COLUMNS), ...rows].map(formatCsvRow).join("")}`);
    },
  },
};
