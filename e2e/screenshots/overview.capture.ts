import { test } from "@/e2e/screenshots/fixtures";
import { getMarkers } from "@/e2e/support/map";
import { createReport } from "@/e2e/support/records";

test("dashboard and projects", async ({ openApp }) => {
  const app = await openApp("manager");
  await app.waitForText("dashboard.trend.title");
  await app.capture("dashboard", 4);
  await app.tap("common.tab.projects", "tab");
  await app.capture("projects");
  await app.tap("projects.showOnMap");
  await app.capture("projects-map");
  await app.tap("common.back");

  await app.tapNamed("N229 resurfacing");
  await app.capture("project", 3);
  await app.tap("projects.members.assign");
  await app.capture("project-members-sheet");
  await app.closeSheet();
  await app.tap("projects.detail.openMap");
  await app.capture("project-map");
  await app.tap("common.back");
  await app.tap("projects.detail.allReports");
  await app.capture("project-reports");
  await app.tap("common.back");
  await app.tap("projects.detail.edit");
  await app.capture("project-editor", 2);
  await app.closeSheet();
  await app.tap("common.back");

  await app.tap("projects.create");
  await app.tap("projects.editor.create");
  await app.capture("project-editor-invalid");
});

test("map", async ({ openApp }) => {
  const app = await openApp("manager");
  await app.tap("common.tab.map", "tab");
  await getMarkers(app.page).first().waitFor();
  await app.capture("map");
  await app.tapNamed(app.t("map.team.count", { count: "" }));
  await app.capture("map-team-sheet");
});

test("a marker's card, no match and a denied location", async ({ openApp, organisation }) => {
  await createReport(organisation.admin);
  const app = await openApp(organisation.admin, { permissions: [] });
  await app.tap("common.tab.map", "tab");
  await getMarkers(app.page).click();
  await app.capture("map-card");
  await app.tap("reports.filter.title");
  await app.tap("common.priority.urgent", "checkbox");
  await app.closeSheet();
  await app.capture("map-no-match");
  await app.tap("map.myLocation");
  await app.capture("map-location-denied");
});

test("week plan", async ({ openApp }) => {
  const app = await openApp("planner");
  await app.openMoreEntry("common.more.weekPlan");
  await app.capture("plan");
  await app.tapNamed(/, .+: [1-9]/);
  await app.capture("plan-day-sheet");
  await app.closeSheet();
  await app.tap("plan.nextWeek");
  await app.tapNamed(new RegExp(`, .+: ${app.t("plan.noJobs")}`, "i"));
  await app.capture("plan-queue-sheet");
  await app.closeSheet();
  await app.tapNamed(/#\d+/);
  await app.capture("plan-selection");
});
