import { getPositionKey } from "@/database/spatial-grid";
import { toUnitVector } from "@/domain/geo";
import type { Report, ReportSummary } from "@/domain/report";
import { normalizeSearchText } from "@/domain/search-text";
import type { Priority } from "@/domain/types";
import { RULES } from "@/generated/rules";

export type SummaryRow = ReturnType<typeof toSummaryRow>;

/** The columns that `toSummary` reads. */
export const SUMMARY_COLUMNS = `client_id, id, number, title, status, priority_rank, category,
  project_id, assignee_id, created_by, due_date, created_time, completed_time, lat, lng,
  sync_state, photo_id, photo_path`;

export function getPriorityRank(priority: Priority): number {
  return RULES.priorities.indexOf(priority);
}

export function getPriorityOfRank(rank: number): Priority {
  const priority = RULES.priorities[rank];
  if (!priority) throw new Error(`No priority has rank ${rank}`);
  return priority;
}

export function toSummaryRow(report: Report) {
  const unitVector = toUnitVector(report);
  const [firstPhoto] = report.photos;
  return {
    client_id: report.clientId,
    id: report.id,
    number: report.number,
    title: report.title,
    search_text: normalizeSearchText(`${report.title} ${report.reference ?? ""}`),
    status: report.status,
    priority_rank: getPriorityRank(report.priority),
    category: report.category,
    project_id: report.projectId,
    assignee_id: report.assigneeId,
    created_by: report.createdBy,
    due_date: report.dueDate,
    created_time: Date.parse(report.createdAt),
    completed_time: report.completedAt ? Date.parse(report.completedAt) : null,
    lat: report.lat,
    lng: report.lng,
    position_key: getPositionKey(report),
    unit_x: unitVector.x,
    unit_y: unitVector.y,
    unit_z: unitVector.z,
    sync_state: report.syncState,
    photo_id: firstPhoto?.id ?? null,
    photo_path: firstPhoto?.localPath ?? null,
  };
}

export function toSummary(row: SummaryRow): ReportSummary {
  const hasPhoto = row.photo_id !== null || row.photo_path !== null;
  return {
    clientId: row.client_id,
    id: row.id,
    number: row.number,
    title: row.title,
    status: row.status,
    priority: getPriorityOfRank(row.priority_rank),
    category: row.category,
    projectId: row.project_id,
    assigneeId: row.assignee_id,
    createdBy: row.created_by,
    dueDate: row.due_date,
    createdAt: new Date(row.created_time).toISOString(),
    completedAt: row.completed_time === null ? null : new Date(row.completed_time).toISOString(),
    lat: row.lat,
    lng: row.lng,
    syncState: row.sync_state,
    thumbnail: hasPhoto ? { id: row.photo_id, localPath: row.photo_path } : null,
  };
}
