import { useState } from "react";

import type { Invitation } from "@/api/invitations";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ErrorBanner } from "@/components/ui/error-banner";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { usePermission } from "@/hooks/use-current-member";
import { useFormatters } from "@/hooks/use-formatters";
import { useMemberNames } from "@/hooks/use-members";
import { useNow } from "@/hooks/use-now";
import { useResendInvitation, useRevokeInvitation } from "@/hooks/use-team";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

type InvitationSectionProps = { invitation: Invitation; onRevoked: () => void };

export function InvitationSection({ invitation, onRevoked }: InvitationSectionProps) {
  const t = useTranslation();
  const { showSuccess, showError } = useToast();
  const { formatInstant } = useFormatters();
  const getMemberName = useMemberNames();
  const canManage = usePermission("manage_team");
  const resend = useResendInvitation();
  const revoke = useRevokeInvitation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, email, expiresAt, invitedBy } = invitation;
  const hasExpired = new Date(expiresAt) <= useNow();
  const time = formatInstant(expiresAt);

  function resendInvitation(): void {
    const onSuccess = () => showSuccess(t("team.invite.sent", { email }));
    resend.mutate(id, { onSuccess, onError: showError });
  }

  function revokeInvitation(): void {
    // Not `onSuccess`: revoking removes the invitation, and with it this component.
    revoke.mutateAsync(id).then(onRevoked, () => undefined);
  }

  return (
    <>
      <ListGroup title={t("team.invitation.title")}>
        <ListRow
          icon="time-outline"
          tint={hasExpired ? "red" : "amber"}
          title={t(hasExpired ? "team.invitation.expired" : "team.invitation.expires", { time })}
          description={t("team.invitation.sentBy", { name: getMemberName(invitedBy) })}
        />
      </ListGroup>
      {canManage && (
        <>
          <Button
            label={t("team.invitation.resend")}
            icon="paper-plane-outline"
            isLoading={resend.isPending}
            onPress={resendInvitation}
          />
          <Button
            label={t("team.invitation.revoke")}
            variant="secondaryDestructive"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      {canManage && isConfirming && (
        <ConfirmSheet
          title={t("team.invitation.revokeTitle")}
          description={t("team.invitation.revokeConsequence", { email })}
          confirmLabel={t("team.invitation.revokeConfirm")}
          isLoading={revoke.isPending}
          onConfirm={revokeInvitation}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorBanner error={revoke.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
