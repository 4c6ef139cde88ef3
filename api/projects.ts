import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type Project = Schemas["ProjectResponse"];

export async function fetchProjects(api: ApiClient): Promise<Project[]> {
  return (await api.get<{ items: Project[] }>("/projects")).data.items;
}
