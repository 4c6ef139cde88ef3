import pick from "lodash/pick";
import range from "lodash/range";

import { countByStatus, toProjectResponse } from "@/dev/in-memory-server/project-routes";
import type { Routes } from "@/dev/in-memory-server/route-types";
import type { ServerState } from "@/dev/in-memory-server/state";
import { addDaysToDate, getDateInZone, getToday, getWeekStart, isOverdue } from "@/domain/dates";
import type { ReportDocument } from "@/domain/report";
import type { Schemas } from "@/domain/types";
import { RULES } from "@/generated/rules";

const CHART_DAY_COUNT = 30;
const EVENT_COUNT = 20;

function buildDashboard(state: ServerState): Schemas["DashboardResponse"] {
  const { timeZone } = state.organisation;
  const today = getToday(timeZone);
  const reports = state.reports.getReports();
  const counts = countByStatus(reports);
  const newReports = reports.filter(({ status }) => status === "new");
  const countReports = (isMatch: (report: ReportDocument) => boolean) =>
    reports.filter(isMatch).length;
  const toDate = (instant: string | null) => (instant ? getDateInZone(instant, timeZone) : "");

  return {
    reportCount: reports.length,
    counters: {
      openCount: counts.new + counts.inspected + counts.planned,
      inProgressCount: counts.in_progress,
      overdueCount: countReports((report) => isOverdue(report, today)),
      completedThisWeekCount: countReports((row) => toDate(row.completedAt) >= getWeekStart(today)),
    },
    backlog: {
      newCount: counts.new,
      urgentNewCount: newReports.filter(({ priority }) => priority === "urgent").length,
      oldestNewCreatedAt: newReports.map(({ createdAt }) => createdAt).sort()[0] ?? null,
      inspectedCount: counts.inspected,
      completedCount: counts.completed,
    },
    categories: RULES.categories
      .map((category) => ({
        category,
        reportCount: countReports((report) => report.category === category),
      }))
      .sort((first, second) => second.reportCount - first.reportCount),
    days: range(1 - CHART_DAY_COUNT, 1)
      .map((offset) => addDaysToDate(today, offset))
      .map((day) => ({
        day,
        createdCount: countReports((report) => toDate(report.createdAt) === day),
        completedCount: countReports((report) => toDate(report.completedAt) === day),
      })),
    projects: state.projects
      .filter(({ status }) => status === "active")
      .map((project) => pick(toProjectResponse(state, project), "id", "name", "progress")),
    events: state.events.slice(0, EVENT_COUNT),
  };
}

export const DASHBOARD_ROUTES: Routes = {
  "/dashboard": {
    get({ state, authorise }) {
      authorise("view_dashboard");
      return buildDashboard(state);
    },
  },
};
