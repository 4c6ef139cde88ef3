import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { hasErrorCode } from "@/api/api-error";
import type { MemberScreenProps } from "@/app/navigation/routes";
import { RoleList } from "@/components/team/role-list";
import { Button } from "@/components/ui/button";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Field } from "@/components/ui/field";
import { FormTextField } from "@/components/ui/form-text-field";
import { StackHeader } from "@/components/ui/header";
import { ScrollScreen } from "@/components/ui/screen";
import { createEmailSchema } from "@/domain/account-forms";
import { RULES } from "@/generated/rules";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useCreateInvitation } from "@/hooks/use-team";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export function InviteMemberScreen({ navigation }: MemberScreenProps<"InviteMember">) {
  const t = useTranslation();
  const { showSuccess } = useToast();
  const getErrorMessage = useErrorMessage();
  const creation = useCreateInvitation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t), role: z.enum(RULES.roles) })),
    defaultValues: { email: "", role: "field" as const },
  });
  const role = useController({ control, name: "role" });

  // In an effect, because `DiscardGuard` is lifted only by the render that follows the save.
  useEffect(() => {
    if (creation.isSuccess) navigation.goBack();
  }, [navigation, creation.isSuccess]);

  function showAddressError(message: string): void {
    creation.reset();
    setError("email", { message }, { shouldFocus: true });
  }

  const submitForm = handleSubmit((values) =>
    creation.mutate(values, {
      onSuccess: (invitation) => showSuccess(t("team.invite.sent", { email: invitation.email })),
      onError: (error) => {
        if (hasErrorCode(error, "validation_failed")) showAddressError(t("auth.validation.email"));
        else if (hasErrorCode(error, "already_member", "member_disabled")) {
          showAddressError(getErrorMessage(error));
        }
      },
    }),
  );

  return (
    <ScrollScreen
      header={<StackHeader title={t("team.invite.title")} isModal />}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button
            label={t("team.invite.send")}
            icon="paper-plane-outline"
            isLoading={creation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t("team.invite.email")}
        hint={t("team.invite.emailHint", { days: RULES.limits.invitationLifetimeDays })}
        icon="mail-outline"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Field label={t("team.role.title")}>
        <RoleList value={role.field.value} onChange={role.field.onChange} />
      </Field>
      <DiscardGuard hasUnsavedInput={formState.isDirty && !creation.isSuccess} />
    </ScrollScreen>
  );
}
