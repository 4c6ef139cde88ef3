import { createProjectSchema, getChangedProjectFields, type ProjectFields } from "@/domain/project";
import { TRANSLATORS } from "@/locales/translate";

const FIELDS: ProjectFields = {
  name: "N229 resurfacing",
  code: "N229-27",
  category: "road_maintenance",
  status: "active",
  startDate: "2027-01-04",
  endDate: "2027-03-26",
};

function getInvalidFields(overrides: Partial<ProjectFields>): PropertyKey[] {
  const { error } = createProjectSchema(TRANSLATORS.en).safeParse({ ...FIELDS, ...overrides });
  return error?.issues.flatMap((issue) => issue.path) ?? [];
}

test.each([
  ["name", "  "],
  ["name", "a\0b"],
  ["code", "X".repeat(13)],
  ["endDate", "2027-01-03"],
])("%s refuses %j", (field, value) => {
  expect(getInvalidFields({ [field]: value })).toEqual([field]);
});

test("a project may end on the day that it starts", () => {
  expect(getInvalidFields({ endDate: FIELDS.startDate })).toEqual([]);
});

test("an emoji counts as one character, as on the server", () => {
  expect(getInvalidFields({ code: "🚧".repeat(12) })).toEqual([]);
});

test("an edit holds only the changed fields, a cleared date included", () => {
  const changes = getChangedProjectFields(FIELDS, { ...FIELDS, status: "closed", endDate: null });

  expect(changes).toEqual({ status: "closed", endDate: null });
});
