import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type Member = Schemas["MemberResponse"];

export async function fetchMembers(api: ApiClient): Promise<Member[]> {
  return (await api.get<{ items: Member[] }>("/members")).data.items;
}
