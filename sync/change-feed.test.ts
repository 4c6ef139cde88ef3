import { syncStateTable } from "@/database/key-values";
import { createInMemoryServer } from "@/dev/in-memory-server/server";
import { isWrite, type NetworkRequest } from "@/dev/testing/faulty-network";
import { buildFields } from "@/dev/testing/report-builders";
import {
  advanceTime,
  connectWithFaults,
  holdResponses,
  MINUTE_MS,
  setUpSync,
} from "@/dev/testing/sync-fixture";
import { launchTestPhone } from "@/dev/testing/test-phone";

const isBackfillRequest = ({ params }: NetworkRequest) => params?.beforeVersion !== undefined;

describe("a first sign-in with 700 reports", () => {
  async function setUpInterruptedBackfill() {
    jest.useFakeTimers();
    const server = createInMemoryServer();
    const oldest = server.addReport();
    for (let index = 1; index < 700; index++) server.addReport();
    const tokens = server.issueTokens("amira");
    const options = { server: server.adapter, apiUrl: "http://berm.test", userId: "amira", tokens };
    const phone = await launchTestPhone(options);
    await connectWithFaults(phone, (request) =>
      isBackfillRequest(request) ? "dropped_request" : undefined,
    );
    return { server, oldest, phone };
  }

  test("stores the newest reports first", async () => {
    const { phone } = await setUpInterruptedBackfill();

    const numbers = (await phone.getReports()).map((report) => report.number);
    expect([numbers[0], numbers.at(-1)]).toEqual([651, 700]);
  });

  test("records its progress", async () => {
    const { phone } = await setUpInterruptedBackfill();

    const cursor = await phone.database.read((connection) =>
      syncStateTable.get(connection, "feedCursor"),
    );
    expect(cursor?.backfill).toMatchObject({ loadedCount: 50, totalCount: 700 });
  });

  test("completes after a restart", async () => {
    const { phone } = await setUpInterruptedBackfill();
    await phone.restart();

    await phone.goOnline();
    await advanceTime();

    expect(await phone.getReports()).toHaveLength(700);
  });

  test("receives an old report that changes before the backfill reaches it", async () => {
    const { server, oldest, phone } = await setUpInterruptedBackfill();
    server.updateReport(oldest, { priority: "urgent" });

    await phone.goOnline();

    expect((await phone.getReport(oldest.clientId)).priority).toBe("urgent");
  });

  test("can fetch one report ahead of the backfill", async () => {
    const { oldest, phone } = await setUpInterruptedBackfill();

    await phone.engine.downloadReport(oldest.id);

    expect((await phone.getReport(oldest.clientId)).number).toBe(1);
  });
});

test("more changes than a page holds all arrive", async () => {
  const { server, phone } = await setUpSync();
  for (let index = 0; index < 1100; index++) server.addReport();

  await phone.goOnline();

  expect(await phone.getReports()).toHaveLength(1101);
});

test("a connection too slow for a full page still receives every change", async () => {
  const { server, phone } = await setUpSync();
  for (let index = 0; index < 100; index++) server.addReport();

  await connectWithFaults(phone, ({ params }) => (params?.limit > 50 ? "timeout" : undefined));
  await advanceTime(2 * MINUTE_MS);

  expect(await phone.getReports()).toHaveLength(101);
});

test("a feed that times out does not stop the outbox", async () => {
  const { phone } = await setUpSync();
  await connectWithFaults(phone, ({ params }) => (params?.limit ? "timeout" : undefined));

  await phone.engine.createReport(buildFields(), []);
  await advanceTime();

  expect(await phone.getOutbox()).toEqual([]);
});

test("a sync without changes is one request", async () => {
  const { phone } = await setUpSync();
  phone.network.requests.length = 0;

  await phone.goOnline();
  await advanceTime();

  expect(phone.network.requests).toHaveLength(1);
});

test("a save that overlaps a feed page keeps both", async () => {
  const { server, phone } = await setUpSync();
  server.addReport();

  await Promise.all([phone.goOnline(), phone.engine.createReport(buildFields(), [])]);

  expect(await phone.getReports()).toHaveLength(3);
});

describe("a write response that arrives after a newer feed page", () => {
  async function setUpLateResponse() {
    const sync = await setUpSync();
    const { server, report, phone } = sync;
    await phone.goOnline();
    const releaseResponses = holdResponses(phone, isWrite);
    await phone.engine.editReport(report.clientId, { comment: "Cones placed" });
    await advanceTime();
    server.updateReport(report, { title: "Newer title" });
    await phone.engine.pullChanges();
    return { ...sync, releaseResponses };
  }

  test("does not show the comment twice meanwhile", async () => {
    const { report, phone } = await setUpLateResponse();

    expect((await phone.getReport(report.clientId)).comments).toHaveLength(1);
  });

  test("does not replace the newer version", async () => {
    const { report, phone, releaseResponses } = await setUpLateResponse();

    await releaseResponses();

    expect(await phone.getReport(report.clientId)).toMatchObject({
      title: "Newer title",
      syncState: "synced",
    });
  });
});

describe("after the server is restored from a backup", () => {
  async function setUpRestoredServer() {
    const sync = await setUpSync();
    const { server, report, phone } = sync;
    const restoreBackup = server.createBackup();
    server.updateReport(report, { title: "Lost title" });
    const lostReport = server.addReport();
    await phone.goOnline();
    await phone.goOffline();
    restoreBackup();
    return { ...sync, lostReport };
  }

  test("the replica is rebuilt", async () => {
    const { phone } = await setUpRestoredServer();

    await phone.goOnline();

    expect(await phone.getReports()).toMatchObject([{ title: "Blocked gully" }]);
  });

  test("the outbox is sent", async () => {
    const { report, phone } = await setUpRestoredServer();
    await phone.engine.editReport(report.clientId, { comment: "Cones placed" });

    await phone.goOnline();

    expect(await phone.getReport(report.clientId)).toMatchObject({
      title: "Blocked gully",
      comments: [{ body: "Cones placed", isPending: false }],
    });
  });

  test("a change to a report that the backup lacks is kept as failed", async () => {
    const { lostReport, phone } = await setUpRestoredServer();
    await phone.engine.editReport(lostReport.clientId, { comment: "Cones placed" });

    await phone.goOnline();

    expect(await phone.getOutbox()).toMatchObject([
      { payload: { body: "Cones placed" }, lastError: { code: "not_found" } },
    ]);
  });

  test("a report that the backup lacks disappears with its last change", async () => {
    const { lostReport, phone } = await setUpRestoredServer();
    await phone.engine.editReport(lostReport.clientId, { comment: "Cones placed" });
    await phone.goOnline();

    await phone.engine.discardItems(await phone.getOutbox());

    expect(await phone.getReports()).toHaveLength(1);
  });
});
