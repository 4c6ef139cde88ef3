import type { Member } from "@/api/members";
import type { Project } from "@/api/projects";
import { useMembers } from "@/hooks/use-members";

/** The project's active members, by name. */
export function useProjectMembers({ memberIds }: Project): Member[] {
  const members = useMembers().data ?? [];
  return members.filter(({ id, status }) => status === "active" && memberIds.includes(id));
}
