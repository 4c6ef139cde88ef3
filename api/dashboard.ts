import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type Dashboard = Schemas["DashboardResponse"];
export type DashboardEvent = Schemas["DashboardEvent"];

export async function fetchDashboard(api: ApiClient): Promise<Dashboard> {
  return (await api.get<Dashboard>("/dashboard")).data;
}
