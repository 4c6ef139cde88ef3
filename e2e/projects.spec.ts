import type { Page } from "@playwright/test";

import { expect, test } from "@/e2e/support/fixtures";
import type { TestMember } from "@/e2e/support/members";
import { advanceReport, createProject, createReport, getData } from "@/e2e/support/records";
import { getListedNumbers } from "@/e2e/support/report-list";

async function listProjects(member: TestMember) {
  return (await getData(member.api.GET("/projects"))).items;
}

async function openProjectsTab(page: Page) {
  await page.getByRole("tab", { name: "Projects" }).click();
}

async function openProject(page: Page) {
  await openProjectsTab(page);
  await page.getByRole("button", { name: /^N229 resurfacing / }).click();
}

async function fillNewProject(page: Page, code: string) {
  await openProjectsTab(page);
  await page.getByRole("button", { name: "New project" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Sewer renewal Oost");
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await page.getByRole("button", { name: /^Category/ }).click();
  await page.getByRole("radio", { name: "Sewerage" }).click();
}

/** Reports 1 to 4: closed, completed, rejected, new. */
async function createProjectWithReports(author: TestMember) {
  const project = await createProject(author);
  for (const status of ["closed", "completed", "rejected", "new"] as const) {
    await advanceReport(author, await createReport(author, { projectId: project.id }), status);
  }
}

test("a closed, a completed, a rejected and a new report show 66%", async ({
  organisation,
  openPhone,
}) => {
  await createProjectWithReports(organisation.admin);
  const { page } = await openPhone(organisation.admin);

  await openProjectsTab(page);

  await expect(page.getByRole("button", { name: /^N229 resurfacing / })).toContainText("66%");
});

test("a status count opens the project's reports with that status", async ({
  organisation,
  openPhone,
}) => {
  await createProjectWithReports(organisation.admin);
  await createReport(organisation.admin);
  const { page } = await openPhone(organisation.admin);
  await openProject(page);

  await page.getByRole("button", { name: "New: 1" }).click();

  await expect.poll(() => getListedNumbers(page)).toEqual([4]);
});

test("an empty date can be set to today without the calendar", async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(await organisation.addMember("manager"));
  await fillNewProject(page, "RIO-OOST");
  await page.getByRole("button", { name: /^Start date/ }).click();

  await page.getByRole("button", { name: "Today" }).click();

  await expect(page.getByRole("button", { name: /^Start date: \d/ })).toBeVisible();
});

test("a manager creates a project and lands on it", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(await organisation.addMember("manager"));
  await fillNewProject(page, "RIO-OOST");
  await page.getByRole("button", { name: /^End date/ }).click();
  await page.getByTestId("date-picker").fill("2040-06-30");

  await page.getByRole("button", { name: "Create project" }).click();

  await expect(page.getByRole("button", { name: "Edit project" })).toBeVisible();
  expect(await listProjects(organisation.admin)).toMatchObject([
    { name: "Sewer renewal Oost", code: "RIO-OOST", category: "sewerage", endDate: "2040-06-30" },
  ]);
});

test("an empty form names each required field", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await openProjectsTab(page);
  await page.getByRole("button", { name: "New project" }).click();

  await page.getByRole("button", { name: "Create project" }).click();

  await expect(page.getByRole("alert")).toHaveText([
    "Enter a name.",
    "Enter a code.",
    "Choose a category.",
  ]);
});

test("a code that is in use is refused", async ({ organisation, openPhone }) => {
  await createProject(organisation.admin, { code: "RIO-OOST" });
  const { page } = await openPhone(organisation.admin);
  await fillNewProject(page, "rio-oost");

  await page.getByRole("button", { name: "Create project" }).click();

  await expect(page.getByRole("alert")).toHaveText("Another project already has this code.");
});

test("saving offline explains why, and keeps the form", async ({ organisation, openPhone }) => {
  const { page, goOffline } = await openPhone(organisation.admin);
  await fillNewProject(page, "RIO-OOST");
  await goOffline();

  await page.getByRole("button", { name: "Create project" }).click();

  await expect(page.getByRole("alert")).toContainText("This needs a connection");
  await expect(page.getByRole("textbox", { name: "Code" })).toHaveValue("RIO-OOST");
});

test("closing a filled form asks before discarding it", async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin);
  await fillNewProject(page, "RIO-OOST");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Discard" }).click();

  await expect(page.getByRole("heading", { name: "No projects yet" })).toBeVisible();
});

test("a project that is put on hold moves to that list", async ({ organisation, openPhone }) => {
  await createProject(organisation.admin);
  const { page } = await openPhone(organisation.admin);
  await openProject(page);
  await page.getByRole("button", { name: "Edit project" }).click();

  await page.getByRole("radio", { name: "On hold" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("radio")).toHaveText(["Active 0", "On hold 1", "Closed 0"]);
});

test("a manager assigns a member", async ({ organisation, openPhone }) => {
  const worker = await organisation.addMember("field");
  await createProject(organisation.admin);
  const { page } = await openPhone(organisation.admin);
  await openProject(page);

  await page.getByRole("button", { name: "Assign members" }).click();
  await page.getByRole("checkbox", { name: worker.displayName }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Members saved")).toBeVisible();
  expect(await listProjects(organisation.admin)).toMatchObject([{ memberIds: [worker.id] }]);
});

test("an inspector reads a project and cannot change it", async ({ organisation, openPhone }) => {
  await createProject(organisation.admin);
  const { page } = await openPhone(await organisation.addMember("inspector"));

  await openProject(page);

  await expect(page.getByText("Nobody is assigned to this project.")).toBeVisible();
  await expect(page.getByRole("button", { name: /Edit project|Assign members/ })).toBeHidden();
});

test("a project's map shows only its reports", async ({ organisation, openPhone }) => {
  const project = await createProject(organisation.admin);
  await createReport(organisation.admin, { projectId: project.id, title: "Kerb broken" });
  await createReport(organisation.admin, { title: "Lamp post leaning" });
  const { page } = await openPhone(organisation.admin);
  await openProject(page);

  await page.getByRole("button", { name: "Open map" }).click();

  const markers = page.getByTestId("map").last().getByTestId("map-marker");
  await expect(markers).toHaveAccessibleName(/Kerb broken/);
});

test("a marker on the map of all projects leads to its project", async ({
  organisation,
  openPhone,
}) => {
  await createProjectWithReports(organisation.admin);
  const { page } = await openPhone(await organisation.addMember("planner"));
  await openProjectsTab(page);
  await page.getByRole("button", { name: "Projects on the map" }).click();

  await page.getByLabel("N229 resurfacing: 66%").click();
  await page.getByRole("button", { name: /^N229 resurfacing / }).click();

  await expect(page.getByText("2 of 3 done")).toBeVisible();
});
