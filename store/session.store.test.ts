import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { isWrite } from "@/dev/testing/faulty-network";
import { buildFields } from "@/dev/testing/report-builders";
import { createSessionFixture, type SessionFixture } from "@/dev/testing/session-fixture";
import type { MemberSession } from "@/store/member-session";
import type { SessionStore } from "@/store/session.store";

jest.mock("@/sync/live-client", () => ({
  createLiveClient: () => ({ connect: jest.fn(), disconnect: jest.fn() }),
}));

let phone: SessionFixture;
let store: SessionStore;

beforeEach(async () => {
  phone = createSessionFixture();
  store = await phone.launchApp();
});

afterEach(() => phone.stopApp());

async function signIn(userId: string): Promise<MemberSession> {
  await store.getState().startSignIn(phone.server.issueTokens(userId));
  return store.getState().signIn?.memberSession as MemberSession;
}

async function queueReport({ engine }: MemberSession): Promise<void> {
  phone.network.getFault = (request) => (isWrite(request) ? "dropped_request" : undefined);
  await engine.createReport(buildFields(), []);
}

function listAcceptedRequests(route: string) {
  return phone.network.serverResponses
    .filter(({ config, status }) => `${config.method} ${config.url}` === route && status < 300)
    .map(({ config }) => config);
}

async function waitUntil(isMet: () => unknown): Promise<void> {
  while (!isMet()) await yieldToEventLoop();
}

test("an offline start resumes the sign-in", async () => {
  await signIn("sanne");
  phone.setOnline(false);

  const restartedStore = await phone.launchApp();

  expect(restartedStore.getState().signIn?.memberSession?.userId).toBe("sanne");
});

test("a restart uses the rotated tokens", async () => {
  const { api } = await signIn("sanne");
  await api.refreshTokens();

  const restartedStore = await phone.launchApp();

  expect(restartedStore.getState().signIn?.api.getAccessToken()).toBe(api.getAccessToken());
});

test("a network failure does not sign out", async () => {
  await signIn("sanne");
  phone.setOnline(false);

  await expect(store.getState().refreshMe()).rejects.toThrow();

  expect(store.getState().signIn).not.toBeNull();
});

test("a reinstall on iOS starts signed out", async () => {
  await signIn("sanne");
  phone.reinstallOnIos();

  const reinstalledStore = await phone.launchApp();

  expect(reinstalledStore.getState().signIn).toBeNull();
});

test("signing out deletes the downloaded photos", async () => {
  const clearCache = jest.spyOn(phone.device.photos, "clearCache");
  await signIn("sanne");

  await store.getState().signOut();

  expect(clearCache).toHaveBeenCalled();
});

test("an offline sign-out reaches the server on reconnect", async () => {
  const { api } = await signIn("sanne");
  phone.setOnline(false);
  await store.getState().signOut();

  phone.setOnline(true);

  await waitUntil(() => listAcceptedRequests("post /auth/sign-out").length);
  const [request] = listAcceptedRequests("post /auth/sign-out");
  expect(request?.headers.Authorization).toBe(`Bearer ${api.getAccessToken()}`);
});

test("unsent work syncs at the sign-in after both tokens were refused", async () => {
  await queueReport(await signIn("sanne"));
  phone.server.revokeTokens();
  await expect(store.getState().refreshMe()).rejects.toThrow();
  await waitUntil(() => store.getState().signIn === null);
  phone.setOnline(true);

  await (await signIn("sanne")).engine.syncNow();

  expect(listAcceptedRequests("post /reports")).toHaveLength(1);
});

test("the next user neither sees nor sends the previous user's unsent work", async () => {
  await queueReport(await signIn("sanne"));
  await store.getState().signOut();
  phone.setOnline(true);

  const nextSession = await signIn("joris");
  await nextSession.engine.syncNow();

  expect(nextSession.outboxStore.getState().entries).toEqual([]);
  expect(listAcceptedRequests("post /reports")).toEqual([]);
});

test("a response that arrives after another user signed in is dropped", async () => {
  await signIn("sanne");
  phone.network.delayResponse = async ({ url }) => {
    if (url !== "/me") return;
    phone.network.delayResponse = () => undefined;
    await signIn("joris");
  };

  await expect(store.getState().refreshMe()).rejects.toThrow();

  expect(store.getState().signIn?.me.user?.id).toBe("joris");
});

test("tokens that arrive after another user signed in do not replace theirs", async () => {
  const { api } = await signIn("sanne");
  phone.network.delayResponse = async ({ url }) => {
    if (url === "/auth/refresh") await signIn("joris");
  };

  await expect(api.refreshTokens()).rejects.toThrow();

  const restartedStore = await phone.launchApp();
  await restartedStore.getState().refreshMe();
  expect(restartedStore.getState().signIn?.me.user?.id).toBe("joris");
});

test("deleting the account erases its unsent work", async () => {
  await queueReport(await signIn("sanne"));
  phone.network.getFault = ({ method }) =>
    method === "delete" ? { status: 204, code: "" } : undefined;

  await store.getState().deleteAccount({ deleteOrganisation: false });

  expect((await signIn("sanne")).outboxStore.getState().entries).toEqual([]);
});
