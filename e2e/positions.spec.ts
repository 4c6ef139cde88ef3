import { expect, test } from "@/e2e/support/fixtures";
import { allowSharing, getMarkers, openMapTab, sharePosition } from "@/e2e/support/map";
import { createReport, getData, TEST_COORDINATES } from "@/e2e/support/records";

const EIGHT_HOURS_MS = 8 * 60 * 60 * 1000;

test("a phone with both switches on appears on a colleague's open map", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.addMember("field");
  await allowSharing(organisation, worker);
  const { page } = await openPhone(organisation.admin);
  await openMapTab(page);
  await expect(page.getByRole("button", { name: "0 in the field" })).toBeVisible();

  await openPhone(worker);
  await page.getByRole("button", { name: "1 in the field" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Joris Bakker" }).click();

  await expect(page.getByLabel("Joris Bakker, last seen just now")).toBeInViewport();
});

test("the map tells the user that their position is shared", async ({
  organisation,
  openPhone,
}) => {
  await allowSharing(organisation, organisation.admin);
  const { page } = await openPhone(organisation.admin);

  await openMapTab(page);

  await expect(page.getByRole("button", { name: "Position shared" })).toBeVisible();
});

test("the map says when the location permission blocks sharing", async ({
  organisation,
  openPhone,
}) => {
  await allowSharing(organisation, organisation.admin);
  const { page } = await openPhone(organisation.admin, { permissions: [] });

  await openMapTab(page);

  await expect(page.getByRole("button", { name: "Position not shared" })).toBeVisible();
});

test("a phone sends its position only once the organisation allows it too", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  await admin.api.PATCH("/me", { body: { shareLocation: true } });
  const { page } = await openPhone(admin);
  await openMapTab(page);
  await expect(page.getByTestId("user-location")).toBeAttached();

  // An earlier, refused attempt would delay this one by the two-minute interval.
  await admin.api.PATCH("/organisation", { body: { locationSharing: true } });

  await expect
    .poll(async () => (await getData(admin.api.GET("/positions"))).items)
    .toMatchObject([{ userId: admin.id, ...TEST_COORDINATES }]);
});

test("a cached position disappears after eight hours offline", async ({
  organisation,
  openPhone,
}) => {
  await createReport(organisation.admin);
  await sharePosition(organisation, await organisation.addMember("field"), TEST_COORDINATES);
  const phone = await openPhone(organisation.admin);
  await phone.context.clock.install();
  await phone.restart();
  await openMapTab(phone.page);
  await expect(getMarkers(phone.page)).toHaveCount(2);
  await phone.goOffline();

  await phone.context.clock.fastForward(EIGHT_HOURS_MS);

  await expect(getMarkers(phone.page)).toHaveCount(1);
});
