import { createNameSchema } from "@/domain/text-rules";
import { TRANSLATORS } from "@/locales/translate";

const nameSchema = createNameSchema(TRANSLATORS.en);

test.each([
  [80, true],
  [81, false],
])("a name of %i emoji is valid: %s", (length, isValid) => {
  expect(nameSchema.safeParse("🚧".repeat(length)).success).toBe(isValid);
});

test.each(["  ", "San\0ne", "Sanne \ud83d"])("the name %j is refused", (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});
