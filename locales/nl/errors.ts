import type { errors as source } from "@/locales/en/errors";

export const errors: typeof source = {};
