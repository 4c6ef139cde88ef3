import { Mutex } from "async-mutex";

import { hasErrorCode } from "@/api/api-error";
import { createApiClient, type TokenPair } from "@/api/client";
import { revokeSignIn } from "@/api/me";
import type { DeviceServices } from "@/device/device-services";

const STORAGE_KEY = "pending-revocations";

/**
 * Sign-ins that ended on the phone and not yet on the server. Until the server knows, it keeps
 * sending their pushes to this phone.
 */
export type RevocationQueue = {
  add: (tokens: TokenPair) => Promise<void>;
  /** Revokes each queued sign-in; one that the server cannot be told about stays queued. */
  flush: () => Promise<void>;
};

export function createRevocationQueue({ apiUrl, secureStorage }: DeviceServices): RevocationQueue {
  const storageMutex = new Mutex();
  const flushMutex = new Mutex();

  async function loadQueue(): Promise<TokenPair[]> {
    return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? "[]");
  }

  function updateQueue(update: (queue: TokenPair[]) => TokenPair[]): Promise<void> {
    return storageMutex.runExclusive(async () =>
      secureStorage.setItem(STORAGE_KEY, JSON.stringify(update(await loadQueue()))),
    );
  }

  /** Returns whether the sign-in no longer exists on the server. */
  async function tryRevoke(tokens: TokenPair): Promise<boolean> {
    try {
      await revokeSignIn(createApiClient({ apiUrl, tokens }));
      return true;
    } catch (error) {
      return hasErrorCode(error, "unauthenticated");
    }
  }

  return {
    add: (tokens) => updateQueue((queue) => [...queue, tokens]),
    flush: () =>
      flushMutex.runExclusive(async () => {
        for (const tokens of await loadQueue()) {
          if (!(await tryRevoke(tokens))) continue;
          await updateQueue((queue) =>
            queue.filter(({ refreshToken }) => refreshToken !== tokens.refreshToken),
          );
        }
      }),
  };
}
