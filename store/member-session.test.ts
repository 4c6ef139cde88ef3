import { buildFields } from "@/dev/testing/report-builders";
import type { SessionFixture } from "@/dev/testing/session-fixture";
import { advanceTime, DAY_MS, SECOND_MS } from "@/dev/testing/sync-fixture";
import {
  countSessionReports,
  getMemberSession,
  setUpSyncedSession,
} from "@/dev/testing/synced-session";

async function restartOffline(phone: SessionFixture) {
  phone.killApp();
  jest.clearAllTimers();
  phone.setOnline(false);
  return getMemberSession(await phone.launchApp());
}

test("an offline start has the reports", async () => {
  const { phone } = await setUpSyncedSession();

  const memberSession = await restartOffline(phone);

  expect(await countSessionReports(memberSession)).toBe(1);
});

test("members and projects are still there after a week offline", async () => {
  const { phone, memberSession } = await setUpSyncedSession();
  memberSession.queryClient.setQueryData(["members"], ["Amira"]);
  memberSession.queryClient.setQueryData(["projects"], ["N201"]);
  await advanceTime(5 * SECOND_MS);
  jest.setSystemTime(Date.now() + 7 * DAY_MS);

  const { queryClient } = await restartOffline(phone);

  expect(queryClient.getQueryData(["members"])).toEqual(["Amira"]);
  expect(queryClient.getQueryData(["projects"])).toEqual(["N201"]);
});

test("the outbox store lists an unsent report by its title", async () => {
  const { phone, memberSession } = await setUpSyncedSession();
  phone.setOnline(false);

  await memberSession.engine.createReport(buildFields(), []);
  await advanceTime(SECOND_MS);

  expect(memberSession.outboxStore.getState()).toMatchObject({
    isOnline: false,
    entries: [{ kind: "report", reportTitle: "Blocked gully" }],
  });
});

test("signing out erases the replica", async () => {
  const { phone, store } = await setUpSyncedSession();
  phone.network.getFault = ({ url }) => (url === "/reports" ? "dropped_request" : undefined);

  await store.getState().signOut();

  await store.getState().startSignIn(phone.server.issueTokens("amira"));
  expect(await countSessionReports(getMemberSession(store))).toBe(0);
});
