import { getToday } from "@/domain/dates";
import { test } from "@/e2e/screenshots/fixtures";
import { API_URL } from "@/e2e/support/environment";
import { createOrganisation } from "@/e2e/support/members";
import { addComment, advanceReport, createProject, createReport } from "@/e2e/support/records";

const ORGANISATION_NAME = "Aannemingsmaatschappij Van der Heijden-Oosterhuis Grond- en Waterbouw";
const MEMBER_NAME = "Alexandra Wilhelmina van Nieuwenhuizen-Schimmelpenninck";
const PROJECT_NAME = "Groot onderhoud rioolwaterzuiveringsinstallatie en toegangswegen Zuidoost";
const TITLE = "Hemelwaterafvoerverzamelleiding verzakt bij de fietsonderdoorgang naast de school";

test("long names", async ({ openApp }) => {
  const organisation = await createOrganisation(API_URL, ORGANISATION_NAME);
  const member = await organisation.addMember("admin", MEMBER_NAME);
  const project = await createProject(member, { name: PROJECT_NAME });
  const report = await createReport(organisation.admin, {
    title: TITLE,
    description: `${TITLE}. `.repeat(3),
    category: "bridges_viaducts",
    projectId: project.id,
    assigneeId: member.id,
    dueDate: getToday("Europe/Amsterdam"),
  });
  await advanceReport(member, report, "in_progress");
  await addComment(organisation.admin, report, TITLE.replaceAll(" ", ""));

  const app = await openApp(member);
  await app.waitForText("dashboard.trend.title");
  await app.capture("dashboard-long-text", 3);
  await app.tap("inbox.title");
  await app.capture("inbox-long-text");
  await app.tapNamed(TITLE);
  await app.capture("detail-long-text", 3);
  await app.restart();
  for (const tab of ["reports", "projects", "more"] as const) {
    await app.tap(`common.tab.${tab}`, "tab");
    await app.capture(`${tab}-long-text`);
  }
  await app.tap("common.more.weekPlan");
  await app.capture("plan-long-text");
  await app.tap("common.back");
  await app.tap("common.more.team");
  await app.capture("team-long-text");
  await app.tapNamed(MEMBER_NAME);
  await app.capture("team-member-long-text");
});
