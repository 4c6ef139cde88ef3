import { focusManager, QueryObserver } from "@tanstack/react-query";

import { FakeWebSocket } from "@/dev/testing/fake-web-socket";
import { advanceTime, MINUTE_MS, SECOND_MS } from "@/dev/testing/sync-fixture";
import { countSessionReports, setUpSyncedSession } from "@/dev/testing/synced-session";

let session: Awaited<ReturnType<typeof setUpSyncedSession>>;

beforeEach(async () => {
  session = await setUpSyncedSession();
  FakeWebSocket.getLatest().accept();
  await advanceTime(SECOND_MS);
});

afterEach(() => session.store.getState().signOut());

test("the token travels in the first message and not in the URL", () => {
  expect(FakeWebSocket.getLatest()).toMatchObject({
    url: "wss://berm.example/live",
    sentMessages: [{ accessToken: session.memberSession.api.getAccessToken() }],
  });
});

test("a socket that opens after its replacement closes without sending the token", () => {
  session.phone.setOnline(true);
  const replacedSocket = FakeWebSocket.getLatest();
  session.phone.setOnline(true);
  const close = jest.spyOn(replacedSocket, "close");

  replacedSocket.accept();

  expect(replacedSocket.sentMessages).toEqual([]);
  expect(close).toHaveBeenCalled();
});

test("a message about reports pulls the feed", async () => {
  session.phone.server.addReport();

  FakeWebSocket.getLatest().announce(["reports"]);
  await advanceTime();

  expect(await countSessionReports(session.memberSession)).toBe(2);
});

test.each([
  ["reports", "dashboard"],
  ["reports", "projects"],
  ["members", "me"],
  ["positions", "positions"],
  ["inbox", "inbox"],
])("a message about %s invalidates the %s query", (resource, key) => {
  const { queryClient } = session.memberSession;
  queryClient.setQueryData([key], []);

  FakeWebSocket.getLatest().announce([resource]);

  expect(queryClient.getQueryState([key])?.isInvalidated).toBe(true);
});

test.each([
  { showsStatistics: true, expectedFetchCount: 1 },
  { showsStatistics: false, expectedFetchCount: 0 },
])(
  "a message about reports fetches the projects $expectedFetchCount times when showsStatistics is $showsStatistics",
  async ({ showsStatistics, expectedFetchCount }) => {
    const queryFn = jest.fn(async () => []);
    const options = { queryKey: ["projects"], queryFn, initialData: [], meta: { showsStatistics } };
    new QueryObserver(session.memberSession.queryClient, options).subscribe(jest.fn());

    FakeWebSocket.getLatest().announce(["reports"]);
    await advanceTime();

    expect(queryFn).toHaveBeenCalledTimes(expectedFetchCount);
  },
);

test("a reconnected socket catches up on what it missed", async () => {
  FakeWebSocket.getLatest().close(1006);
  session.phone.server.addReport();
  await advanceTime(SECOND_MS);

  FakeWebSocket.instances[1]?.accept();
  await advanceTime();

  expect(await countSessionReports(session.memberSession)).toBe(2);
});

test("close code 4401 reconnects with a new token", async () => {
  const firstSocket = FakeWebSocket.getLatest();

  firstSocket.close(4401);
  await advanceTime(SECOND_MS);
  FakeWebSocket.getLatest().accept();

  expect(FakeWebSocket.getLatest().sentMessages).toHaveLength(1);
  expect(FakeWebSocket.getLatest().sentMessages).not.toEqual(firstSocket.sentMessages);
});

test("changes still arrive when the socket has died silently", async () => {
  session.phone.server.addReport();

  await advanceTime(2 * MINUTE_MS);

  expect(await countSessionReports(session.memberSession)).toBe(2);
});

test("a return to the foreground pulls the feed", async () => {
  focusManager.setFocused(false);
  session.phone.server.addReport();

  focusManager.setFocused(true);
  await advanceTime();

  expect(await countSessionReports(session.memberSession)).toBe(2);
});

test("no socket is opened after signing out", async () => {
  await session.store.getState().signOut();

  await advanceTime(MINUTE_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
