import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type Me = Schemas["MeResponse"];
export type MeChanges = Schemas["UpdateMeRequest"];

// An organisation with years of reports takes longer to delete than the default timeout allows.
const DELETION_TIMEOUT_MS = 120_000;

export async function fetchMe(api: ApiClient): Promise<Me> {
  return (await api.get<Me>("/me")).data;
}

export async function patchMe(api: ApiClient, changes: MeChanges): Promise<Me> {
  return (await api.patch<Me>("/me", changes)).data;
}

export async function deleteMe(
  api: ApiClient,
  params: { deleteOrganisation: boolean },
): Promise<void> {
  await api.delete("/me", { params, timeout: DELETION_TIMEOUT_MS });
}

export async function storePushToken(api: ApiClient, token: string): Promise<void> {
  await api.put("/me/push-token", { token });
}

export async function revokeSignIn(api: ApiClient): Promise<void> {
  await api.post("/auth/sign-out");
}
