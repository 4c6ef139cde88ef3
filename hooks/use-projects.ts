import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import { fetchProjects, type Project } from "@/api/projects";
import { useMemberSession } from "@/hooks/use-member-session";
import { useTranslation } from "@/hooks/use-translation";

type ProjectsOptions = Pick<UseQueryOptions<Project[]>, "meta" | "subscribed" | "refetchOnMount">;

/** The projects' figures, such as `progress`, may be out of date; see `useProjectsWithStatistics`. */
export function useProjects(options?: ProjectsOptions): UseQueryResult<Project[]> {
  const { api } = useMemberSession();
  return useQuery({ queryKey: ["projects"], queryFn: () => fetchProjects(api), ...options });
}

/** Also refetches after each change to a report, for as long as the screen has the focus. */
export function useProjectsWithStatistics(): UseQueryResult<Project[]> {
  return useProjects({ meta: { showsStatistics: true }, subscribed: useIsFocused() });
}

/** Returns a lookup from project id to name; a null id is "No project". */
export function useProjectNames(): (projectId: string | null) => string {
  const t = useTranslation();
  const projects = useProjects({ refetchOnMount: false }).data;
  return (projectId) => {
    if (!projectId) return t("common.noProject");
    return projects?.find(({ id }) => id === projectId)?.name ?? "…";
  };
}
