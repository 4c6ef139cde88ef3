import { matchesSearch } from "@/domain/search-text";
import type { Schemas } from "@/domain/types";

type Member = Schemas["MemberResponse"];
type MemberStatus = Member["status"];

export type TeamListItem =
  | { type: "heading"; status: MemberStatus; memberCount: number }
  | { type: "member"; member: Member };

// Invitations come first, because they may still need an admin's attention.
const STATUS_ORDER: MemberStatus[] = ["invited", "active", "disabled"];

/** The members that match `search`, under a heading for each status that has any. */
export function buildTeamList(
  members: Member[],
  search: string,
  getRoleLabel: (role: Member["role"]) => string,
): TeamListItem[] {
  const matches = members.filter(({ displayName, email, role }) =>
    matchesSearch(`${displayName} ${email} ${getRoleLabel(role)}`, search),
  );
  return STATUS_ORDER.flatMap((status): TeamListItem[] => {
    const group = matches.filter((member) => member.status === status);
    if (group.length === 0) return [];
    return [
      { type: "heading", status, memberCount: group.length },
      ...group.map((member) => ({ type: "member" as const, member })),
    ];
  });
}
