import { I18n } from "i18n-js";

import { en } from "@/locales/en";
import { nl } from "@/locales/nl";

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

export const TRANSLATORS: Record<Language, Translate> = {
  en: (key, parameters) => i18n.t(key, { ...parameters, locale: "en" }),
  nl: (key, parameters) => i18n.t(key, { ...parameters, locale: "nl" }),
};
