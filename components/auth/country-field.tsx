import { SelectField } from "@/components/ui/select-field";
import { listCountries } from "@/domain/countries";
import { useDevice } from "@/hooks/use-device";
import { useLanguage, useTranslation } from "@/hooks/use-translation";

type CountryFieldProps = { value: string; error?: string; onChange: (code: string) => void };

export function CountryField(props: CountryFieldProps) {
  const t = useTranslation();
  const { regionCode } = useDevice().system.getLocale();
  const countries = listCountries(useLanguage(), regionCode);
  return (
    <SelectField
      {...props}
      label={t("auth.organisation.country")}
      placeholder={t("auth.organisation.countryPlaceholder")}
      icon="earth-outline"
      options={countries.map(({ code, name }) => ({ value: code, label: name }))}
    />
  );
}
