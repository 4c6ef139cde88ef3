import { randomUUID } from "node:crypto";

import axios, { type AxiosAdapter } from "axios";

import { createInMemoryServer } from "@/dev/in-memory-server/server";
import { buildResponse, createFaultyNetwork } from "@/dev/testing/faulty-network";
import { createMemoryFiles } from "@/dev/testing/memory-files";
import { createMemorySqlite } from "@/dev/testing/memory-sqlite";
import type { DeviceServices } from "@/device/device-services";
import type { KeyValueStorage } from "@/device/key-value-storage";
import { createSessionStore, type SessionStore } from "@/store/session.store";

export type SessionFixture = ReturnType<typeof createSessionFixture>;

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** The real session store on in-memory hardware and the in-memory server, or `bodiesByPath`. */
export function createSessionFixture(bodiesByPath: Record<string, object> = {}) {
  const server = createInMemoryServer();
  const answerRequest: AxiosAdapter = async (request) => {
    const body = bodiesByPath[String(request.url)];
    return body ? buildResponse(request, 200, body) : server.adapter(request);
  };
  const network = createFaultyNetwork(answerRequest);
  axios.defaults.adapter = network.adapter;
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let store: SessionStore | undefined;
  let isOnline = true;
  const sqlite = createMemorySqlite();

  const sessionServices: Partial<Record<keyof DeviceServices, unknown>> = {
    apiUrl: "https://berm.example",
    sqlite,
    files: createMemoryFiles(),
    secureStorage: createMemoryStorage(),
    preferences: createMemoryStorage(),
    photos: { clearCache: async () => undefined },
    system: { createUuid: randomUUID },
    crashReporter: { recordError: () => undefined },
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
  };
  const device = sessionServices as DeviceServices;

  async function stopApp(): Promise<void> {
    const signIn = store?.getState().signIn;
    signIn?.abortController.abort();
    await signIn?.memberSession?.close();
  }

  return {
    stopApp,
    server,
    network,
    device,
    /** Ends the process without any clean-up. Its timers need Jest's fake clock to end too. */
    killApp(): void {
      store?.getState().signIn?.abortController.abort();
      store = undefined;
      connectivityListeners.clear();
      sqlite.killConnections();
    },
    /** Starts the app's process, in place of a running one. */
    async launchApp(): Promise<SessionStore> {
      await stopApp();
      store = createSessionStore(device);
      await store.getState().restore();
      return store;
    },
    setOnline(shouldBeOnline: boolean): void {
      isOnline = shouldBeOnline;
      network.getFault = () => (isOnline ? undefined : "dropped_request");
      connectivityListeners.forEach((listener) => listener(isOnline));
    },
    /** iOS erases everything but the keychain. */
    reinstallOnIos(): void {
      device.preferences = createMemoryStorage();
      device.sqlite = createMemorySqlite();
    },
  };
}
