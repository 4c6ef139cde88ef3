import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigationState } from "@react-navigation/native";
import { useController, useForm } from "react-hook-form";

import { DisplayNameField } from "@/components/account/display-name-field";
import { CountryField } from "@/components/auth/country-field";
import { OnboardingActions } from "@/components/auth/onboarding-actions";
import { OnboardingHeader } from "@/components/auth/onboarding-header";
import { Button } from "@/components/ui/button";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { ErrorBanner } from "@/components/ui/error-banner";
import { FormTextField } from "@/components/ui/form-text-field";
import { StackHeader } from "@/components/ui/header";
import { ScrollScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { createNewOrganisationSchema } from "@/domain/account-forms";
import { RULES } from "@/generated/rules";
import { useDevice } from "@/hooks/use-device";
import { useCreateOrganisation } from "@/hooks/use-onboarding";
import { useTranslation } from "@/hooks/use-translation";

export function CreateOrganisationScreen() {
  const t = useTranslation();
  const { regionCode } = useDevice().system.getLocale();
  const creation = useCreateOrganisation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createNewOrganisationSchema(t)),
    defaultValues: {
      name: "",
      country: RULES.countries.find((code) => code === regionCode) ?? "",
      displayName: "",
    },
  });
  const country = useController({ control, name: "country" });
  const submitForm = handleSubmit((organisation) => creation.mutate(organisation));

  const title = t("auth.organisation.create");
  const isFirstScreen = useNavigationState((state) => state.index === 0);
  return (
    <ScrollScreen
      header={isFirstScreen ? <OnboardingHeader title={title} /> : <StackHeader title={title} />}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button label={title} isLoading={creation.isPending} onPress={submitForm} />
        </>
      }
    >
      <Text tone="textSecondary">{t("auth.organisation.introduction")}</Text>
      <FormTextField
        control={control}
        name="name"
        label={t("auth.organisation.name")}
        icon="business-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <CountryField
        error={country.fieldState.error?.message}
        value={country.field.value}
        onChange={country.field.onChange}
      />
      <DisplayNameField control={control} name="displayName" onSubmitEditing={submitForm} />
      {isFirstScreen && <OnboardingActions />}
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </ScrollScreen>
  );
}
