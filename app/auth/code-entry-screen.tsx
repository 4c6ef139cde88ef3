import { useState } from "react";

import { hasErrorCode } from "@/api/api-error";
import type { AuthScreenProps } from "@/app/navigation/routes";
import { AuthErrorBanner } from "@/components/auth/auth-error-banner";
import { CodeInput } from "@/components/auth/code-input";
import { Button } from "@/components/ui/button";
import { StackHeader } from "@/components/ui/header";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { RULES } from "@/generated/rules";
import { useCountdown } from "@/hooks/use-countdown";
import { useRequestCode, useVerifyCode } from "@/hooks/use-sign-in";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

const { signInCodeLength, signInCodeLifetimeMinutes } = RULES.limits;
const RESEND_DELAY_SECONDS = 30;

function isCodeRefused(error: unknown): boolean {
  return hasErrorCode(error, "code_incorrect", "code_expired");
}

export function CodeEntryScreen({ route }: AuthScreenProps<"CodeEntry">) {
  const { email } = route.params;
  const t = useTranslation();
  const toast = useToast();
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState("");

  function submitCode(completeCode: string): void {
    codeRequest.reset();
    verification.mutate(completeCode, { onError: (error) => isCodeRefused(error) && setCode("") });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === signInCodeLength) submitCode(nextCode);
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode("");
        restart();
        toast.showSuccess(t("auth.code.resent"));
      },
    });
  }

  const signInButton = (
    <Button
      label={t("auth.signIn")}
      isDisabled={code.length < signInCodeLength}
      isLoading={verification.isPending}
      onPress={() => submitCode(code)}
    />
  );
  return (
    <ScrollScreen header={<StackHeader title={t("auth.code.title")} />} footer={signInButton}>
      <Text tone="textSecondary">
        {t("auth.code.sentTo")}
        {"\n"}
        <Text variant="rowTitle">{email}</Text>
      </Text>
      <CodeInput
        value={code}
        isInvalid={code === "" && isCodeRefused(verification.error)}
        onChange={changeCode}
      />
      <AuthErrorBanner error={verification.error ?? codeRequest.error} />
      <Text variant="detail" tone="textSecondary">
        {t("auth.code.hint", { minutes: signInCodeLifetimeMinutes })}
      </Text>
      <Button
        label={
          remainingSeconds > 0
            ? t("auth.code.resendIn", { seconds: remainingSeconds })
            : t("auth.code.resend")
        }
        variant="secondary"
        icon="refresh-outline"
        isCompact
        isDisabled={remainingSeconds > 0}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </ScrollScreen>
  );
}
