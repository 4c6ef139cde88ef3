import type { detail as source } from "@/locales/en/detail";

export const detail: typeof source = {};
