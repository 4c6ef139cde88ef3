import { countReports } from "@/database/list-queries";
import { FakeWebSocket } from "@/dev/testing/fake-web-socket";
import { createSessionFixture } from "@/dev/testing/session-fixture";
import { advanceTime, SECOND_MS } from "@/dev/testing/sync-fixture";
import type { MemberSession } from "@/store/member-session";
import type { SessionStore } from "@/store/session.store";

export function getMemberSession(store: SessionStore): MemberSession {
  const memberSession = store.getState().signIn?.memberSession;
  if (!memberSession) throw new Error("Nobody is signed in");
  return memberSession;
}

export function countSessionReports({ database, userId }: MemberSession): Promise<number> {
  const context = { userId, today: "2027-03-08", timeZone: "UTC" };
  return database.read((connection) => countReports(connection, context, {}));
}

/** Starts a fake clock, and signs Amira in to a server that has one report. */
export async function setUpSyncedSession() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  FakeWebSocket.install();
  const phone = createSessionFixture();
  phone.server.addReport();
  const store = await phone.launchApp();
  await store.getState().startSignIn(phone.server.issueTokens("amira"));
  await advanceTime(SECOND_MS);
  return { phone, store, memberSession: getMemberSession(store) };
}
