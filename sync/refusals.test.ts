import { buildFields } from "@/dev/testing/report-builders";
import {
  advanceTime,
  connectWithFaults,
  failWrites,
  HOUR_MS,
  SERVICE_UNAVAILABLE,
  setUpSync,
} from "@/dev/testing/sync-fixture";

const FORBIDDEN = { status: 403, code: "forbidden" };
const INSPECT = { from: "new", to: "inspected" } as const;
const PLAN = { from: "inspected", to: "planned" } as const;

describe("a creation that the server refuses", () => {
  async function setUpRefusedCreation() {
    const sync = await setUpSync();
    const { phone } = sync;
    const photos = [await phone.takePhoto()];
    const clientId = await phone.engine.createReport(buildFields({ title: "x" }), photos);
    await phone.engine.createReport(buildFields({ title: "Loose kerb" }), []);
    await phone.goOnline();
    return { ...sync, clientId };
  }

  test("fails at once with its reason", async () => {
    const { phone, clientId } = await setUpRefusedCreation();

    expect(await phone.getReport(clientId)).toMatchObject({
      syncState: "failed",
      failedItems: [{ attemptCount: 1, lastError: { code: "validation_failed" } }],
    });
  });

  test("does not block other reports", async () => {
    const { server } = await setUpRefusedCreation();

    expect(server.getReports().at(-1)?.title).toBe("Loose kerb");
  });

  test("uploads with its photos once it is corrected", async () => {
    const { server, phone, clientId } = await setUpRefusedCreation();

    await phone.engine.editReport(clientId, { fields: { title: "Sunken cover" } });
    await advanceTime();

    expect(server.getReports().at(-1)).toMatchObject({ title: "Sunken cover", photos: [{}] });
    expect(await phone.getOutbox()).toEqual([]);
  });

  test("is discarded together with its dependants and their files", async () => {
    const { phone, clientId } = await setUpRefusedCreation();

    await phone.engine.discardItems([{ clientId, reportClientId: clientId }]);

    expect(await phone.getOutbox()).toEqual([]);
    expect((await phone.getReports()).map((report) => report.clientId)).not.toContain(clientId);
    expect(phone.files.paths.size).toBe(0);
  });
});

test("an edit of a creation that ran out of attempts is kept although the creation had arrived", async () => {
  const { server, phone } = await setUpSync();
  const clientId = await phone.engine.createReport(buildFields(), []);
  await connectWithFaults(phone, (request) => {
    if (request.url === "/health") return undefined;
    return failWrites("lost_response")(request) ?? SERVICE_UNAVAILABLE;
  });
  await advanceTime(3 * HOUR_MS);
  await phone.engine.editReport(clientId, { fields: { title: "Sunken cover" } });

  await phone.goOnline();

  expect(server.getReports().at(-1)?.title).toBe("Sunken cover");
});

describe("a refused comment", () => {
  async function setUpRefusedComment() {
    const sync = await setUpSync();
    const edit = { comment: "Cones placed", transitions: [INSPECT] };
    await sync.phone.engine.editReport(sync.report.clientId, edit);
    await connectWithFaults(sync.phone, ({ url }) =>
      url?.endsWith("/comments") ? FORBIDDEN : undefined,
    );
    return sync;
  }

  test("leaves the report but keeps its text", async () => {
    const { report, phone } = await setUpRefusedComment();

    expect(await phone.getReport(report.clientId)).toMatchObject({
      comments: [],
      failedItems: [{ payload: { body: "Cones placed" } }],
    });
  });

  test("does not block the changes after it", async () => {
    const { report } = await setUpRefusedComment();

    expect(report.status).toBe("inspected");
  });

  test("is announced to the user", async () => {
    const { phone } = await setUpRefusedComment();

    expect(phone.notices).toMatchObject([{ code: "change_failed", errorCode: "forbidden" }]);
  });

  test("uploads on a manual retry", async () => {
    const { report, phone } = await setUpRefusedComment();
    phone.network.getFault = () => undefined;

    await phone.engine.retryItems(await phone.getOutbox());
    await advanceTime();

    expect(report.comments).toMatchObject([{ body: "Cones placed" }]);
  });
});

describe("when a colleague changed the status first", () => {
  async function setUpStatusConflict() {
    const sync = await setUpSync();
    const { server, report, phone } = sync;
    const transitions = [{ ...INSPECT, note: "Checked on site" }, PLAN];
    await phone.engine.editReport(report.clientId, { transitions });
    server.updateReport(report, { status: "rejected" });
    await phone.goOnline();
    return sync;
  }

  test("the user is told once", async () => {
    const { phone } = await setUpStatusConflict();

    expect(phone.notices).toMatchObject([{ code: "status_conflict", isNoteKept: true }]);
  });

  test("the report shows the colleague's status", async () => {
    const { report, phone } = await setUpStatusConflict();

    expect((await phone.getReport(report.clientId)).status).toBe("rejected");
  });

  test("the note is kept", async () => {
    const { phone } = await setUpStatusConflict();

    expect((await phone.getOutbox())[0]?.payload).toMatchObject({ note: "Checked on site" });
  });

  test("the transitions queued after it fail without being sent", async () => {
    const { phone } = await setUpStatusConflict();

    expect((await phone.getOutbox())[1]).toMatchObject({ state: "failed", wasSent: false });
  });
});

test("retrying a transition also retries those that failed because of it", async () => {
  const { report, phone } = await setUpSync();
  await phone.engine.editReport(report.clientId, { transitions: [INSPECT, PLAN] });
  await connectWithFaults(phone, failWrites(FORBIDDEN));
  phone.network.getFault = () => undefined;

  await phone.engine.retryItems((await phone.getOutbox()).slice(0, 1));
  await advanceTime();

  expect(report.status).toBe("planned");
});

test("a double tap on a status button queues one transition", async () => {
  const { report, phone } = await setUpSync();
  const tapButton = () => phone.engine.editReport(report.clientId, { transitions: [INSPECT] });

  await Promise.all([tapButton(), tapButton()]);

  expect(await phone.getOutbox()).toHaveLength(1);
});

test("a pending item cannot be discarded", async () => {
  const { report, phone } = await setUpSync();
  await phone.engine.editReport(report.clientId, { comment: "Cones placed" });

  await phone.engine.discardItems(await phone.getOutbox());

  expect(await phone.getOutbox()).toHaveLength(1);
});
