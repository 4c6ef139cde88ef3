import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { hasErrorCode } from "@/api/api-error";
import { Banner } from "@/components/ui/banner";
import { ErrorState } from "@/components/ui/error-state";
import { Skeleton } from "@/components/ui/skeleton";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTranslation } from "@/hooks/use-translation";

type QueryContentProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** The states of a server query: a skeleton, an error with Retry, or the data and, if stale, its age. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const t = useTranslation();
  const { formatInstant } = useFormatters();
  const isOnline = useIsOnline();
  const retryQuery = () => void query.refetch();

  if (query.data === undefined) {
    return query.isError ? <ErrorState error={query.error} onRetry={retryQuery} /> : <Skeleton />;
  }
  const isOffline = !isOnline || hasErrorCode(query.error, "network_unreachable");
  const time = formatInstant(new Date(query.dataUpdatedAt).toISOString());
  return (
    <>
      {(isOffline || query.isError) && (
        <Banner
          icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
          message={t(isOffline ? "common.offlineSince" : "common.refreshFailed", { time })}
          onPress={isOnline ? retryQuery : undefined}
        />
      )}
      {children(query.data)}
    </>
  );
}
