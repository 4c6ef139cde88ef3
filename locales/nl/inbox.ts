import type { inbox as source } from "@/locales/en/inbox";

export const inbox: typeof source = {};
