import type { Member } from "@/api/members";
import { Avatar } from "@/components/ui/avatar";
import { IconTile } from "@/components/ui/icon-tile";

/** An invited member has no name yet, so they get an envelope. */
export function MemberAvatar({ member, size }: { member: Member; size: number }) {
  if (member.status === "invited") {
    return <IconTile icon="mail-outline" tint="slate" size={size} isRound />;
  }
  return <Avatar name={member.displayName} size={size} />;
}
