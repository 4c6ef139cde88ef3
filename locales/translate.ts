import { I18n } from "i18n-js";
import memoize from "lodash/memoize";

import { en } from "@/locales/en";
import { nl } from "@/locales/nl";
import { NUMBER_FORMATS } from "@/locales/number-formats";

export type Language = "en" | "nl";

/** Selected by the `count` parameter. */
type PluralForms = { one: string; other: string };
type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<typeof en>;
export type Translate = (
  key: TranslationKey,
  parameters?: Record<string, string | number>,
) => string;

const i18n = new I18n({ en, nl });

/** A text that is given `count` may show it with thousands separators, as `formattedCount`. */
function createTranslator(locale: Language): Translate {
  // A map looks up a priority for each of its 500 markers.
  const translateFixedText = memoize((key: TranslationKey) => i18n.t(key, { locale }));
  return (key, parameters) => {
    if (!parameters) return translateFixedText(key);
    const { count } = parameters;
    const formattedCount = typeof count === "number" ? NUMBER_FORMATS[locale].format(count) : count;
    return i18n.t(key, { ...parameters, formattedCount, locale });
  };
}

export const TRANSLATORS: Record<Language, Translate> = {
  en: createTranslator("en"),
  nl: createTranslator("nl"),
};
