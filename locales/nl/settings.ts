import type { settings as source } from "@/locales/en/settings";

export const settings: typeof source = {};
