import { isWrite } from "@/dev/testing/faulty-network";
import { buildFields } from "@/dev/testing/report-builders";
import {
  advanceTime,
  connectWithFaults,
  failWrites,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  SERVICE_UNAVAILABLE,
  setUpSync,
} from "@/dev/testing/sync-fixture";
import type { TestPhone } from "@/dev/testing/test-phone";
import type { OutboxKind } from "@/domain/outbox";

const QUEUE_ITEM: Record<OutboxKind, (phone: TestPhone, clientId: string) => Promise<unknown>> = {
  report: (phone) => phone.engine.createReport(buildFields(), []),
  report_update: (phone, id) => phone.engine.editReport(id, { fields: { priority: "high" } }),
  status: (phone, id) =>
    phone.engine.editReport(id, { transitions: [{ from: "new", to: "inspected" }] }),
  comment: (phone, id) => phone.engine.editReport(id, { comment: "Cones placed" }),
  photo: async (phone, id) =>
    phone.engine.editReport(id, { addedPhotos: [await phone.takePhoto()] }),
  async photo_removal(phone, id) {
    await QUEUE_ITEM.photo(phone, id);
    await phone.goOnline();
    await phone.goOffline();
    const { photos } = await phone.getReport(id);
    await phone.engine.editReport(id, { removedPhotoIds: photos.map((photo) => photo.clientId) });
  },
};

test.each(Object.keys(QUEUE_ITEM) as OutboxKind[])(
  "a %s item whose response is lost is applied once",
  async (kind) => {
    const { server, report, phone } = await setUpSync();
    await QUEUE_ITEM[kind](phone, report.clientId);
    await connectWithFaults(phone, failWrites("lost_response"));
    const afterFirstAttempt = JSON.stringify(server.getReports());

    await phone.goOnline();

    expect(await phone.getOutbox()).toEqual([]);
    expect(JSON.stringify(server.getReports())).toBe(afterFirstAttempt);
    expect(phone.notices).toEqual([]);
  },
);

test("500 items queued for eight hours offline all upload on reconnect", async () => {
  const { server, phone } = await setUpSync();
  for (let index = 0; index < 500; index++) await phone.engine.createReport(buildFields(), []);
  await advanceTime(8 * HOUR_MS);

  await phone.goOnline();

  expect(server.getReports()).toHaveLength(501);
  expect(await phone.getOutbox()).toEqual([]);
});

describe.each(["dropped_request", "timeout", "captive_portal"] as const)(
  "while the OS says online and every request ends in %s",
  (fault) => {
    async function setUpDeadConnection() {
      const sync = await setUpSync();
      await sync.phone.engine.createReport(buildFields(), []);
      await connectWithFaults(sync.phone, () => fault);
      await advanceTime(3 * HOUR_MS);
      return sync;
    }

    test("the item stays queued and uses no attempt", async () => {
      const { phone } = await setUpDeadConnection();

      expect(await phone.getOutbox()).toMatchObject([{ state: "pending", attemptCount: 0 }]);
    });

    test("the status is offline", async () => {
      const { phone } = await setUpDeadConnection();

      expect(phone.engine.getActivity().isOnline).toBe(false);
    });

    test("sending resumes without an OS event when the connection recovers", async () => {
      const { phone } = await setUpDeadConnection();

      phone.network.getFault = () => undefined;
      await advanceTime(30 * SECOND_MS);

      expect(await phone.getOutbox()).toEqual([]);
    });
  },
);

test("a 200 response that is not a report leaves the item queued", async () => {
  const { phone } = await setUpSync();
  await phone.engine.createReport(buildFields(), []);

  await connectWithFaults(phone, failWrites({ status: 200, code: "portal" }));

  expect(await phone.getOutbox()).toMatchObject([{ state: "pending" }]);
});

test.each([
  ["a 503", SERVICE_UNAVAILABLE],
  ["a 429", { status: 429, code: "rate_limited" }],
  ["a timeout", "timeout"],
] as const)("%s is retried after 5 s, 30 s, 2 min and then every 10 min", async (_name, fault) => {
  const { phone } = await setUpSync();
  await phone.engine.createReport(buildFields(), []);
  const startTime = Date.now();
  const attemptSeconds: number[] = [];

  await connectWithFaults(phone, (request) => {
    if (isWrite(request)) attemptSeconds.push((Date.now() - startTime) / SECOND_MS);
    return failWrites(fault)(request);
  });
  await advanceTime(25 * MINUTE_MS);

  expect(attemptSeconds).toEqual([0, 5, 35, 155, 755, 1355]);
});

test("an item fails after ten attempts", async () => {
  const { phone } = await setUpSync();
  await phone.engine.createReport(buildFields(), []);

  await connectWithFaults(phone, failWrites(SERVICE_UNAVAILABLE));
  await advanceTime(3 * HOUR_MS);

  expect(await phone.getOutbox()).toMatchObject([{ state: "failed", attemptCount: 10 }]);
});

test("a failed item that the feed shows as applied leaves the outbox", async () => {
  const { server, report, phone } = await setUpSync();
  await QUEUE_ITEM.comment(phone, report.clientId);
  await connectWithFaults(phone, (request) => {
    if (request.url === "/health") return undefined;
    return isWrite(request) ? "lost_response" : SERVICE_UNAVAILABLE;
  });
  await advanceTime(3 * HOUR_MS);

  await phone.goOnline();

  expect(await phone.getOutbox()).toEqual([]);
  expect(server.getReport(report.id).comments).toHaveLength(1);
});

test("syncing now retries without waiting for the backoff", async () => {
  const { phone } = await setUpSync();
  await phone.engine.createReport(buildFields(), []);
  await connectWithFaults(phone, failWrites(SERVICE_UNAVAILABLE));
  phone.network.getFault = () => undefined;

  await phone.engine.syncNow();

  expect(await phone.getOutbox()).toEqual([]);
});

test("parallel requests with an expired token share one refresh", async () => {
  const { report, phone } = await setUpSync();
  await QUEUE_ITEM.comment(phone, report.clientId);
  await QUEUE_ITEM.photo(phone, report.clientId);
  phone.expireAccessToken();

  await phone.goOnline();

  expect(phone.network.requests.filter(({ url }) => url === "/auth/refresh")).toHaveLength(1);
  expect(await phone.getOutbox()).toEqual([]);
});

test("a lost refresh response neither signs out nor loses the item", async () => {
  const { report, phone } = await setUpSync();
  await QUEUE_ITEM.comment(phone, report.clientId);
  phone.expireAccessToken();
  await connectWithFaults(phone, ({ url }) =>
    url === "/auth/refresh" ? "lost_response" : undefined,
  );

  await phone.goOnline();

  expect(await phone.getOutbox()).toEqual([]);
  expect(phone.errors).toEqual([]);
});
