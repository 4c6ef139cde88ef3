import englishNames from "cldr-localenames-full/main/en/territories.json";
import dutchNames from "cldr-localenames-full/main/nl/territories.json";

import { RULES } from "@/generated/rules";
import type { Language } from "@/locales/translate";

export type Country = { code: (typeof RULES.countries)[number]; name: string };

// Hermes has no `Intl.DisplayNames`.
const COUNTRY_NAMES = {
  en: englishNames.main.en.localeDisplayNames.territories,
  nl: dutchNames.main.nl.localeDisplayNames.territories,
};

/** Returns the countries that the server accepts, by name, with `firstCode` at the top. */
export function listCountries(language: Language, firstCode: string | null): Country[] {
  const { compare } = new Intl.Collator(language);
  return RULES.countries
    .map((code) => ({ code, name: COUNTRY_NAMES[language][code] }))
    .sort(
      (first, second) =>
        Number(second.code === firstCode) - Number(first.code === firstCode) ||
        compare(first.name, second.name),
    );
}
