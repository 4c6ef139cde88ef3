import { z } from "zod";

import { createNameSchema } from "@/domain/text-rules";
import { RULES } from "@/generated/rules";
import type { Translate } from "@/locales/translate";

const { emailMaxLength, signInCodeLength } = RULES.limits;

export type NewOrganisation = { name: string; country: string; displayName: string };

export function createEmailSchema(t: Translate) {
  const error = t("auth.validation.email");
  // The server decides what is deliverable; this pattern only catches typing mistakes.
  return z
    .string()
    .trim()
    .toLowerCase()
    .max(emailMaxLength, error)
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, error);
}

export function createNewOrganisationSchema(t: Translate) {
  return z.object({
    name: createNameSchema(t),
    country: z.string().min(1, t("auth.validation.countryRequired")),
    displayName: createNameSchema(t),
  });
}

/** Accepts typed digits, and pasted text such as "123 456" or the e-mail's subject. */
export function extractSignInCode(text: string): string {
  return text.replace(/\D/g, "").slice(0, signInCodeLength);
}
