import type { Report, ReportPhoto, ReportStatusChange } from "@/domain/report";
import type { Transition } from "@/domain/report-access";
import type { ReportStatus } from "@/domain/types";

export const LIFECYCLE_STEPS: ReportStatus[] = [
  "new",
  "inspected",
  "planned",
  "in_progress",
  "completed",
  "closed",
];

const ACTION_BY_TARGET_STATUS = {
  new: "reopen",
  inspected: "inspect",
  planned: "plan",
  in_progress: "start",
  completed: "complete",
  closed: "close",
  rejected: "reject",
} as const satisfies Record<ReportStatus, string>;

export type LifecycleAction = (typeof ACTION_BY_TARGET_STATUS)[ReportStatus] | "return";
type StatusPair = Pick<Transition, "from" | "to">;

/** A status change, or the creation as `report`. */
export type HistoryEvent = Omit<ReportStatusChange, "from"> & {
  action: LifecycleAction | "report";
};

export function getLifecycleAction({ from, to }: StatusPair): LifecycleAction {
  return from === "completed" && to === "in_progress" ? "return" : ACTION_BY_TARGET_STATUS[to];
}

/** False for rejecting, returning and reopening. */
export function isForwardTransition({ from, to }: StatusPair): boolean {
  return from !== "rejected" && LIFECYCLE_STEPS.indexOf(to) > LIFECYCLE_STEPS.indexOf(from);
}

/** Oldest first; never empty. */
export function getHistory(
  report: Pick<Report, "clientId" | "id" | "createdBy" | "createdAt" | "statusChanges">,
): HistoryEvent[] {
  const creation: HistoryEvent = {
    action: "report",
    to: "new",
    clientId: report.clientId,
    byUserId: report.createdBy,
    at: report.createdAt,
    note: null,
    isPending: report.id === null,
  };
  const changes = report.statusChanges.map((change) => ({
    ...change,
    action: getLifecycleAction(change),
  }));
  return [creation, ...changes];
}

/** The first photo of the damage and the latest one of the finished work, when both exist. */
export function findBeforeAndAfter<Photo extends Pick<ReportPhoto, "stage">>(
  photos: Photo[],
): [before: Photo, after: Photo] | null {
  const before = photos.find((photo) => photo.stage === "before");
  const after = photos.filter((photo) => photo.stage === "after").at(-1);
  return before && after ? [before, after] : null;
}
