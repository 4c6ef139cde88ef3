import { hashKey, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { countReports, selectSummaries } from "@/database/list-queries";
import type { ReportSummary } from "@/domain/report";
import type { ReportFilter, ReportSort } from "@/domain/report-filter";
import { useMemberSession } from "@/hooks/use-member-session";
import { useFilterContext, useReplicaQuery } from "@/hooks/use-replica-query";

const PAGE_SIZE = 50;
const MAX_WINDOW_SIZE = 1000;
const FIRST_WINDOW = { offset: 0, limit: PAGE_SIZE };
const NO_REPORTS: ReportSummary[] = [];

export type ReportList = {
  /** A window of at most 1,000 rows, which `loadNext` and `loadPrevious` move. */
  reports: ReportSummary[];
  totalCount: number;
  /** True once the window has reached its size limit, so that paging drops rows at one end. */
  isWindowed: boolean;
  /** True until the first local read ends. For the first download, see `useSyncStatus`. */
  isLoading: boolean;
  error: Error | null;
  /** For the list's `onEndReached`. */
  loadNext: () => void;
  /** For the list's `onStartReached`. */
  loadPrevious: () => void;
};

export function useReportList(filter: ReportFilter, sort: ReportSort): ReportList {
  const context = useFilterContext();
  // The origin is left out, so that a new GPS fix does not reset the scroll position.
  const listKey = hashKey([filter, sort.by]);
  const [position, setPosition] = useState({ listKey, ...FIRST_WINDOW });
  if (position.listKey !== listKey) setPosition({ listKey, ...FIRST_WINDOW });
  const { offset, limit } = position;

  const { data, error, isPending, isPlaceholderData } = useReplicaQuery({
    key: ["list", context, filter, sort, offset, limit],
    read: async (connection) => ({
      reports: await selectSummaries(connection, context, { filter, sort, offset, limit }),
      totalCount: await countReports(connection, context, filter),
    }),
  });
  const totalCount = data?.totalCount ?? 0;
  // A bulk change can shrink the list to end before the window.
  if (offset > 0 && offset >= totalCount) setPosition({ listKey, ...FIRST_WINDOW });

  return {
    reports: data?.reports ?? NO_REPORTS,
    totalCount,
    isWindowed: limit >= MAX_WINDOW_SIZE,
    isLoading: isPending,
    error,
    loadNext() {
      if (isPlaceholderData || offset + limit >= totalCount) return;
      if (limit < MAX_WINDOW_SIZE) setPosition({ ...position, limit: limit + PAGE_SIZE });
      else setPosition({ ...position, offset: offset + PAGE_SIZE });
    },
    loadPrevious() {
      if (!isPlaceholderData && offset > 0)
        setPosition({ ...position, offset: offset - PAGE_SIZE });
    },
  };
}

/** The first `limit` matching reports, for a section that does not page. */
export function useReportSummaries(
  filter: ReportFilter,
  sort: ReportSort,
  limit: number,
): UseQueryResult<ReportSummary[]> {
  const context = useFilterContext();
  return useReplicaQuery({
    key: ["summaries", context, filter, sort, limit],
    read: (connection) => selectSummaries(connection, context, { filter, sort, offset: 0, limit }),
  });
}

export function useReportCount(filter: ReportFilter): UseQueryResult<number> {
  const context = useFilterContext();
  return useReplicaQuery({
    key: ["count", context, filter],
    read: (connection) => countReports(connection, context, filter),
  });
}

/** Returns a function that reads the first `limit` matching reports once, as for "select all". */
export function useReportReader(): (
  filter: ReportFilter,
  sort: ReportSort,
  limit: number,
) => Promise<ReportSummary[]> {
  const { database } = useMemberSession();
  const context = useFilterContext();
  return (filter, sort, limit) =>
    database.read((connection) =>
      selectSummaries(connection, context, { filter, sort, offset: 0, limit }),
    );
}
