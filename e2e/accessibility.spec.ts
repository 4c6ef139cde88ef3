import AxeBuilder from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

import { openNewReport } from "@/e2e/support/editor";
import { expect, test } from "@/e2e/support/fixtures";
import { getMarkers, openMapTab } from "@/e2e/support/map";
import { openMoreEntry } from "@/e2e/support/more-menu";
import { addComment, addPhoto, createProject, createReport } from "@/e2e/support/records";
import { getReportRows } from "@/e2e/support/report-list";

const REDUCED_MOTION = { reducedMotion: "reduce" } as const;

const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

/** Each opens its screen from the dashboard, and returns an element of its loaded content. */
const SCREEN_OPENERS: Record<string, (page: Page) => Promise<Locator>> = {
  "the dashboard": async (page) => page.getByText("Last 30 days"),
  "the report list": async (page) => {
    await openTab(page, "Reports");
    return getReportRows(page);
  },
  "the filter sheet": async (page) => {
    await openTab(page, "Reports");
    await page.getByRole("button", { name: "Filters" }).click();
    return page.getByRole("checkbox", { name: "Urgent" });
  },
  "a report": async (page) => {
    await openTab(page, "Reports");
    await getReportRows(page).click();
    return page.getByTestId("comment");
  },
  "the report editor": async (page) => {
    await openTab(page, "Reports");
    return (await openNewReport(page)).pin;
  },
  "the map": async (page) => {
    await openMapTab(page);
    return getMarkers(page);
  },
  "the project list": async (page) => {
    await openTab(page, "Projects");
    return page.getByRole("button", { name: "New project" });
  },
  "the week plan": async (page) => {
    await openMoreEntry(page, "Week plan");
    return page.getByText("To plan · 1");
  },
  "the team": async (page) => {
    await openMoreEntry(page, "Team");
    return page.getByText("Active · 1");
  },
  "the account settings": async (page) => {
    await openMoreEntry(page, "Account");
    return page.getByRole("switch", { name: "Assignments" });
  },
};

/** Returns axe's serious and critical findings in both colour schemes, one line per element. */
async function listViolations(page: Page): Promise<string[]> {
  const lines: string[] = [];
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    // The app has no frames, so the legacy mode checks the same without opening a second page.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    lines.push(
      ...violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`)),
    );
  }
  return lines;
}

test("sign-in has no serious accessibility violation", async ({ openPhone }) => {
  const { page } = await openPhone(null, REDUCED_MOTION);

  await page.getByLabel("Work e-mail").waitFor();

  expect(await listViolations(page)).toEqual([]);
});

for (const [name, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`${name} has no serious accessibility violation`, async ({ organisation, openPhone }) => {
    const { admin } = organisation;
    const report = await createReport(admin, { projectId: (await createProject(admin)).id });
    await addComment(admin, await addPhoto(admin, report), "Cones placed");
    const { page } = await openPhone(admin, REDUCED_MOTION);

    await (await openScreen(page)).waitFor();

    expect(await listViolations(page)).toEqual([]);
  });
}
