import isEqual from "lodash/isEqual";

import type { Report } from "@/domain/report";
import { getChangedFields } from "@/domain/report-changes";
import type { LocalPhoto, ReportFields } from "@/domain/report-input";
import { countCodePoints } from "@/domain/text-rules";
import type { Category, Coordinates } from "@/domain/types";
import { RULES } from "@/generated/rules";

/** `accuracyM` is null for a pin that the user placed. */
export type PinLocation = Coordinates & { accuracyM: number | null };

export type ReportFormValues = Omit<ReportFields, "category" | keyof PinLocation> & {
  category: Category | null;
  location: PinLocation | null;
  addedPhotos: LocalPhoto[];
  /** The `clientId`s of the report's photos that the user removed. */
  removedPhotoIds: string[];
  /** Part of the draft, so that a photo taken while Android killed the app finds its report. */
  isPickingPhoto: boolean;
};

export type ValidReportForm = ReportFormValues & { category: Category; location: PinLocation };

/** `initialValues` are what the editor first opened with; only differences from them are sent. */
export type ReportDraft = { initialValues: ReportFormValues; values: ReportFormValues };

export const EMPTY_REPORT_FORM: ReportFormValues = {
  title: "",
  description: "",
  category: null,
  priority: "normal",
  location: null,
  projectId: null,
  assigneeId: null,
  dueDate: null,
  addedPhotos: [],
  removedPhotoIds: [],
  isPickingPhoto: false,
};

export function toFormValues(report: Report): ValidReportForm {
  const { title, description, category, priority, projectId, assigneeId, dueDate } = report;
  return {
    ...EMPTY_REPORT_FORM,
    title,
    description,
    category,
    priority,
    projectId,
    assigneeId,
    dueDate,
    location: { lat: report.lat, lng: report.lng, accuracyM: report.accuracyM },
  };
}

function toReportFields(values: ValidReportForm): ReportFields {
  const { location, addedPhotos, removedPhotoIds, isPickingPhoto, ...fields } = values;
  return { ...fields, ...location };
}

/** For a report that the server does not have yet. The user's role may have changed since. */
export function toCreationFields(values: ValidReportForm, canSchedule: boolean): ReportFields {
  const fields = toReportFields(values);
  return canSchedule ? fields : { ...fields, assigneeId: null, dueDate: null };
}

export function toChangedFields(
  initialValues: ReportFormValues,
  values: ValidReportForm,
): Partial<ReportFields> {
  const { category, location } = initialValues;
  if (!category || !location) return toReportFields(values);
  const initialFields = toReportFields({ ...initialValues, category, location });
  return getChangedFields(initialFields, toReportFields(values));
}

/** A GPS fix on a new report is not the user's input, and losing it costs nothing. */
export function hasUserInput({ initialValues, values }: ReportDraft): boolean {
  const isAutomaticPin = initialValues.location === null && values.location?.accuracyM !== null;
  return !isEqual(initialValues, isAutomaticPin ? { ...values, location: null } : values);
}

/** The form's text as a comment on an existing report of the same problem. */
export function toCommentBody({ title, description }: ReportFormValues): string {
  return [title.trim(), description.trim()].filter(Boolean).join("\n");
}

/** Why the form's content does not fit on a report that has `photoCount` photos, if it does not. */
export function getMergeError(
  values: ReportFormValues,
  photoCount: number,
): "tooManyPhotos" | "textTooLong" | null {
  const { photosPerReport, commentMaxLength } = RULES.limits;
  if (photoCount + values.addedPhotos.length > photosPerReport) return "tooManyPhotos";
  return countCodePoints(toCommentBody(values)) > commentMaxLength ? "textTooLong" : null;
}

/** Maps the field names of a server error to the form's. */
export function toFormFieldNames(serverFields: string[]): (keyof ReportFormValues)[] {
  return serverFields
    .map((field) => (["lat", "lng", "accuracyM"].includes(field) ? "location" : field))
    .filter((field): field is keyof ReportFormValues => field in EMPTY_REPORT_FORM);
}
