import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type Dashboard, fetchDashboard } from "@/api/dashboard";
import { useMemberSession } from "@/hooks/use-member-session";

export function useDashboard(): UseQueryResult<Dashboard> {
  const { api } = useMemberSession();
  return useQuery({ queryKey: ["dashboard"], queryFn: () => fetchDashboard(api) });
}
