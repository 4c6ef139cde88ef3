import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchMembers, type Member } from "@/api/members";
import { hasPermission } from "@/domain/permissions";
import { useMemberSession } from "@/hooks/use-member-session";
import { useTranslation } from "@/hooks/use-translation";

export function useMembers(): UseQueryResult<Member[]> {
  const { api } = useMemberSession();
  return useQuery({ queryKey: ["members"], queryFn: () => fetchMembers(api) });
}

/** The active members who can be given work. */
export function useAssignableMembers(): Member[] {
  const members = useMembers().data ?? [];
  return members.filter(
    (member) => member.status === "active" && hasPermission(member.role, "contribute"),
  );
}

/** Returns a lookup from user id to name; an unknown or null id is "Former member". */
export function useMemberNames(): (userId: string | null) => string {
  const t = useTranslation();
  const members = useMembers().data;
  return (userId) => {
    if (!members && userId) return "…";
    const member = members?.find(({ id }) => id === userId);
    return member?.displayName ?? t("common.formerMember");
  };
}

/** As `useMemberNames`, but a null id is "Unassigned". */
export function useAssigneeNames(): (assigneeId: string | null) => string {
  const t = useTranslation();
  const getMemberName = useMemberNames();
  return (assigneeId) => (assigneeId ? getMemberName(assigneeId) : t("common.unassigned"));
}
