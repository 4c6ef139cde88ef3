import type { imports as source } from "@/locales/en/imports";

export const imports: typeof source = {};
