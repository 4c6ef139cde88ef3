import { test } from "@/e2e/screenshots/fixtures";
import { API_URL } from "@/e2e/support/environment";
import { createEmailAddress } from "@/e2e/support/inbox";

test("team", async ({ openApp }) => {
  const app = await openApp("admin");
  await app.tap("common.tab.more", "tab");
  await app.capture("more", 2);
  await app.tap("common.more.team");
  await app.capture("team");
  await app.tapNamed("Joris Bakker");
  await app.capture("team-member", 3);
  await app.tap("common.role.field");
  await app.capture("team-role-sheet");
  await app.closeSheet();
  await app.tap("team.disable.action");
  await app.capture("team-disable-sheet");
  await app.closeSheet();
  await app.tap("common.back");

  await app.page.getByPlaceholder(app.t("team.search")).fill("zeppelin");
  await app.capture("team-no-match");
});

test("inviting", async ({ openApp, organisation }) => {
  const app = await openApp(organisation.admin);
  const email = createEmailAddress();
  await app.openMoreEntry("common.more.team");
  await app.tap("team.invite.title");
  await app.getControl("team.invite.email", "textbox").fill(email);
  await app.capture("team-invite");
  await app.closeSheet();
  await app.capture("team-invite-discard-sheet");
  await app.tap("editor.discard.keepEditing");
  await app.tap("team.invite.send");
  await app.page.getByRole("alert").click();
  await app.tapNamed(email);
  await app.capture("team-invitation");
  await app.tap("team.invitation.revoke");
  await app.capture("team-revocation-sheet");
});

test("account", async ({ openApp, organisation }) => {
  const app = await openApp(organisation.admin);
  await app.setSetting("preview.isPushPermissionDenied", true);
  await app.restart();
  await app.openMoreEntry("common.more.account");
  await app.capture("account", 3);
  for (const [name, key] of [
    ["name", "settings.profile.name"],
    ["theme", "settings.display.theme"],
    ["language", "settings.display.language"],
    ["sign-out", "settings.signOut.action"],
    ["deletion", "settings.deletion.action"],
  ] as const) {
    await app.tap(key);
    await app.capture(`account-${name}-sheet`);
    await app.closeSheet();
  }
});

test("organisation", async ({ openApp }) => {
  const app = await openApp("admin");
  await app.openMoreEntry("common.more.organisation");
  await app.capture("organisation", 2);
  for (const [name, key] of [
    ["name-sheet", "organisation.name"],
    ["time-zone-sheet", "organisation.timeZone"],
    ["map-center", "organisation.mapCenter"],
  ] as const) {
    await app.tap(key);
    await app.capture(`organisation-${name}`);
    await app.closeSheet();
  }
});

test("the logo", async ({ openApp, organisation }) => {
  const app = await openApp(organisation.admin);
  await app.openMoreEntry("common.more.organisation");
  await app.pickPhotos(app.getControl("organisation.logo.choose"));
  await app.tap("organisation.logo.remove");
  await app.capture("organisation-logo-removal-sheet");
});

test("passkeys", async ({ openApp, organisation }) => {
  const app = await openApp(organisation.admin);
  const passkey = { id: crypto.randomUUID(), createdAt: new Date(), lastUsedAt: null };
  await app.page.route(`${API_URL}/me/passkeys`, (route) =>
    route.fulfill({ json: { items: [passkey] } }),
  );
  await app.openMoreEntry("common.more.account");
  await app.tap("settings.passkeys.title");
  await app.capture("passkeys");
  await app.tapNamed(new RegExp(app.t("settings.passkeys.removeLabel", { time: ".+" })));
  await app.capture("passkeys-removal-sheet");
});
