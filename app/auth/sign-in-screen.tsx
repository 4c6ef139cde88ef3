import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";

import { ApiError, hasErrorCode } from "@/api/api-error";
import type { AuthScreenProps } from "@/app/navigation/routes";
import { AuthErrorBanner } from "@/components/auth/auth-error-banner";
import { SignInHero } from "@/components/auth/sign-in-hero";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { createEmailSchema } from "@/domain/account-forms";
import { useDevice } from "@/hooks/use-device";
import { useSession } from "@/hooks/use-session";
import { usePasskeySignIn, useRequestCode } from "@/hooks/use-sign-in";
import { useTranslation } from "@/hooks/use-translation";

// Keeps the hint and the Send code button above the keyboard.
const KEYBOARD_CLEARANCE = 140;

export function SignInScreen({ navigation }: AuthScreenProps<"SignIn">) {
  const t = useTranslation();
  const { passkeys } = useDevice();
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  const refusedEmail = useSession((state) => state.refusedEmail);
  const codeRequest = useRequestCode();
  const passkeySignIn = usePasskeySignIn();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
    defaultValues: { email: refusedEmail ?? "" },
  });

  const sendCode = handleSubmit(({ email }) => {
    passkeySignIn.reset();
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate("CodeEntry", { email }),
      onError: (error) => {
        if (!hasErrorCode(error, "validation_failed")) return;
        codeRequest.reset();
        setError("email", { message: t("auth.validation.email") });
      },
    });
  });

  function signInWithPasskey(): void {
    codeRequest.reset();
    passkeySignIn.mutate();
  }

  const error = codeRequest.error ?? passkeySignIn.error;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
    >
      {isFocused && <StatusBar style="light" />}
      <SignInHero />
      <View style={[styles.form, { paddingBottom: bottom + SPACING.screen }]}>
        <Text role="heading" variant="subtitle">
          {t("auth.signIn")}
        </Text>
        {refusedEmail && !error && (
          <Banner icon="lock-closed-outline" tint="red" message={t("auth.refused")} />
        )}
        {error && !(error instanceof ApiError) ? (
          <Banner icon="finger-print-outline" tint="red" message={t("auth.passkeyUnavailable")} />
        ) : (
          <AuthErrorBanner error={error} />
        )}
        <FormTextField
          control={control}
          name="email"
          label={t("auth.email")}
          hint={t("auth.emailHint")}
          onSubmitEditing={sendCode}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <Button label={t("auth.sendCode")} isLoading={codeRequest.isPending} onPress={sendCode} />
        {passkeys.isSupported() && (
          <Button
            label={t("auth.usePasskey")}
            variant="secondary"
            icon="finger-print-outline"
            isLoading={passkeySignIn.isPending}
            onPress={signInWithPasskey}
          />
        )}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ form: { gap: 12, padding: SPACING.screen } });
