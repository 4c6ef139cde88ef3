import type { team as source } from "@/locales/en/team";

export const team: typeof source = {};
