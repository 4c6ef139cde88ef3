import { useQuery } from "@tanstack/react-query";

import { findReport } from "@/database/replica";
import type { Report } from "@/domain/report";
import { useMemberSession } from "@/hooks/use-member-session";
import { useReplicaQuery } from "@/hooks/use-replica-query";

export type ReportQuery = {
  report: Report | null;
  isLoading: boolean;
  /** Why there is no report: `not_found`, or a network error while the replica lacks it. */
  error: Error | null;
  retry: () => void;
};

/**
 * `id` is a report's `clientId` or its server id; null reads nothing. A report that the replica
 * lacks is fetched from the server, since a push can arrive ahead of the feed.
 */
export function useReport(id: string | null): ReportQuery {
  const { engine, queryClient } = useMemberSession();
  const local = useReplicaQuery({
    key: ["report", id],
    read: (connection) => findReport(connection, id ?? ""),
    isEnabled: id !== null,
    keepsPreviousData: false,
  });
  const isMissing = local.data === null;
  const download = useQuery(
    {
      queryKey: ["report-download", id],
      queryFn: () => engine.downloadReport(id ?? "").then(() => null),
      enabled: isMissing,
      staleTime: 0,
      gcTime: 0,
    },
    queryClient,
  );

  const report = local.data ?? null;
  const error = report ? null : (local.error ?? download.error);
  return {
    report,
    isLoading: id !== null && !report && !error,
    error,
    retry: () => void (isMissing ? download.refetch() : local.refetch()),
  };
}
