import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

const UPLOAD_TIMEOUT_MS = 120_000;

export type OrganisationChanges = Schemas["UpdateOrganisationRequest"];
export type TimeZone = Schemas["TimeZoneResponse"];

export async function updateOrganisation(
  api: ApiClient,
  changes: OrganisationChanges,
): Promise<void> {
  await api.patch("/organisation", changes);
}

export async function uploadLogo(api: ApiClient, form: FormData): Promise<void> {
  await api.putForm("/organisation/logo", form, { timeout: UPLOAD_TIMEOUT_MS });
}

export async function removeLogo(api: ApiClient): Promise<void> {
  await api.delete("/organisation/logo");
}

export async function fetchTimeZones(api: ApiClient): Promise<TimeZone[]> {
  return (await api.get<Schemas["TimeZoneListResponse"]>("/time-zones")).data.items;
}
