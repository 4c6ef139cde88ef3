import { hasPermission } from "@/domain/permissions";
import type { ReportPhoto, ReportSummary } from "@/domain/report";
import type { ReportStatus, Role } from "@/domain/types";
import { RULES } from "@/generated/rules";

export type Actor = { id: string; role: Role };
export type Transition = { from: ReportStatus; to: ReportStatus; requiresNote: boolean };

const LOCKED_STATUSES: readonly ReportStatus[] = RULES.statusGroups.locked;
const UNFINISHED_STATUSES: readonly ReportStatus[] = RULES.statusGroups.unfinished;

/** A locked report's fields cannot change; it still accepts comments and photos. */
export function isLocked(status: ReportStatus): boolean {
  return LOCKED_STATUSES.includes(status);
}

export function isUnfinished(status: ReportStatus): boolean {
  return UNFINISHED_STATUSES.includes(status);
}

export function getAllowedTransitions(
  actor: Actor,
  report: Pick<ReportSummary, "status" | "assigneeId">,
): Transition[] {
  return RULES.transitions
    .filter((rule) => {
      const roles: Role[] = [...rule.roles];
      if (report.assigneeId === actor.id) roles.push(...rule.assigneeRoles);
      return rule.from === report.status && roles.includes(actor.role);
    })
    .map(({ from, to, requiresNote }) => ({ from, to, requiresNote }));
}

export function canEditReport(
  actor: Actor,
  report: Pick<ReportSummary, "status" | "createdBy">,
): boolean {
  if (isLocked(report.status)) return false;
  if (hasPermission(actor.role, "edit_any_report")) return true;
  return (
    hasPermission(actor.role, "contribute") &&
    report.createdBy === actor.id &&
    report.status === "new"
  );
}

/** Whether the actor may set the assignee and the due date. */
export function canScheduleReport(actor: Actor, report: Pick<ReportSummary, "status">): boolean {
  return !isLocked(report.status) && hasPermission(actor.role, "schedule_reports");
}

export function canAddPhoto(actor: Actor, report: { photos: readonly unknown[] }): boolean {
  return (
    hasPermission(actor.role, "contribute") && report.photos.length < RULES.limits.photosPerReport
  );
}

export function canRemovePhoto(actor: Actor, photo: Pick<ReportPhoto, "uploadedBy">): boolean {
  if (hasPermission(actor.role, "remove_any_photo")) return true;
  return hasPermission(actor.role, "contribute") && photo.uploadedBy === actor.id;
}
