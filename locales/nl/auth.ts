import type { auth as source } from "@/locales/en/auth";

export const auth: typeof source = {};
