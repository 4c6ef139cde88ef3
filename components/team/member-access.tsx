import { useState } from "react";

import type { Member } from "@/api/members";
import { DisableSheet } from "@/components/team/disable-sheet";
import { Button } from "@/components/ui/button";
import { useUpdateMember } from "@/hooks/use-team";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

/** Disables an active member, or enables a disabled one. */
export function MemberAccess({ member }: { member: Member }) {
  const t = useTranslation();
  const { showSuccess, showError } = useToast();
  const updateMember = useUpdateMember(member.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function enableMember(): void {
    const message = t("team.enable.done", { name: member.displayName });
    updateMember.mutate(
      { status: "active" },
      { onSuccess: () => showSuccess(message), onError: showError },
    );
  }

  return (
    <>
      {member.status === "disabled" ? (
        <Button
          label={t("team.enable.action")}
          icon="lock-open-outline"
          isLoading={updateMember.isPending}
          onPress={enableMember}
        />
      ) : (
        <Button
          label={t("team.disable.action")}
          icon="ban-outline"
          variant="secondaryDestructive"
          isCompact
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && <DisableSheet member={member} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
