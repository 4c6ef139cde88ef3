import { expectRefusal, pollForMail } from "@/e2e/contract/assertions";
import { createEmailAddress, getSignInCode } from "@/e2e/support/inbox";
import { createOrganisation, createSignIn, createTestApi } from "@/e2e/support/members";
import { getData } from "@/e2e/support/records";

export function testAccounts(getApiUrl: () => string): void {
  const createApi = (accessToken = "") => createTestApi(getApiUrl(), accessToken);

  async function requestCode() {
    const email = createEmailAddress();
    await createApi().POST("/auth/code", { body: { email }, parseAs: "text" });
    return { email, code: getSignInCode(await pollForMail(getApiUrl(), email)) };
  }

  async function signInNewAddress() {
    return createApi((await createSignIn(getApiUrl(), createEmailAddress())).accessToken);
  }

  test("a mailed code signs a new address in, without an organisation", async () => {
    const body = await requestCode();

    const { accessToken } = await getData(createApi().POST("/auth/verify", { body }));

    expect(await getData(createApi(accessToken).GET("/me"))).toEqual({
      email: body.email,
      language: "en",
      user: null,
      organisation: null,
      invitations: [],
      disabledOrganisationName: null,
    });
  });

  test("a wrong code is refused", async () => {
    const { email, code } = await requestCode();
    const body = { email, code: code === "111111" ? "222222" : "111111" };

    await expectRefusal(createApi().POST("/auth/verify", { body }), 401, "code_incorrect");
  });

  test("a code works once", async () => {
    const body = await requestCode();
    await createApi().POST("/auth/verify", { body });

    await expectRefusal(createApi().POST("/auth/verify", { body }), 401, "code_expired");
  });

  test("a refresh token gives a working access token", async () => {
    const email = createEmailAddress();
    const { refreshToken } = await createSignIn(getApiUrl(), email);

    const tokens = await getData(createApi().POST("/auth/refresh", { body: { refreshToken } }));

    expect(await getData(createApi(tokens.accessToken).GET("/me"))).toMatchObject({ email });
  });

  test("an unknown token is refused", async () => {
    await expectRefusal(createApi("unknown").GET("/reports"), 401, "unauthenticated");
  });

  test("an account without an organisation cannot read reports", async () => {
    const api = await signInNewAddress();

    await expectRefusal(api.GET("/reports"), 403, "membership_required");
  });

  test("the founder of an organisation becomes its admin", async () => {
    const api = await signInNewAddress();
    const body = { name: "Dijk Infra", country: "NL", displayName: "Sanne Visser" };

    await api.POST("/organisations", { body });

    expect(await getData(api.GET("/me"))).toMatchObject({
      user: { displayName: "Sanne Visser", role: "admin", status: "active" },
      organisation: { name: "Dijk Infra", country: "NL", locationSharing: false },
    });
  });

  test("only an admin changes the organisation", async () => {
    const manager = await (await createOrganisation(getApiUrl())).addMember("manager");

    const request = manager.api.PATCH("/organisation", { body: { name: "Dijk Infra" } });

    await expectRefusal(request, 403, "forbidden");
  });
}
