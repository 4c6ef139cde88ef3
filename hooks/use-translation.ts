import { useDevice } from "@/hooks/use-device";
import { type Language, type Translate, TRANSLATORS } from "@/locales/translate";
import { usePreferencesStore } from "@/store/preferences.store";

export function useLanguage(): Language {
  const { system } = useDevice();
  const preference = usePreferencesStore((state) => state.language);
  if (preference !== "system") return preference;
  return system.getLocale().languageCode === "nl" ? "nl" : "en";
}

export function useTranslation(): Translate {
  return TRANSLATORS[useLanguage()];
}
