import type { map as source } from "@/locales/en/map";

export const map: typeof source = {};
