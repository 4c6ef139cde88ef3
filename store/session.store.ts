import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";

import { type ApiClient, createApiClient, type TokenPair } from "@/api/client";
import { fetchMe, type Me, revokeSignIn } from "@/api/me";
import type { DeviceServices } from "@/device/device-services";
import { type MemberSession, openMemberSession } from "@/store/member-session";
import { eraseSignIn, loadSignIn, storeMe, storeTokens } from "@/store/stored-sign-in";

type Connection = { api: ApiClient; abortController: AbortController };

/** `memberSession` is null until the account belongs to an organisation. */
export type SignIn = Connection & { me: Me; memberSession: MemberSession | null };

export type SessionState = {
  signIn: SignIn | null;
  /** True when the server, not the user, ended the last sign-in. */
  wasRefused: boolean;
  /** Resumes the stored sign-in without the network. */
  restore: () => Promise<void>;
  /** Starts a sign-in, replacing the current one. */
  startSignIn: (tokens: TokenPair) => Promise<void>;
  /** Fetches `GET /me` again, and opens the member's data when they have just joined. */
  refreshMe: () => Promise<void>;
  signOut: () => Promise<void>;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(device: DeviceServices): SessionStore {
  const transitionMutex = new Mutex();

  return createStore<SessionState>()((set, get) => {
    const isCurrent = (api: ApiClient) => get().signIn?.api === api;

    function connect(tokens: TokenPair): Connection {
      const abortController = new AbortController();
      const api: ApiClient = createApiClient({
        apiUrl: device.apiUrl,
        tokens,
        signal: abortController.signal,
        storeTokens: async (rotatedTokens) => {
          if (isCurrent(api)) await storeTokens(device, rotatedTokens);
        },
        onSignInRefused: () =>
          void transitionMutex.runExclusive(async () => {
            if (isCurrent(api)) await endSignIn(true);
          }),
      });
      return { api, abortController };
    }

    async function applyMe(connection: Connection, me: Me): Promise<void> {
      let memberSession = get().signIn?.memberSession ?? null;
      if (memberSession?.userId !== me.user?.id) {
        await memberSession?.close();
        memberSession = me.user && (await openMemberSession(device, connection.api, me.user.id));
      }
      set({ signIn: { ...connection, me, memberSession }, wasRefused: false });
    }

    async function endSignIn(wasRefused: boolean): Promise<void> {
      const { signIn } = get();
      set({ signIn: null, wasRefused });
      await eraseSignIn(device);
      await signIn?.memberSession?.close();
      if (!signIn) return;
      // Revocation needs the network, and signing out must not wait for it.
      void revokeSignIn(signIn.api)
        .catch(() => undefined)
        .finally(() => signIn.abortController.abort());
    }

    return {
      signIn: null,
      wasRefused: false,
      restore: () =>
        transitionMutex.runExclusive(async () => {
          const stored = await loadSignIn(device);
          if (stored) await applyMe(connect(stored.tokens), stored.me);
        }),
      startSignIn: (tokens) =>
        transitionMutex.runExclusive(async () => {
          const connection = connect(tokens);
          const me = await fetchMe(connection.api);
          if (get().signIn) await endSignIn(false);
          await storeTokens(device, tokens);
          await storeMe(device, me);
          await applyMe(connection, me);
        }),
      async refreshMe() {
        const { signIn } = get();
        if (!signIn) return;
        const me = await fetchMe(signIn.api);
        await transitionMutex.runExclusive(async () => {
          if (!isCurrent(signIn.api)) return;
          await storeMe(device, me);
          await applyMe(signIn, me);
        });
      },
      signOut: () => transitionMutex.runExclusive(() => endSignIn(false)),
    };
  });
}
