import difference from "lodash/difference";
import { z } from "zod";

import type { PinLocation, ReportFormValues, ValidReportForm } from "@/domain/report-form";
import type { LocalPhoto } from "@/domain/report-input";
import { countCodePoints, createTextSchema } from "@/domain/text-rules";
import type { IsoDate } from "@/domain/types";
import { RULES } from "@/generated/rules";
import type { Translate } from "@/locales/translate";

const { titleMinLength, titleMaxLength, descriptionMaxLength, photosPerReport } = RULES.limits;

export type ReportFormContext = {
  /** The report's creation date in the organisation's time zone. */
  creationDate: IsoDate;
  /** The due date that the server already has, which stays valid whatever it is. */
  storedDueDate: IsoDate | null;
  /** The `clientId`s of the photos that the report already has. */
  storedPhotoIds: string[];
};

/** 0,0 is what a receiver without a fix reports. */
export function isValidLocation(location: PinLocation | null): location is PinLocation {
  if (!location || (location.lat === 0 && location.lng === 0)) return false;
  return Math.abs(location.lat) <= 90 && Math.abs(location.lng) <= 180;
}

export function createReportFormSchema(
  t: Translate,
  { creationDate, storedDueDate, storedPhotoIds }: ReportFormContext,
): z.ZodType<ValidReportForm, ReportFormValues> {
  const category = z.enum(RULES.categories, t("common.validation.categoryRequired"));
  return z
    .object({
      title: createTextSchema(t, titleMaxLength).refine(
        (title) => countCodePoints(title) >= titleMinLength,
        t("editor.error.titleTooShort", { min: titleMinLength }),
      ),
      description: createTextSchema(t, descriptionMaxLength),
      category: category.nullable().pipe(category),
      priority: z.enum(RULES.priorities),
      location: z
        .custom<PinLocation | null>()
        .refine(isValidLocation, t("editor.error.locationRequired")),
      projectId: z.string().nullable(),
      assigneeId: z.string().nullable(),
      dueDate: z
        .string()
        .nullable()
        .refine(
          (date) => date === null || date === storedDueDate || date >= creationDate,
          t("editor.error.dueDateTooEarly"),
        ),
      addedPhotos: z.custom<LocalPhoto[]>(),
      removedPhotoIds: z.array(z.string()),
      isPickingPhoto: z.boolean(),
    })
    .refine(
      ({ addedPhotos, removedPhotoIds }) =>
        difference(storedPhotoIds, removedPhotoIds).length + addedPhotos.length <= photosPerReport,
      { path: ["addedPhotos"], error: t("editor.error.tooManyPhotos", { max: photosPerReport }) },
    );
}
