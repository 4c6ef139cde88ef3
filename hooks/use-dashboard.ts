import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type Dashboard, fetchDashboard } from "@/api/dashboard";
import { useMemberSession } from "@/hooks/use-member-session";
import { useToday } from "@/hooks/use-today";

const NEW_DAY_REFETCH_INTERVAL_MS = 60_000;

export function useDashboard(): UseQueryResult<Dashboard> {
  const { api } = useMemberSession();
  const today = useToday();
  return useQuery({
    queryKey: ["dashboard"],
    queryFn: () => fetchDashboard(api),
    // A hidden tab stays mounted, and would refetch after every change to a report.
    subscribed: useIsFocused(),
    // The counters change at midnight without a live message.
    refetchInterval: ({ state: { data } }) =>
      data && data.days.at(-1)?.day !== today ? NEW_DAY_REFETCH_INTERVAL_MS : false,
  });
}
