import { readFile } from "node:fs/promises";

import { expect, test, waitForMail } from "@/e2e/support/fixtures";
import { createEmailAddress, getLink } from "@/e2e/support/inbox";
import { createReport } from "@/e2e/support/records";

const DUTCH_PHONE = { locale: "nl-NL" };

test("a Dutch phone gets its sign-in code in a Dutch e-mail", async ({ openPhone }) => {
  const email = createEmailAddress();
  const { page } = await openPhone(null, DUTCH_PHONE);

  await page.getByLabel("E-mailadres van je werk").fill(email);
  await page.getByRole("button", { name: "Code sturen" }).click();

  expect((await waitForMail(email)).subject).toMatch(/^\d{6} is je inlogcode voor Berm$/);
});

test("a Dutch phone opens an invitation on a Dutch page", async ({ organisation, openPhone }) => {
  const email = createEmailAddress();
  await organisation.admin.api.POST("/invitations", { body: { email, role: "field" } });
  const { page } = await openPhone(null, DUTCH_PHONE);

  await page.goto(getLink(await waitForMail(email)));

  await expect(page.getByRole("link", { name: "Openen in Berm" })).toBeVisible();
});

test("a Dutch phone exports a Dutch PDF", async ({ organisation: { admin }, openPhone }) => {
  await createReport(admin, { category: "sewerage" });
  const { page } = await openPhone(admin, DUTCH_PHONE);
  await page.getByRole("tab", { name: "Meer" }).click();
  await page.getByRole("button", { name: /^Exporteren/ }).click();

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "1 melding exporteren" }).click();

  const html = await readFile(await (await download).path(), "utf8");
  expect(html).toMatch(/Meldingenrapport.*Riolering/s);
});
