import { expect, test } from "@/e2e/support/fixtures";
import type { TestMember } from "@/e2e/support/members";
import { openMoreEntry } from "@/e2e/support/more-menu";
import type { Phone } from "@/e2e/support/phone";
import { getData } from "@/e2e/support/records";

let phone: Phone;
let admin: TestMember;

const fetchOrganisation = async () => (await getData(admin.api.GET("/me"))).organisation;

test.beforeEach(async ({ organisation, openPhone }) => {
  admin = organisation.admin;
  phone = await openPhone(admin);
  await openMoreEntry(phone.page, "Organisation");
});

test("a new name is saved and shown", async () => {
  await phone.page.getByRole("button", { name: "Name Test Roads" }).click();
  await phone.page.getByRole("textbox").fill("Van Dijk Infra");
  await phone.page.getByRole("button", { name: "Save" }).click();

  await expect(phone.page.getByRole("button", { name: "Name Van Dijk Infra" })).toBeVisible();
});

test("a time zone is found by searching", async () => {
  await phone.page.getByRole("button", { name: "Time zone" }).click();
  await phone.page.getByRole("textbox", { name: "Search" }).fill("auck");
  await phone.page.getByRole("radio", { name: "Auckland" }).click();

  await expect.poll(fetchOrganisation).toMatchObject({ timeZone: "Pacific/Auckland" });
});

test("the map centre is picked on the map", async () => {
  const previousLat = Number((await fetchOrganisation())?.mapCenterLat);

  await phone.page.getByRole("button", { name: "Default map centre" }).click();
  const picker = phone.page.getByRole("dialog");
  await picker.getByTestId("map").click({ position: { x: 100, y: 140 } });
  await picker.getByRole("button").last().click();

  await expect
    .poll(async () => (await fetchOrganisation())?.mapCenterLat)
    .toBeGreaterThan(previousLat);
});

test("a picked logo is uploaded and shown", async () => {
  await phone.pickPhotos(phone.page.getByRole("button", { name: "Choose a logo" }));

  await expect(phone.page.getByRole("img", { name: "Logo" })).toHaveJSProperty("naturalWidth", 512);
});

test("a logo can be removed", async () => {
  await phone.pickPhotos(phone.page.getByRole("button", { name: "Choose a logo" }));

  await phone.page.getByRole("button", { name: "Remove logo" }).click();
  await phone.page.getByRole("button", { name: "Remove", exact: true }).click();

  await expect(phone.page.getByRole("button", { name: "Choose a logo" })).toBeVisible();
});

test("location sharing can be switched on", async () => {
  await phone.page.getByRole("switch", { name: "Location sharing" }).click();

  await expect.poll(fetchOrganisation).toMatchObject({ locationSharing: true });
});

test("a change offline is refused with the reason", async () => {
  const sharingSwitch = phone.page.getByRole("switch", { name: "Location sharing" });
  await phone.goOffline();

  await sharingSwitch.click();

  await expect(phone.page.getByRole("alert")).toContainText("needs a connection");
  await expect(sharingSwitch).not.toBeChecked();
});
