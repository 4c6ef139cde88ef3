import { parseInvitationToken } from "@/domain/invitation-link";

test.each([
  "berm://invitations/3fa9",
  "https://berm.example/api/invitations/3fa9",
  "berm://invitations/3fa9/?utm_source=mail",
])("reads the token of %s", (url) => {
  expect(parseInvitationToken(url)).toBe("3fa9");
});

test.each(["berm://", "berm://invitations/", "berm://invitations/a/b"])("ignores %s", (url) => {
  expect(parseInvitationToken(url)).toBeNull();
});
