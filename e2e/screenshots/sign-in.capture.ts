import { type App, refuseRequest, test } from "@/e2e/screenshots/fixtures";
import { API_URL } from "@/e2e/support/environment";
import { waitForMail } from "@/e2e/support/fixtures";
import { createEmailAddress, getLink, getSignInCode } from "@/e2e/support/inbox";

async function requestCode(app: App, email: string): Promise<void> {
  await app.getControl("auth.email", "textbox").fill(email);
  await app.tap("auth.sendCode");
}

async function openLink({ page }: App, link: string): Promise<void> {
  await page.evaluate((url) => bermPreview.openLink(url), link);
}

test("sign-in and a new organisation", async ({ openApp }) => {
  const app = await openApp(null);
  const email = createEmailAddress();
  await app.capture("sign-in");
  await requestCode(app, "sanne");
  await app.capture("sign-in-invalid");

  await app.page.route(
    `${API_URL}/auth/**`,
    (route) => refuseRequest(route, 429, "rate_limited", { retryAfterSeconds: 540 }),
    { times: 1 },
  );
  await requestCode(app, email);
  await app.page.getByRole("alert").waitFor();
  await app.capture("sign-in-rate-limited");

  await requestCode(app, email);
  const code = getSignInCode(await waitForMail(email));
  const codeInput = app.getControl("auth.code.label", "textbox");
  await codeInput.fill("417");
  await app.capture("sign-in-code");
  await codeInput.fill(code === "000000" ? "111111" : "000000");
  await app.page.getByRole("alert").waitFor();
  await app.capture("sign-in-code-incorrect");

  await codeInput.fill(code);
  await app.waitForText("auth.organisation.introduction");
  await app.capture("sign-in-organisation");
  await app.tap("auth.organisation.country");
  await app.capture("sign-in-country-sheet");
});

test("an invited address", async ({ openApp, organisation }) => {
  const email = createEmailAddress();
  await organisation.admin.api.POST("/invitations", { body: { email, role: "inspector" } });
  const link = getLink(await waitForMail(email));
  const app = await openApp({ email });
  await app.capture("invitation-welcome");
  await app.tap("auth.onboarding.join");
  await app.capture("invitation-name-sheet");

  await openLink(app, link);
  await app.waitForText("team.join.accept");
  await app.capture("invitation", 2);
  await app.closeSheet();

  await organisation.admin.api.POST("/invitations", { body: { email, role: "field" } });
  await openLink(app, link);
  await app.waitForText("team.join.continue");
  await app.capture("invitation-replaced");
});

test("a disabled member", async ({ openApp, organisation }) => {
  const worker = await organisation.addMember("field");
  const app = await openApp(worker);
  await organisation.admin.api.PATCH("/members/{id}", {
    params: { path: { id: worker.id } },
    body: { status: "disabled" },
  });
  await app.waitForText("auth.refused");
  await app.capture("sign-in-refused");

  await (await openApp(worker)).capture("sign-in-disabled");
});
