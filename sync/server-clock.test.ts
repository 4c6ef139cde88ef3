import { buildFields } from "@/dev/testing/report-builders";
import {
  addPhone,
  advanceTime,
  DAY_MS,
  MINUTE_MS,
  MONDAY_MORNING,
  setUpSync,
} from "@/dev/testing/sync-fixture";
import { estimateClockOffset } from "@/sync/server-clock";

const YEAR_MS = 365 * DAY_MS;

/** Amira edits offline, Joris edits a minute later, and Joris syncs first. */
async function setUpCompetingEdits(clockErrorsMs: { amira: number; joris: number }) {
  const { server, report, phone: amira } = await setUpSync();
  const joris = await addPhone(server, "joris");
  amira.clock.errorMs = clockErrorsMs.amira;
  joris.clock.errorMs = clockErrorsMs.joris;
  for (const phone of [amira, joris]) {
    await phone.goOnline();
    await phone.goOffline();
  }
  await amira.engine.editReport(report.clientId, {
    fields: { title: "Earlier", priority: "high" },
  });
  await advanceTime(MINUTE_MS);
  await joris.engine.editReport(report.clientId, { fields: { title: "Later" } });
  await joris.goOnline();
  await advanceTime(MINUTE_MS);
  await amira.goOnline();
  return { report, amira };
}

test.each([
  ["both clocks are right", { amira: 0, joris: 0 }],
  ["the earlier editor's clock is a year fast", { amira: YEAR_MS, joris: 0 }],
  ["the later editor's clock is a year slow", { amira: 0, joris: -YEAR_MS }],
])("the later edit of a field wins when %s", async (_name, clockErrorsMs) => {
  const { report } = await setUpCompetingEdits(clockErrorsMs);

  expect(report).toMatchObject({ title: "Later", priority: "high" });
});

test("the user whose edit lost is told", async () => {
  const { amira } = await setUpCompetingEdits({ amira: 0, joris: 0 });

  expect(amira.notices).toMatchObject([{ code: "edit_superseded", field: "title" }]);
});

test("an edit outranks the value that the user saw, even after the clock is set back", async () => {
  const { report, phone } = await setUpSync();
  phone.clock.errorMs = -YEAR_MS;

  await phone.engine.editReport(report.clientId, { fields: { title: "Sunken cover" } });
  await phone.goOnline();

  expect(report.title).toBe("Sunken cover");
});

test("the timestamps of a report's changes strictly increase", async () => {
  const { report, phone } = await setUpSync();

  await phone.engine.editReport(report.clientId, { fields: { priority: "low" }, comment: "Seen" });

  expect((await phone.getOutbox()).map((item) => item.queuedAt)).toEqual([
    "2027-03-08T08:00:00.000Z",
    "2027-03-08T08:00:00.001Z",
  ]);
});

test("a report created on Monday and synced on Friday is dated Monday", async () => {
  const { server, phone } = await setUpSync();
  await phone.engine.createReport(buildFields({ dueDate: "2027-03-09" }), []);
  jest.setSystemTime(Date.now() + 4 * DAY_MS);

  await phone.goOnline();

  expect(server.getReports().at(-1)?.createdAt).toBe(MONDAY_MORNING);
});

test("the Date header's rounding is not taken for a clock error", () => {
  const sample = { sentTime: 10_900, receivedTime: 11_100, serverTime: 10_000 };

  expect(estimateClockOffset(sample)).toBe(0);
});
