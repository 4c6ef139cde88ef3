import type { Category, Coordinates, IsoDate, Priority, ReportStatus } from "@/domain/types";

/** A report must match every criterion. An absent, false or empty criterion matches all. */
export type ReportFilter = {
  /** Words in the title or reference, ignoring case and accents, or a number as `12` or `#12`. */
  search?: string;
  statuses?: readonly ReportStatus[];
  priorities?: readonly Priority[];
  categories?: readonly Category[];
  projectIds?: readonly string[];
  assigneeIds?: readonly string[];
  /** Together with `assigneeIds`, a report matches either. */
  isUnassigned?: boolean;
  /** Assigned to or created by the user. */
  isMine?: boolean;
  isOverdue?: boolean;
  isCompletedThisWeek?: boolean;
  /** Inclusive bounds of the due date. */
  dueFrom?: IsoDate;
  dueUntil?: IsoDate;
  hasNoDueDate?: boolean;
};

export type ReportSort =
  | { by: "newest" }
  | { by: "priority" }
  | { by: "due_date" }
  | { by: "nearest"; origin: Coordinates };

export type ReportSortKey = ReportSort["by"];

/** Counts the criteria that restrict the result, apart from the search text. */
export function countActiveCriteria({ search: _search, ...criteria }: ReportFilter): number {
  return Object.values(criteria).filter((value) => (Array.isArray(value) ? value.length : value))
    .length;
}
