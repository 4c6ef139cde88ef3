import type { common as source } from "@/locales/en/common";

export const common: typeof source = {};
