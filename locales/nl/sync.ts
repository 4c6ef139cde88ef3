import type { sync as source } from "@/locales/en/sync";

export const sync: typeof source = {};
