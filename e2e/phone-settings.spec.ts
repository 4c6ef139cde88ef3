import { fillNewReport, saveReport } from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import { createReport, listReports, TEST_COORDINATES } from "@/e2e/support/records";
import { openReportDetail } from "@/e2e/support/report-detail";
import { signInWithCode } from "@/e2e/support/sign-in";

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

for (const [description, clockErrorMs] of [
  ["fast", YEAR_MS],
  ["slow", -YEAR_MS],
] as const) {
  test(`a phone whose clock is a year ${description} signs in and syncs`, async ({
    organisation,
    openPhone,
  }) => {
    const inspector = await organisation.addMember("inspector");
    await createReport(inspector, { title: "Kerb broken" });
    const phone = await openPhone();
    await phone.page.clock.setSystemTime(Date.now() + clockErrorMs);
    await phone.page.reload();

    await signInWithCode(phone.page, inspector.email);

    await expect(phone.page.getByText("Kerb broken")).toBeVisible();
  });
}

for (const [locale, expectedDate] of [
  ["nl-NL", "4 mrt. 2099"],
  ["de-DE", "4 Mar 2099"],
] as const) {
  test(`a ${locale} phone shows coordinates and dates unchanged`, async ({
    organisation: { admin },
    openPhone,
  }) => {
    const report = await createReport(admin, { lat: 52.12345, lng: 5.5, dueDate: "2099-03-04" });

    const { page } = await openReportDetail(await openPhone(admin, { locale }), report);

    await expect(page.getByText(/52\.12345\d*, 5\.50000/)).toBeVisible();
    await expect(page.getByText(expectedDate).last()).toBeVisible();
  });
}

test("a phone with decimal commas sends its position unchanged", async ({
  organisation,
  openPhone,
}) => {
  const inspector = await organisation.addMember("inspector");
  const { page } = await openPhone(inspector, { locale: "de-DE" });

  await saveReport(await fillNewReport(page, "Sunken gully"));

  await expect.poll(() => listReports(inspector)).toMatchObject([TEST_COORDINATES]);
});
