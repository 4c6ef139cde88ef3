import { parseInvitationToken } from "@/domain/invitation-link";
import { expectRefusal, pollForMail } from "@/e2e/contract/assertions";
import { createEmailAddress, getLink } from "@/e2e/support/inbox";
import { createOrganisation, createTestApi, type TestOrganisation } from "@/e2e/support/members";
import { getData, TEST_COORDINATES } from "@/e2e/support/records";

export function testTeam(getApiUrl: () => string): void {
  let organisation: TestOrganisation;
  beforeEach(async () => void (organisation = await createOrganisation(getApiUrl())));

  async function inviteInspector() {
    const body = { email: createEmailAddress(), role: "inspector" } as const;
    const invitation = await getData(organisation.admin.api.POST("/invitations", { body }));
    const link = getLink(await pollForMail(getApiUrl(), body.email));
    return { ...invitation, token: parseInvitationToken(link) ?? "" };
  }

  function acceptInvitation(token: string) {
    const body = { token, displayName: "Amira Haddad" };
    return getData(createTestApi(getApiUrl(), "").POST("/invitations/accept", { body }));
  }

  test("an invited address is listed as an invited member", async () => {
    const { userId: id, email } = await inviteInspector();

    const { items } = await getData(organisation.admin.api.GET("/members"));

    const member = { id, email, displayName: email, role: "inspector", status: "invited" };
    expect(items).toContainEqual(member);
  });

  test("the invitation link signs the invitee in with the invited role", async () => {
    const { token } = await inviteInspector();

    const { accessToken } = await acceptInvitation(token);

    expect(await getData(createTestApi(getApiUrl(), accessToken).GET("/me"))).toMatchObject({
      user: { role: "inspector", status: "active" },
      organisation: { id: organisation.id },
    });
  });

  test("an invitation link works once", async () => {
    const { token } = await inviteInspector();
    await acceptInvitation(token);

    await expectRefusal(acceptInvitation(token), 410, "invitation_used");
  });

  test("resending an invitation ends the previous link", async () => {
    const { id, token } = await inviteInspector();

    await organisation.admin.api.POST("/invitations/{id}/resend", { params: { path: { id } } });

    await expectRefusal(acceptInvitation(token), 404, "invitation_not_found");
  });

  test("an active member cannot be invited", async () => {
    const { api, email } = organisation.admin;

    const request = api.POST("/invitations", { body: { email, role: "field" } });

    await expectRefusal(request, 409, "already_member");
  });

  test("a role change applies to the member's current sign-in", async () => {
    const { id, api } = await organisation.addMember("field");
    const params = { path: { id } };

    await organisation.admin.api.PATCH("/members/{id}", { params, body: { role: "planner" } });

    expect((await getData(api.GET("/me"))).user?.role).toBe("planner");
  });

  test("the last admin cannot be demoted", async () => {
    const { id, api } = organisation.admin;

    const request = api.PATCH("/members/{id}", {
      params: { path: { id } },
      body: { role: "field" },
    });

    await expectRefusal(request, 409, "last_admin");
  });

  test("a position is listed when the organisation and the member allow it", async () => {
    const { id, api } = organisation.admin;
    await api.PATCH("/organisation", { body: { locationSharing: true } });
    await api.PATCH("/me", { body: { shareLocation: true } });

    await api.POST("/positions", { body: TEST_COORDINATES });

    const { items } = await getData(api.GET("/positions"));
    expect(items).toEqual([{ userId: id, ...TEST_COORDINATES, at: expect.any(String) }]);
  });

  test("a position is refused when only the member allows it", async () => {
    const { api } = organisation.admin;
    await api.PATCH("/me", { body: { shareLocation: true } });

    const request = api.POST("/positions", { body: TEST_COORDINATES });

    await expectRefusal(request, 403, "location_sharing_disabled");
  });
}
