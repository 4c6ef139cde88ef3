import { subDays } from "date-fns";

import { getDateInZone } from "@/domain/dates";
import { expectRefusal } from "@/e2e/contract/assertions";
import { createOrganisation, type TestMember, type TestOrganisation } from "@/e2e/support/members";
import { advanceReport, createProject, createReport, getData } from "@/e2e/support/records";

export function testOverview(getApiUrl: () => string): void {
  let organisation: TestOrganisation;
  let admin: TestMember;
  beforeEach(async () => {
    organisation = await createOrganisation(getApiUrl());
    admin = organisation.admin;
  });

  test("a project's progress leaves out rejected reports and rounds down", async () => {
    const { id: projectId } = await createProject(admin);
    for (const status of ["closed", "completed", "rejected", "new"] as const) {
      await advanceReport(admin, await createReport(admin, { projectId }), status);
    }

    const { items } = await getData(admin.api.GET("/projects"));

    expect(items).toMatchObject([{ progress: 66, statusCounts: { new: 1, planned: 0 } }]);
  });

  test("a project code is unique, whatever its case", async () => {
    await createProject(admin, { code: "N229" });

    await expectRefusal(createProject(admin, { code: "n229" }), 409, "project_code_taken");
  });

  test("a project lists its assigned members", async () => {
    const params = { path: { id: (await createProject(admin)).id } };

    await admin.api.PUT("/projects/{id}/members", {
      params,
      body: { memberIds: [admin.id] },
    });

    const { items } = await getData(admin.api.GET("/projects"));
    expect(items).toMatchObject([{ memberIds: [admin.id] }]);
  });

  test("the dashboard counts open, running, overdue and completed reports", async () => {
    const createdAt = subDays(new Date(), 3).toISOString();
    const overdueFields = { createdAt, dueDate: getDateInZone(createdAt, "Europe/Amsterdam") };
    await advanceReport(admin, await createReport(admin, overdueFields), "planned");
    await advanceReport(admin, await createReport(admin), "in_progress");
    await advanceReport(admin, await createReport(admin), "closed");

    const { counters } = await getData(admin.api.GET("/dashboard"));

    expect(counters).toEqual({
      openCount: 1,
      inProgressCount: 1,
      overdueCount: 1,
      completedThisWeekCount: 1,
    });
  });

  test("the dashboard's charts and activity show a new report", async () => {
    await createReport(admin, { title: "Blocked gully", category: "sewerage" });

    const { categories, days, events } = await getData(admin.api.GET("/dashboard"));

    expect(categories[0]).toEqual({ category: "sewerage", reportCount: 1 });
    expect(days.map((day) => day.createdCount)).toEqual([...Array(29).fill(0), 1]);
    expect(events[0]).toMatchObject({ type: "report_created", report: { title: "Blocked gully" } });
  });

  test("an inspector cannot read the dashboard", async () => {
    const inspector = await organisation.addMember("inspector");

    await expectRefusal(inspector.api.GET("/dashboard"), 403, "forbidden");
  });

  test("a project's CSV export has a header row and one row per report", async () => {
    const { id: projectId } = await createProject(admin);
    await createReport(admin, { projectId, title: 'Kerb, "loose"' });
    await createReport(admin);
    const params = { query: { format: "csv", projectId } } as const;

    const csv = await getData(admin.api.GET("/exports", { params, parseAs: "text" }));

    expect(csv.trim().split("\r\n")).toEqual([
      expect.stringMatching(/^Number,Title,Description,Category,Priority,Status/),
      expect.stringMatching(/^1,"Kerb, ""loose""",,Road maintenance,Normal,New/),
    ]);
  });
}
