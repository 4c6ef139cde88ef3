import type { dashboard as source } from "@/locales/en/dashboard";

export const dashboard: typeof source = {};
