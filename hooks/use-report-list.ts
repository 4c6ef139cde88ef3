import { hashKey, replaceEqualDeep, type UseQueryResult } from "@tanstack/react-query";
import isEqual from "lodash/isEqual";
import keyBy from "lodash/keyBy";
import { useState } from "react";

import {
  countReports,
  type ListPage,
  selectListPage,
  selectSummaries,
} from "@/database/list-queries";
import type { ReportSummary } from "@/domain/report";
import type { ReportFilter, ReportSort } from "@/domain/report-filter";
import { useMemberSession } from "@/hooks/use-member-session";
import { useFilterContext, useReplicaQuery } from "@/hooks/use-replica-query";

const PAGE_SIZE = 50;
const NO_REPORTS: ReportSummary[] = [];

export type ReportList = {
  /** The rows up to where the user has scrolled, so memory does not depend on `totalCount`. */
  reports: ReportSummary[];
  totalCount: number;
  /** True until the first local read ends. For the first download, see `useSyncStatus`. */
  isLoading: boolean;
  error: Error | null;
  /** For the list's `onEndReached`. */
  loadNext: () => void;
};

/** A new report shifts every index. Matching by id keeps the other rows from rendering again. */
function reuseUnchangedReports(previous: ListPage, next: ListPage): ListPage {
  // The placeholder for the next page must stay the same object, or FlashList renders endlessly.
  if (isEqual(previous, next)) return previous;
  const previousReports = keyBy(previous.reports, (report) => report.clientId);
  const reports = next.reports.map((report) =>
    replaceEqualDeep(previousReports[report.clientId], report),
  );
  return { ...next, reports };
}

export function useReportList(filter: ReportFilter, sort: ReportSort): ReportList {
  const context = useFilterContext();
  // The origin is left out, so that a new GPS fix does not reset the scroll position.
  const listKey = hashKey([filter, sort.by]);
  const [paging, setPaging] = useState({ listKey, limit: PAGE_SIZE });
  if (paging.listKey !== listKey) setPaging({ listKey, limit: PAGE_SIZE });
  const { limit } = paging;

  // One query for all pages: separate ones could repeat or skip a report that moves between them.
  const { data, error, isPending, isPlaceholderData } = useReplicaQuery({
    key: ["list", context, filter, sort, limit],
    read: (connection) => selectListPage(connection, context, { filter, sort, limit }),
    reusePrevious: reuseUnchangedReports,
  });
  const totalCount = data?.totalCount ?? 0;

  return {
    reports: data?.reports ?? NO_REPORTS,
    totalCount,
    isLoading: isPending,
    error,
    loadNext() {
      if (!isPlaceholderData && limit < totalCount)
        setPaging({ listKey, limit: limit + PAGE_SIZE });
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
    read: (connection) => selectSummaries(connection, context, { filter, sort, limit }),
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
    database.read((connection) => selectSummaries(connection, context, { filter, sort, limit }));
}
