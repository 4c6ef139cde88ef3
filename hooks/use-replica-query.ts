import {
  keepPreviousData,
  replaceEqualDeep,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { FilterContext } from "@/database/filter-sql";
import type { SqliteConnection } from "@/device/sqlite";
import { getToday } from "@/domain/dates";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useMemberSession } from "@/hooks/use-member-session";
import { useNow } from "@/hooks/use-now";

export function useFilterContext(): FilterContext {
  const { user, organisation } = useCurrentMember();
  const { timeZone } = organisation;
  return { userId: user.id, timeZone, today: getToday(timeZone, useNow()) };
}

type ReplicaQueryOptions<Result> = {
  /** Must contain every value that `read` uses. */
  key: unknown[];
  read: (connection: SqliteConnection) => Promise<Result>;
  isEnabled?: boolean;
  /** Shows the previous key's result while the new one loads, so the screen does not flicker. */
  keepsPreviousData?: boolean;
  /** Returns `next` with the unchanged parts of `previous`; by default arrays match by index. */
  reusePrevious?: (previous: Result, next: Result) => Result;
};

/** Reads the local database, and again whenever it changes. It never waits on the network. */
export function useReplicaQuery<Result>({
  key,
  read,
  isEnabled = true,
  keepsPreviousData = true,
  reusePrevious = replaceEqualDeep,
}: ReplicaQueryOptions<Result>): UseQueryResult<Result> {
  const { database, replicaQueryClient } = useMemberSession();
  return useQuery(
    {
      queryKey: key,
      queryFn: ({ signal }) =>
        database.read((connection) => {
          // Fast typing or panning queues reads faster than a large replica answers them.
          if (signal.aborted) throw new Error("A newer read superseded this one");
          return read(connection);
        }),
      enabled: isEnabled,
      structuralSharing: (previous, next) =>
        previous ? reusePrevious(previous as Result, next as Result) : next,
      placeholderData: keepsPreviousData && isEnabled ? keepPreviousData : undefined,
    },
    replicaQueryClient,
  );
}
