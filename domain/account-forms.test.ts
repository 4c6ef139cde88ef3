import { createEmailSchema, extractSignInCode } from "@/domain/account-forms";
import { TRANSLATORS } from "@/locales/translate";

test("an address is trimmed and lower-cased", () => {
  expect(createEmailSchema(TRANSLATORS.en).parse(" Sanne@Example.com ")).toBe("sanne@example.com");
});

test.each(["012 345", "012345 is your Berm sign-in code", "0123456"])(
  "the pasted text %j gives its code",
  (text) => {
    expect(extractSignInCode(text)).toBe("012345");
  },
);
