import type { exportText as source } from "@/locales/en/exports";

export const exportText: typeof source = {};
