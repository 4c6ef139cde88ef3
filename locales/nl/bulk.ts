import type { bulk as source } from "@/locales/en/bulk";

export const bulk: typeof source = {};
