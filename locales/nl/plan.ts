import type { plan as source } from "@/locales/en/plan";

export const plan: typeof source = {};
