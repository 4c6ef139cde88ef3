import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import type { InvitationPreview } from "@/api/invitations";
import { DisplayNameField } from "@/components/account/display-name-field";
import { ROLE_ICONS } from "@/components/team/role-list";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { HeroCard } from "@/components/ui/hero-card";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { ScrollScreen } from "@/components/ui/screen";
import { createNameSchema } from "@/domain/text-rules";
import { useAcceptInvitationToken } from "@/hooks/use-invitation-link";
import { useSession } from "@/hooks/use-session";
import { useTranslation } from "@/hooks/use-translation";

type InvitationFormProps = {
  header: ReactNode;
  token: string;
  preview: InvitationPreview;
  onAccepted: () => void;
};

export function InvitationForm({ header, token, preview, onAccepted }: InvitationFormProps) {
  const t = useTranslation();
  const signedInEmail = useSession((state) => state.signIn?.me.email);
  const acceptance = useAcceptInvitationToken(token);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ displayName: createNameSchema(t) })),
    defaultValues: { displayName: "" },
  });
  const { organisationName, inviterName, email, role } = preview;
  const submitForm = handleSubmit(({ displayName }) => {
    if (!acceptance.isPending) acceptance.mutate(displayName, { onSuccess: onAccepted });
  });

  const footer = (
    <>
      <ErrorBanner error={acceptance.error} />
      <Button label={t("team.join.accept")} isLoading={acceptance.isPending} onPress={submitForm} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <HeroCard
        overline={t("auth.onboarding.invited")}
        title={t("team.join.heading", { organisation: organisationName })}
        description={inviterName ? t("team.join.invitedBy", { name: inviterName }) : undefined}
      />
      {signedInEmail && signedInEmail !== email && (
        <Banner
          icon="swap-horizontal"
          message={t("team.join.switchAccount", { email: signedInEmail })}
        />
      )}
      <ListGroup>
        <ListRow
          icon={ROLE_ICONS[role]}
          title={t(`common.role.${role}`)}
          description={t(`team.roleDescription.${role}`)}
        />
        <ListRow icon="mail-outline" tint="blue" title={t("team.join.email")} description={email} />
      </ListGroup>
      <DisplayNameField control={control} name="displayName" onSubmitEditing={submitForm} />
    </ScrollScreen>
  );
}
