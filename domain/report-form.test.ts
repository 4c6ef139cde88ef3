import {
  EMPTY_REPORT_FORM,
  getMergeError,
  hasUserInput,
  type ReportFormValues,
  toChangedFields,
  toCreationFields,
  toFormFieldNames,
  type ValidReportForm,
} from "@/domain/report-form";

const GPS_PIN = { lat: 52.09, lng: 5.12, accuracyM: 6 };
const FORM: ValidReportForm = {
  ...EMPTY_REPORT_FORM,
  title: "Sunken gully",
  category: "sewerage",
  location: GPS_PIN,
};
const PHOTO = { path: "photo.jpg", width: 4, height: 3 };

describe("hasUserInput", () => {
  function hasInputOnNewReport(changes: Partial<ReportFormValues>): boolean {
    const values = { ...EMPTY_REPORT_FORM, ...changes };
    return hasUserInput({ initialValues: EMPTY_REPORT_FORM, values });
  }

  test("ignores a GPS fix on a new report", () => {
    expect(hasInputOnNewReport({ location: GPS_PIN })).toBe(false);
  });

  test("counts a pin that the user placed", () => {
    expect(hasInputOnNewReport({ location: { ...GPS_PIN, accuracyM: null } })).toBe(true);
  });

  test("counts an open camera", () => {
    expect(hasInputOnNewReport({ isPickingPhoto: true })).toBe(true);
  });

  test("counts a move of an existing report to a GPS fix", () => {
    const values = { ...FORM, location: { ...GPS_PIN, lat: 52.1 } };

    expect(hasUserInput({ initialValues: FORM, values })).toBe(true);
  });
});

test("an edit holds only the changed fields", () => {
  expect(toChangedFields(FORM, { ...FORM, priority: "high" })).toEqual({ priority: "high" });
});

test("a creation drops the schedule that the user may no longer set", () => {
  const values = { ...FORM, assigneeId: "user-1", dueDate: "2027-03-10" };

  expect(toCreationFields(values, false)).toMatchObject({ assigneeId: null, dueDate: null });
});

test("the server's coordinate fields map to the location, and unknown ones to nothing", () => {
  expect(toFormFieldNames(["lng", "dueDate", "clientId"])).toEqual(["location", "dueDate"]);
});

describe("getMergeError", () => {
  test("allows a tenth photo", () => {
    expect(getMergeError({ ...FORM, addedPhotos: [PHOTO] }, 9)).toBeNull();
  });

  test("refuses an eleventh photo", () => {
    expect(getMergeError({ ...FORM, addedPhotos: [PHOTO] }, 10)).toBe("tooManyPhotos");
  });

  test("refuses text that exceeds a comment", () => {
    expect(getMergeError({ ...FORM, description: "a".repeat(2000) }, 0)).toBe("textTooLong");
  });
});
