import { randomUUID } from "node:crypto";

import countBy from "lodash/countBy";

import { getById, Refusal } from "@/dev/in-memory-server/refusal";
import type { Routes } from "@/dev/in-memory-server/route-types";
import { recordEvent, type ServerState, type StoredProject } from "@/dev/in-memory-server/state";
import { getToday, isOverdue } from "@/domain/dates";
import type { ReportDocument } from "@/domain/report";
import type { Schemas } from "@/domain/types";
import { RULES } from "@/generated/rules";

export function countByStatus(reports: ReportDocument[]): Schemas["StatusCounts"] {
  const zeroCounts = Object.fromEntries(RULES.statuses.map((status) => [status, 0]));
  return { ...zeroCounts, ...countBy(reports, "status") } as Schemas["StatusCounts"];
}

function getExtent(reports: ReportDocument[]): Schemas["Extent"] | null {
  if (reports.length === 0) return null;
  const lats = reports.map(({ lat }) => lat);
  const lngs = reports.map(({ lng }) => lng);
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

export function toProjectResponse(
  state: ServerState,
  project: StoredProject,
): Schemas["ProjectResponse"] {
  const reports = state.reports.getReports().filter(({ projectId }) => projectId === project.id);
  const statusCounts = countByStatus(reports);
  const finishedCount = statusCounts.completed + statusCounts.closed;
  const acceptedCount = reports.length - statusCounts.rejected;
  const today = getToday(state.organisation.timeZone);
  return {
    ...project,
    statusCounts,
    progress: acceptedCount === 0 ? 0 : Math.floor((100 * finishedCount) / acceptedCount),
    overdueCount: reports.filter((report) => isOverdue(report, today)).length,
    extent: getExtent(reports),
  };
}

export const PROJECT_ROUTES: Routes = {
  "/projects": {
    get({ state, authorise }) {
      authorise();
      return { items: state.projects.map((project) => toProjectResponse(state, project)) };
    },
    post({ state, input, authorise }) {
      const { id: createdBy, orgId } = authorise("manage_projects");
      if (state.projects.some(({ code }) => code.toLowerCase() === input.code.toLowerCase())) {
        throw new Refusal(409, "project_code_taken");
      }
      const defaults = { startDate: null, endDate: null, status: "active" as const, memberIds: [] };
      const project = { ...defaults, ...input, id: randomUUID(), orgId, createdBy };
      state.projects.push(project);
      recordEvent(state, {
        type: "project_created",
        actorId: createdBy,
        targetId: project.id,
        projectName: project.name,
      });
      return toProjectResponse(state, project);
    },
  },
  "/projects/{id}": {
    patch({ state, id, input, authorise }) {
      authorise("manage_projects");
      return toProjectResponse(state, Object.assign(getById(state.projects, id), input));
    },
  },
  "/projects/{id}/members": {
    put({ state, id, input, authorise }) {
      authorise("manage_projects");
      return toProjectResponse(state, Object.assign(getById(state.projects, id), input));
    },
  },
};
