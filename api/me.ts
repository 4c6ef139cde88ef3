import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type Me = Schemas["MeResponse"];

export async function fetchMe(api: ApiClient): Promise<Me> {
  return (await api.get<Me>("/me")).data;
}

export async function revokeSignIn(api: ApiClient): Promise<void> {
  await api.post("/auth/sign-out");
}
