import { useState } from "react";

import type { PendingInvitation } from "@/api/onboarding";
import type { AuthScreenProps } from "@/app/navigation/routes";
import { DisplayNameSheet } from "@/components/account/display-name-sheet";
import { OnboardingActions } from "@/components/auth/onboarding-actions";
import { OnboardingHeader } from "@/components/auth/onboarding-header";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-group";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAcceptOwnInvitation } from "@/hooks/use-onboarding";
import { useSession } from "@/hooks/use-session";
import { useTranslation } from "@/hooks/use-translation";

function InvitationCard({ invitation }: { invitation: PendingInvitation }) {
  const t = useTranslation();
  const acceptance = useAcceptOwnInvitation(invitation.id);
  const [isJoining, setIsJoining] = useState(false);
  const joinLabel = t("auth.onboarding.joinNamed", { organisation: invitation.organisationName });
  return (
    <Card title={invitation.organisationName}>
      <Text tone="textSecondary">
        {t("auth.onboarding.invitedAs", {
          role: t(`common.role.${invitation.role}`).toLowerCase(),
        })}
      </Text>
      <Button
        label={t("auth.onboarding.join")}
        accessibilityLabel={joinLabel}
        onPress={() => setIsJoining(true)}
      />
      {isJoining && (
        <DisplayNameSheet
          title={joinLabel}
          submitLabel={t("auth.onboarding.join")}
          isSaving={acceptance.isPending}
          saveError={acceptance.error}
          onSubmit={acceptance.mutate}
          onClose={() => setIsJoining(false)}
        />
      )}
    </Card>
  );
}

/** For an account that has invitations, or that its organisation has disabled. */
export function WelcomeScreen({ navigation }: AuthScreenProps<"Welcome">) {
  const t = useTranslation();
  const me = useSession((state) => state.signIn?.me);
  if (!me) return null;

  const title = t(me.invitations.length ? "auth.onboarding.invited" : "auth.onboarding.noAccess");
  return (
    <ScrollScreen header={<OnboardingHeader title={title} />}>
      {me.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {me.disabledOrganisationName && (
        <EmptyState
          icon="lock-closed-outline"
          tint="amber"
          title={t("auth.onboarding.disabled", { organisation: me.disabledOrganisationName })}
          description={t("auth.onboarding.disabledDescription")}
        />
      )}
      <OnboardingActions>
        <ListRow
          icon="business-outline"
          title={t("auth.onboarding.createInstead")}
          onPress={() => navigation.navigate("CreateOrganisation")}
        />
      </OnboardingActions>
    </ScrollScreen>
  );
}
