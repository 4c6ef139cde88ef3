import { readFileSync } from "node:fs";

import mapValues from "lodash/mapValues";

import { EMPTY_REPORT_FORM } from "@/domain/report-form";
import { createReportFormSchema, type ReportFormContext } from "@/domain/report-form-schema";
import { TRANSLATORS } from "@/locales/translate";

type RepeatedText = { repeat: string; count: number };
type ValidationCases = {
  creationDate: string;
  validReport: Record<string, unknown>;
  cases: { name: string; values: object; invalidField: string | null }[];
};

const { creationDate, validReport, cases }: ValidationCases = JSON.parse(
  readFileSync("server/tests/cases/report-validation.json", "utf8"),
);
const PHOTO = { path: "photo.jpg", width: 4, height: 3 };

function isRepeatedText(value: unknown): value is RepeatedText {
  return typeof value === "object" && value !== null && "repeat" in value;
}

/** `overrides` use the server's field names. */
function getInvalidFields(overrides: object, context: Partial<ReportFormContext> = {}) {
  const { lat, lng, ...fields } = mapValues({ ...validReport, ...overrides }, (value: unknown) =>
    isRepeatedText(value) ? value.repeat.repeat(value.count) : value,
  );
  const location = lat === null ? null : { lat, lng, accuracyM: null };
  const schema = createReportFormSchema(TRANSLATORS.en, {
    creationDate,
    storedDueDate: null,
    storedPhotoIds: [],
    ...context,
  });
  const result = schema.safeParse({ ...EMPTY_REPORT_FORM, ...fields, location });
  return result.error?.issues.map((issue) => issue.path[0]) ?? [];
}

test.each(cases)("judges $name as the server does", ({ values, invalidField }) => {
  const expectedField =
    invalidField === "lat" || invalidField === "lng" ? "location" : invalidField;

  expect(getInvalidFields(values)).toEqual(expectedField ? [expectedField] : []);
});

test("accepts an early due date that the server already has", () => {
  const dueDate = "2020-01-01";

  expect(getInvalidFields({ dueDate }, { storedDueDate: dueDate })).toEqual([]);
});

describe("on a report with ten photos", () => {
  const storedPhotoIds = Array.from({ length: 10 }, (_, index) => `photo-${index}`);

  test("refuses another photo", () => {
    expect(getInvalidFields({ addedPhotos: [PHOTO] }, { storedPhotoIds })).toEqual(["addedPhotos"]);
  });

  test("accepts a photo in place of a removed one", () => {
    const values = { addedPhotos: [PHOTO], removedPhotoIds: ["photo-0"] };

    expect(getInvalidFields(values, { storedPhotoIds })).toEqual([]);
  });
});
