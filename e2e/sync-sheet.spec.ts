import type { Page } from "@playwright/test";

import { fillNewReport, saveReport } from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import type { TestMember, TestOrganisation } from "@/e2e/support/members";
import type { Phone } from "@/e2e/support/phone";
import { listReports } from "@/e2e/support/records";
import { getButton } from "@/e2e/support/report-detail";

const TITLE = "Sunken gully";

/** Queues a report that the server refuses, because its author has become a viewer. */
async function queueRefusedReport(
  phone: Phone,
  organisation: TestOrganisation,
  author: TestMember,
): Promise<void> {
  await expect(phone.page.getByText("No reports yet")).toBeVisible();
  await phone.goOffline();
  await saveReport(await fillNewReport(phone.page, TITLE));
  await organisation.setRole(author, "viewer");
  await phone.goOnline();
  await phone.page.getByRole("tab", { name: "Dashboard" }).click();
}

async function openSyncSheet(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Sync status" }).click();
  await expect(page.getByText("Your role does not allow")).toBeVisible();
}

test("Retry sends a refused report once its cause is gone", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const phone = await openPhone(inspector);
  await queueRefusedReport(phone, organisation, inspector);
  await openSyncSheet(phone.page);
  await organisation.setRole(inspector, "inspector");

  await getButton(phone.page, "Retry").click();

  await expect.poll(() => listReports(inspector)).toMatchObject([{ title: TITLE }]);
});

test("Discard deletes a refused report after a confirmation", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const phone = await openPhone(inspector);
  const { page } = phone;
  await queueRefusedReport(phone, organisation, inspector);
  await openSyncSheet(page);

  await getButton(page, "Discard").click();
  await expect(page.getByText("Discard this report?")).toBeVisible();
  await getButton(page, "Discard").last().click();

  await expect(page.getByRole("heading", { name: "Everything is sent" })).toBeVisible();
  expect(await listReports(inspector)).toEqual([]);
});

test("a viewer is not offered to correct a refused report", async ({ organisation, openPhone }) => {
  const inspector = await organisation.addMember("inspector");
  const phone = await openPhone(inspector);
  await queueRefusedReport(phone, organisation, inspector);

  await openSyncSheet(phone.page);

  await expect(getButton(phone.page, "Correct")).toBeHidden();
});
