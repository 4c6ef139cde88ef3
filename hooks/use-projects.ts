import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchProjects, type Project } from "@/api/projects";
import { useMemberSession } from "@/hooks/use-member-session";
import { useTranslation } from "@/hooks/use-translation";

export function useProjects(): UseQueryResult<Project[]> {
  const { api } = useMemberSession();
  return useQuery({ queryKey: ["projects"], queryFn: () => fetchProjects(api) });
}

/** Returns a lookup from project id to name; a null id is "No project". */
export function useProjectNames(): (projectId: string | null) => string {
  const t = useTranslation();
  const projects = useProjects().data;
  return (projectId) => {
    if (!projectId) return t("common.noProject");
    return projects?.find(({ id }) => id === projectId)?.name ?? "…";
  };
}
