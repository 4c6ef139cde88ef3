import { z } from "zod";

import { RULES } from "@/generated/rules";
import type { Translate } from "@/locales/translate";

// With the u flag, a surrogate matches only when it is not part of a pair.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Counts as the server does; `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** The server refuses NUL and lone surrogates. */
function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

/** Trims the text, and refuses what the server would refuse. */
export function createTextSchema(t: Translate, max: number) {
  return z
    .string()
    .trim()
    .refine(isStorableText, t("common.validation.unsupportedCharacter"))
    .refine((text) => countCodePoints(text) <= max, t("common.validation.tooLong", { max }));
}

export function createNameSchema(t: Translate) {
  return createTextSchema(t, RULES.limits.nameMaxLength).min(
    1,
    t("common.validation.nameRequired"),
  );
}

/** Returns why the server would refuse `text`, if it would. */
export function getTextError(t: Translate, text: string, max: number): string | undefined {
  return createTextSchema(t, max).safeParse(text).error?.issues[0]?.message;
}
