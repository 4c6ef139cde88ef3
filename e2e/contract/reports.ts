import { randomUUID } from "node:crypto";

import { subHours } from "date-fns";

import type { Schemas } from "@/domain/types";
import { expectRefusal } from "@/e2e/contract/assertions";
import { createOrganisation, type TestMember, type TestOrganisation } from "@/e2e/support/members";
import {
  addComment,
  addPhoto,
  advanceReport,
  createReport,
  getData,
  listReports,
  type TestReport,
} from "@/e2e/support/records";

export function testReports(getApiUrl: () => string): void {
  let organisation: TestOrganisation;
  let admin: TestMember;
  beforeEach(async () => {
    organisation = await createOrganisation(getApiUrl());
    admin = organisation.admin;
  });

  const getHoursAgo = (hourCount: number) => subHours(new Date(), hourCount).toISOString();

  function editReport({ id }: TestReport, edits: Partial<Schemas["UpdateReportRequest"]>) {
    const body = { clientId: randomUUID(), ...edits };
    return getData(admin.api.PATCH("/reports/{id}", { params: { path: { id } }, body }));
  }

  test("the server numbers new reports in order", async () => {
    await createReport(admin);

    const report = await createReport(admin);

    expect(report).toMatchObject({ number: 2, status: "new", createdBy: admin.id });
  });

  test("a repeated creation stores one report", async () => {
    const { clientId, id } = await createReport(admin);

    await createReport(admin, { clientId });

    expect(await listReports(admin)).toMatchObject([{ id }]);
  });

  test.each([
    ["title", { title: "ab" }],
    ["lat", { lat: 91 }],
    ["lng", { lng: -181 }],
  ])("the refusal of an invalid %s names the field", async (field, fields) => {
    await expect(createReport(admin, fields)).rejects.toThrow(`"fields":{"${field}":`);
  });

  test("a viewer cannot create a report", async () => {
    await expectRefusal(createReport(await organisation.addMember("viewer")), 403, "forbidden");
  });

  test("the later edit wins per field, whichever arrives first", async () => {
    const report = await createReport(admin, { createdAt: getHoursAgo(3) });
    await editReport(report, { title: "Later title", updatedAt: getHoursAgo(1) });
    const earlierEdit = { title: "Earlier title", description: "Deep", updatedAt: getHoursAgo(2) };

    const result = await editReport(report, earlierEdit);

    expect(result).toMatchObject({
      title: "Later title",
      description: "Deep",
      notices: [{ code: "edit_superseded", field: "title" }],
    });
  });

  test("a rejected report cannot be edited", async () => {
    const report = await advanceReport(admin, await createReport(admin), "rejected");

    await expectRefusal(editReport(report, { title: "Too late" }), 422, "report_locked");
  });

  test("each status change is recorded", async () => {
    const report = await advanceReport(admin, await createReport(admin), "planned");

    expect(report.statusChanges).toMatchObject([
      { from: "new", to: "inspected", byUserId: admin.id },
      { from: "inspected", to: "planned", byUserId: admin.id },
    ]);
  });

  test("a status change from an outdated status is a conflict", async () => {
    const report = await createReport(admin);
    await advanceReport(admin, report, "rejected");

    await expectRefusal(advanceReport(admin, report, "inspected"), 409, "status_conflict");
  });

  test("a field worker cannot start a report that is not assigned to them", async () => {
    const worker = await organisation.addMember("field");
    const report = await advanceReport(admin, await createReport(admin), "planned");

    await expectRefusal(advanceReport(worker, report, "in_progress"), 403, "forbidden");
  });

  test("a report holds its comments and photos", async () => {
    const report = await createReport(admin);

    await addComment(admin, report, "Cones placed");
    await addPhoto(admin, report);

    expect((await listReports(admin))[0]).toMatchObject({
      comments: [{ body: "Cones placed", authorId: admin.id }],
      photos: [{ uploadedBy: admin.id, uploadState: "uploaded", storagePath: expect.any(String) }],
    });
  });

  test("the feed lists only the reports that changed after a version", async () => {
    const firstReport = await createReport(admin);
    const query = { afterVersion: (await createReport(admin)).version };
    await addComment(admin, firstReport, "Cones placed");

    const page = await getData(admin.api.GET("/reports", { params: { query } }));

    expect(page).toMatchObject({ items: [{ id: firstReport.id }], hasMore: false });
  });
}
