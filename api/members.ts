import type { ApiClient } from "@/api/client";
import type { Schemas } from "@/domain/types";

export type Member = Schemas["MemberResponse"];
export type MemberChanges = Schemas["UpdateMemberRequest"];

export async function fetchMembers(api: ApiClient): Promise<Member[]> {
  return (await api.get<{ items: Member[] }>("/members")).data.items;
}

export async function updateMember(
  api: ApiClient,
  memberId: string,
  changes: MemberChanges,
): Promise<Member> {
  return (await api.patch<Member>(`/members/${memberId}`, changes)).data;
}
