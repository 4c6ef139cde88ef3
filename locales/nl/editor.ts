import type { editor as source } from "@/locales/en/editor";

export const editor: typeof source = {};
