import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchExportCount } from "@/api/exports";
import { type ExportFilters, isRangeReversed } from "@/domain/export-filters";
import { useMemberSession } from "@/hooks/use-member-session";

export function useExportCount(filters: ExportFilters): UseQueryResult<number> {
  const { api } = useMemberSession();
  return useQuery({
    queryKey: ["export-count", filters],
    queryFn: () => fetchExportCount(api, filters),
    enabled: !isRangeReversed(filters),
    staleTime: 0,
  });
}
