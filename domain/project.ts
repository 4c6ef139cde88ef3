import pickBy from "lodash/pickBy";
import sumBy from "lodash/sumBy";
import { z } from "zod";

import { createNameSchema, createTextSchema } from "@/domain/text-rules";
import type { ReportStatus, Schemas } from "@/domain/types";
import { RULES } from "@/generated/rules";
import type { Translate } from "@/locales/translate";

export type ProjectStatus = Schemas["ProjectStatus"];
export type ProjectFields = z.infer<ReturnType<typeof createProjectSchema>>;

export const PROJECT_STATUSES = ["active", "on_hold", "closed"] as const satisfies ProjectStatus[];

export function createProjectSchema(t: Translate) {
  return z
    .object({
      name: createNameSchema(t),
      code: createTextSchema(t, RULES.limits.projectCodeMaxLength).min(
        1,
        t("projects.editor.codeRequired"),
      ),
      category: z.enum(RULES.categories, t("common.validation.categoryRequired")),
      status: z.enum(PROJECT_STATUSES),
      startDate: z.iso.date().nullable(),
      endDate: z.iso.date().nullable(),
    })
    .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
      path: ["endDate"],
      error: t("projects.editor.endBeforeStart"),
    });
}

/** Sending only these keeps a colleague's concurrent edit of another field. */
export function getChangedProjectFields(
  original: ProjectFields,
  fields: ProjectFields,
): Partial<ProjectFields> {
  return pickBy(fields, (value, key) => value !== original[key as keyof ProjectFields]);
}

export function countProjectReports(
  { statusCounts }: Pick<Schemas["ProjectResponse"], "statusCounts">,
  statuses: readonly ReportStatus[] = RULES.statuses,
): number {
  return sumBy(statuses, (status) => statusCounts[status]);
}
