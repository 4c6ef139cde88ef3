import type { Member } from "@/api/members";
import { Badge } from "@/components/ui/badge";
import { useNow } from "@/hooks/use-now";
import { useMemberInvitation } from "@/hooks/use-team";
import { useTranslation } from "@/hooks/use-translation";

const TINT_BY_STATUS = { invited: "amber", active: "emerald", disabled: "slate" } as const;

export function MemberStatusBadge({ member }: { member: Member }) {
  const t = useTranslation();
  const now = useNow();
  const invitation = useMemberInvitation(member.id);
  if (member.status === "invited" && invitation && new Date(invitation.expiresAt) <= now) {
    return <Badge label={t("team.status.expired")} tint="red" />;
  }
  return <Badge label={t(`team.status.${member.status}`)} tint={TINT_BY_STATUS[member.status]} />;
}
