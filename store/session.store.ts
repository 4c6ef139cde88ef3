import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";

import { type ApiClient, createApiClient, type TokenPair } from "@/api/client";
import { deleteMe, fetchMe, type Me, type MeChanges, patchMe } from "@/api/me";
import type { DeviceServices } from "@/device/device-services";
import { type MemberSession, openMemberSession } from "@/store/member-session";
import { eraseUnsentWork } from "@/store/member-sync";
import { createRevocationQueue } from "@/store/revocation-queue";
import { eraseSignIn, loadMe, loadTokens, storeMe, storeTokens } from "@/store/stored-sign-in";

type Connection = { api: ApiClient; abortController: AbortController };

/** `memberSession` is null until the account belongs to an organisation. */
export type SignIn = Connection & { me: Me; memberSession: MemberSession | null };

export type SessionState = {
  signIn: SignIn | null;
  /** The address of the last sign-in, when the server and not the user ended it. */
  refusedEmail: string | null;
  /** Resumes the stored sign-in without the network. */
  restore: () => Promise<void>;
  /** Starts a sign-in, replacing the current one. */
  startSignIn: (tokens: TokenPair) => Promise<void>;
  /** Fetches `GET /me` again, and opens the member's data when they have just joined. */
  refreshMe: () => Promise<void>;
  updateMe: (changes: MeChanges) => Promise<void>;
  /** Works offline. The member's unsent work stays for their next sign-in. */
  signOut: () => Promise<void>;
  deleteAccount: (options: { deleteOrganisation: boolean }) => Promise<void>;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(device: DeviceServices): SessionStore {
  const transitionMutex = new Mutex();
  const revocationQueue = createRevocationQueue(device);
  const reportError = (error: unknown) => device.crashReporter.recordError(error);
  const flushRevocations = () => void revocationQueue.flush().catch(reportError);
  device.connectivity.subscribe((isOnline) => isOnline && flushRevocations());

  return createStore<SessionState>()((set, get) => {
    const isCurrent = (api: ApiClient) => get().signIn?.api === api;

    function connect(tokens: TokenPair): Connection {
      const abortController = new AbortController();
      const { signal } = abortController;
      const api: ApiClient = createApiClient({
        apiUrl: device.apiUrl,
        tokens,
        signal,
        storeTokens: async (rotatedTokens) => {
          if (!signal.aborted) await storeTokens(device, rotatedTokens);
        },
        onSignInRefused: () =>
          void transitionMutex
            .runExclusive(async () => {
              if (isCurrent(api)) await endSignIn(get().signIn?.me.email);
            })
            .catch(reportError),
      });
      return { api, abortController };
    }

    async function applyMe(connection: Connection, me: Me): Promise<void> {
      let memberSession = get().signIn?.memberSession ?? null;
      if (memberSession?.userId !== me.user?.id) {
        await memberSession?.close();
        memberSession = me.user && (await openMemberSession(device, connection.api, me.user.id));
      }
      set({ signIn: { ...connection, me, memberSession }, refusedEmail: null });
    }

    async function syncMe(request: (api: ApiClient) => Promise<Me>): Promise<void> {
      const { signIn } = get();
      if (!signIn) return;
      const me = await request(signIn.api);
      await transitionMutex.runExclusive(async () => {
        if (!isCurrent(signIn.api)) return;
        await storeMe(device, me);
        await applyMe(signIn, me);
      });
    }

    async function endSignIn(refusedEmail: string | null = null): Promise<void> {
      const { signIn } = get();
      set({ signIn: null, refusedEmail });
      signIn?.abortController.abort();
      await Promise.all([discardStoredSignIn(), signIn?.memberSession?.close()]);
    }

    async function discardStoredSignIn(): Promise<void> {
      const tokens = await loadTokens(device);
      await eraseSignIn(device);
      if (tokens) await revocationQueue.add(tokens);
      flushRevocations();
    }

    return {
      signIn: null,
      refusedEmail: null,
      restore: () =>
        transitionMutex.runExclusive(async () => {
          const [tokens, me] = await Promise.all([loadTokens(device), loadMe(device)]);
          // After a reinstall, iOS keeps the tokens but not `me`.
          await (tokens && me ? applyMe(connect(tokens), me) : discardStoredSignIn());
        }),
      startSignIn: (tokens) =>
        transitionMutex.runExclusive(async () => {
          const me = await fetchMe(createApiClient({ apiUrl: device.apiUrl, tokens }));
          await endSignIn();
          await storeTokens(device, tokens);
          await storeMe(device, me);
          await applyMe(connect(tokens), me);
        }),
      refreshMe: () => syncMe(fetchMe),
      updateMe: (changes) => syncMe((api) => patchMe(api, changes)),
      signOut: () => transitionMutex.runExclusive(() => endSignIn()),
      // Holding the mutex keeps the 401s that follow the deletion from counting as a refusal.
      deleteAccount: (options) =>
        transitionMutex.runExclusive(async () => {
          const { signIn } = get();
          if (!signIn) return;
          await deleteMe(signIn.api, options);
          await endSignIn();
          if (signIn.me.user) await eraseUnsentWork(device, signIn.me.user.id);
        }),
    };
  });
}
