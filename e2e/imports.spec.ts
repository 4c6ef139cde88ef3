import type { Page } from "@playwright/test";

import { expect, test } from "@/e2e/support/fixtures";
import { importCsv } from "@/e2e/support/imports";
import { openMoreEntry } from "@/e2e/support/more-menu";
import { listReports } from "@/e2e/support/records";

const CLEAN_CSV = "Title,Lat,Lng\nKerb broken,52.09,5.12\nGully blocked,52.10,5.13\n";

async function pickFile(page: Page, content: string): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (
    await chooser
  ).setFiles({ name: "work.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}

async function openValues(page: Page, content: string): Promise<void> {
  await openMoreEntry(page, "Import");
  await pickFile(page, content);
  await page.getByRole("button", { name: "Next", exact: true }).click();
}

async function openPreview(page: Page, content: string): Promise<void> {
  await openValues(page, content);
  await page.getByRole("button", { name: "Show preview" }).click();
}

async function confirmImport(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^Import \d+ report/ }).click();
  await expect(page.getByText("Import finished")).toBeVisible();
}

test("a manager imports a spreadsheet and finds a report by its own ID", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(await organisation.addMember("manager"));
  const csv = "Kenmerk;Titel;Lat;Lon\nWB-71;Kolk verstopt;52,09;5,12\nWB-72;Lamp uit;52,10;5,13\n";

  await openPreview(page, csv);
  await confirmImport(page);
  await page.getByRole("button", { name: "Show reports" }).click();
  await expect(page.getByText("Lamp uit")).toBeVisible();
  await page.getByPlaceholder(/^Search/).fill("wb-71");

  await expect(page.getByText("Lamp uit")).toBeHidden();
  await expect(page.getByText("Kolk verstopt")).toBeVisible();
});

test("importing a file twice adds nothing", async ({ organisation, openPhone }) => {
  await importCsv(organisation.admin, CLEAN_CSV);
  const { page } = await openPhone(organisation.admin);

  await openPreview(page, CLEAN_CSV);

  await expect(page.getByText("No new reports")).toBeVisible();
  await expect(page.getByText("2 already in Berm")).toBeVisible();
});

test("a source value takes the meaning that the user gives it", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);
  await openValues(page, "Title,Priority,Lat,Lng\nKerb broken,P1,52.09,5.12\n");

  await page.getByRole("button", { name: /^P1/ }).click();
  await page.getByRole("radio", { name: "Urgent" }).click();
  await page.getByRole("button", { name: "Show preview" }).click();
  await confirmImport(page);

  expect(await listReports(organisation.admin)).toMatchObject([{ priority: "urgent" }]);
});

test("the preview asks about swapped coordinates and ambiguous dates", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);
  await openPreview(page, "Title,Date,Lat,Lng\nKerb broken,4/3/2024 12:00,5.12,52.09\n");

  await page.getByRole("radio", { name: /Yes, swap them/ }).click();
  await page.getByRole("radio", { name: /3 April 2024/ }).click();
  await confirmImport(page);

  expect(await listReports(organisation.admin)).toMatchObject([
    { lat: 52.09, lng: 5.12, createdAt: expect.stringContaining("2024-04-03") },
  ]);
});

test("the preview gives a refused row's number and reason", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);

  await openPreview(page, `${CLEAN_CSV}Lamp out,,\n`);

  await expect(page.getByRole("button", { name: /No coordinates.*Row 4/ })).toBeVisible();
});

test("going back returns one step and keeps the choices", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await openValues(page, CLEAN_CSV);
  await page.getByLabel("Title for rows without one").fill("From the depot");
  await page.getByRole("button", { name: "Show preview" }).click();
  await expect(page.getByText("2 new reports")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByLabel("Title for rows without one")).toHaveValue("From the depot");
});

test("a malformed file is refused with its row", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Import");

  await pickFile(page, `${CLEAN_CSV}"Lamp out,52.1,5.1\n`);

  await expect(page.getByRole("alert")).toContainText("Row 4 has a stray quotation mark");
});

test("an import that loses its connection can be confirmed again", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);
  await openPreview(page, CLEAN_CSV);
  await page.route(/\/imports$/, (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: "Import 2 reports" }).click();
  await expect(page.getByRole("alert")).toContainText("This needs a connection");

  await confirmImport(page);

  expect(await listReports(organisation.admin)).toHaveLength(2);
});

test("importing offline says that it needs a connection", async ({ organisation, openPhone }) => {
  const phone = await openPhone(organisation.admin);
  await openMoreEntry(phone.page, "Import");

  await phone.goOffline();

  await expect(phone.page.getByText("Importing needs a connection")).toBeVisible();
});
