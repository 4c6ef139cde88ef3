import type { reports as source } from "@/locales/en/reports";

export const reports: typeof source = {};
