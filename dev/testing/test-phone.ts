import { randomUUID } from "node:crypto";

import axios, { type AxiosAdapter } from "axios";

import { createApiClient, type TokenPair } from "@/api/client";
import { openDatabase } from "@/database/database";
import { selectOutboxEntries } from "@/database/outbox-items";
import { selectReports } from "@/database/replica";
import { createFaultyNetwork } from "@/dev/testing/faulty-network";
import { createMemoryFiles } from "@/dev/testing/memory-files";
import { createMemorySqlite } from "@/dev/testing/memory-sqlite";
import type { Report } from "@/domain/report";
import type { SyncNotice } from "@/domain/sync-notice";
import { removeOrphanedPhotoFiles } from "@/sync/photo-files";
import type { SyncContext } from "@/sync/sync-context";
import { createSyncEngine } from "@/sync/sync-engine";

export type TestPhoneOptions = {
  server: AxiosAdapter;
  apiUrl: string;
  userId: string;
  tokens: TokenPair;
  photoContent?: Blob;
};

export type TestPhone = Awaited<ReturnType<typeof launchTestPhone>>;

const CAMERA_IMAGE = { uri: "file:///cache/camera.jpg", width: 2048, height: 1536 };

/** The real sync engine and database on in-memory hardware. It starts offline. */
export async function launchTestPhone(options: TestPhoneOptions) {
  const sqlite = createMemorySqlite();
  const files = createMemoryFiles(options.photoContent);
  const network = createFaultyNetwork(options.server);
  const clock = { errorMs: 0 };
  const notices: SyncNotice[] = [];
  const errors: unknown[] = [];
  let tokens = options.tokens;
  let lastUuid = "";

  async function startProcess() {
    const abortController = new AbortController();
    const { signal } = abortController;
    // An axios instance copies the defaults when it is created.
    const defaultAdapter = axios.defaults.adapter;
    axios.defaults.adapter = network.adapter;
    const api = createApiClient({
      apiUrl: options.apiUrl,
      tokens,
      signal,
      storeTokens: async (rotatedTokens) => void (tokens = rotatedTokens),
      onSignInRefused: () => errors.push(new Error("The server refused the sign-in")),
    });
    axios.defaults.adapter = defaultAdapter;

    const context: SyncContext = {
      userId: options.userId,
      api,
      database: await openDatabase(await sqlite.open("berm.db")),
      files,
      createUuid: () => (lastUuid = randomUUID()),
      getDeviceTime: () => Date.now() + clock.errorMs,
      signal,
      listener: {
        onDataChange: () => undefined,
        onStatusChange: () => undefined,
        onNotice: (notice) => notices.push(notice),
        onError: (error) => signal.aborted || errors.push(error),
      },
    };
    await removeOrphanedPhotoFiles(context);
    return { ...context, abortController, engine: createSyncEngine(context) };
  }

  let app = await startProcess();

  function kill(): void {
    app.abortController.abort();
    sqlite.killConnections();
  }

  function getReports(): Promise<Report[]> {
    return app.database.read(async (connection) => {
      const rows = await connection.selectAll<{ client_id: string }>(
        "SELECT client_id FROM summaries ORDER BY created_time, number",
      );
      return selectReports(
        connection,
        rows.map((row) => row.client_id),
      );
    });
  }

  return {
    sqlite,
    files,
    network,
    clock,
    notices,
    /** Errors that the app would send to the crash reporter. */
    errors,
    get engine() {
      return app.engine;
    },
    get database() {
      return app.database;
    },
    kill,
    async restart() {
      kill();
      app = await startProcess();
    },
    expireAccessToken: () => network.expiredTokens.add(tokens.accessToken),
    goOnline() {
      network.getFault = () => undefined;
      return app.engine.setConnectivity(true);
    },
    goOffline() {
      network.getFault = () => "dropped_request";
      return app.engine.setConnectivity(false);
    },
    takePhoto: () => app.engine.storePhoto(CAMERA_IMAGE),
    /** After an edit, the `clientId` of its last outbox item. */
    getLastUuid: () => lastUuid,
    getOutbox: () => app.database.read(selectOutboxEntries),
    getReports,
    async getReport(clientId: string): Promise<Report> {
      const report = (await getReports()).find((candidate) => candidate.clientId === clientId);
      if (!report) throw new Error(`The phone has no report ${clientId}`);
      return report;
    },
  };
}
