import type { projects as source } from "@/locales/en/projects";

export const projects: typeof source = {};
