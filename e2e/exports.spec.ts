import { readFile } from "node:fs/promises";

import type { Download, Page } from "@playwright/test";

import { expect, test } from "@/e2e/support/fixtures";
import { buildCsv, importCsv } from "@/e2e/support/imports";
import { openMoreEntry } from "@/e2e/support/more-menu";
import { addPhoto, createProject, createReport } from "@/e2e/support/records";

async function shareFile(page: Page, buttonName: string | RegExp): Promise<Download> {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).click();
  return download;
}

async function readText(download: Download): Promise<string> {
  return readFile(await download.path(), "utf8");
}

test("an admin exports a CSV of one project with a header row and one row per report", async ({
  organisation: { admin },
  openPhone,
}) => {
  const project = await createProject(admin, { name: "Ring road" });
  await createReport(admin, { title: "Kerb broken", projectId: project.id });
  await createReport(admin, { title: "Outside the project" });
  await createReport(admin, { title: "Gully blocked", projectId: project.id });
  const { page } = await openPhone(admin);
  await openMoreEntry(page, "Exports");

  await page.getByRole("button", { name: "Project: All projects" }).click();
  await page.getByRole("radio", { name: /Ring road/ }).click();
  await page.getByRole("radio", { name: /^CSV/ }).click();
  const csv = await readText(await shareFile(page, "Export 2 reports"));

  const rows = csv.trim().split("\r\n");
  expect(rows.map((row) => row.split(",").slice(0, 2))).toEqual([
    ["Number", "Title"],
    ["1", "Kerb broken"],
    ["3", "Gully blocked"],
  ]);
});

test("a Dutch phone gets a Dutch CSV with decimal commas", async ({ organisation, openPhone }) => {
  await createReport(organisation.admin, { lat: 52.078, lng: 5.15 });
  const { page } = await openPhone(organisation.admin, { locale: "nl-NL" });
  await page.getByRole("tab", { name: "Meer" }).click();
  await page.getByRole("button", { name: /^Exporteren/ }).click();

  await page.getByRole("radio", { name: /^CSV/ }).click();
  const csv = await readText(await shareFile(page, "1 melding exporteren"));

  expect(csv).toMatch(/Nummer;Titel;.*;52,078;5,15;/s);
});

test("an Excel export is shared as a workbook", async ({ organisation: { admin }, openPhone }) => {
  await createReport(admin);
  const { page } = await openPhone(admin);
  await openMoreEntry(page, "Exports");

  await page.getByRole("radio", { name: /^Excel/ }).click();
  const download = await shareFile(page, "Export 1 report");

  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
  expect(await readText(download)).toContain("xl/workbook.xml");
});

test("a viewer exports GeoJSON with one point per report", async ({ organisation, openPhone }) => {
  await createReport(organisation.admin, { lat: 52.078, lng: 5.15 });
  const { page } = await openPhone(await organisation.addMember("viewer"));
  await openMoreEntry(page, "Exports");

  await page.getByRole("radio", { name: /^GeoJSON/ }).click();
  const geoJson = await readText(await shareFile(page, "Export 1 report"));

  expect(JSON.parse(geoJson)).toMatchObject({
    features: [{ geometry: { type: "Point", coordinates: [5.15, 52.078] } }],
  });
});

test("the PDF embeds a report's first photo and its after photo", async ({
  organisation: { admin },
  openPhone,
}) => {
  await addPhoto(admin, await addPhoto(admin, await createReport(admin)), "after");
  const { page } = await openPhone(admin);
  await openMoreEntry(page, "Exports");

  const html = await readText(await shareFile(page, "Export 1 report"));

  expect(html).toContain("Pothole in the cycle lane");
  expect(html.match(/src="data:image\/jpeg;base64,\/9j\//g)).toHaveLength(2);
});

test("a PDF of over 500 reports comes in numbered parts", async ({ organisation, openPhone }) => {
  await importCsv(organisation.admin, buildCsv(501));
  const { page } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Exports");

  await page.getByRole("button", { name: "Export 501 reports" }).click();
  const download = await shareFile(page, /Part 2 of 2/);

  expect(download.suggestedFilename()).toContain("part-2.pdf");
  expect((await readText(download)).match(/<article>/g)).toHaveLength(1);
});

test("over 5,000 reports are refused with their count", async ({ organisation, openPhone }) => {
  await importCsv(organisation.admin, buildCsv(5001));
  const { page } = await openPhone(organisation.admin);

  await openMoreEntry(page, "Exports");

  await expect(page.getByRole("alert")).toContainText("5,001 reports match");
});

test("the count follows a report that a colleague files", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Exports");
  await expect(page.getByText("No reports match.")).toBeVisible();

  await createReport(await organisation.addMember("inspector"));

  await expect(page.getByRole("button", { name: "Export 1 report" })).toBeVisible();
});

test("exporting offline says that it needs a connection", async ({ organisation, openPhone }) => {
  const phone = await openPhone(organisation.admin);
  await openMoreEntry(phone.page, "Exports");

  await phone.goOffline();

  await expect(phone.page.getByText("Exporting needs a connection")).toBeVisible();
});

test("a failed export shows its reason and can be repeated", async ({
  organisation,
  openPhone,
}) => {
  await createReport(organisation.admin);
  const { page } = await openPhone(organisation.admin);
  await openMoreEntry(page, "Exports");
  await page.route(/\/exports\?/, (route) => route.abort(), { times: 1 });

  await page.getByRole("button", { name: "Export 1 report" }).click();

  await expect(page.getByRole("alert")).toContainText("This needs a connection");
  expect((await shareFile(page, "Export 1 report")).suggestedFilename()).toContain(".pdf");
});
