import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type Project = Schemas["ProjectResponse"];

export async function fetchProjects(api: ApiClient): Promise<Project[]> {
  return (await api.get<{ items: Project[] }>("/projects")).data.items;
}

export async function createProject(
  api: ApiClient,
  fields: Schemas["CreateProjectRequest"],
): Promise<Project> {
  return (await api.post<Project>("/projects", fields)).data;
}

export async function updateProject(
  api: ApiClient,
  projectId: string,
  changes: Schemas["UpdateProjectRequest"],
): Promise<Project> {
  return (await api.patch<Project>(`/projects/${projectId}`, changes)).data;
}

export async function setProjectMembers(
  api: ApiClient,
  projectId: string,
  memberIds: string[],
): Promise<Project> {
  return (await api.put<Project>(`/projects/${projectId}/members`, { memberIds })).data;
}
