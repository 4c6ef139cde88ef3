// Free of Playwright imports, so that Jest can start the backend too.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { API_URL } from "@/e2e/support/environment";
import {
  hasServerPackages,
  MISSING_PACKAGES_MESSAGE,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from "@/scripts/server-python";

export type Backend = { apiUrl: string; stop: () => Promise<void> };
type BackendPorts = { api: number; smtp: number; preview?: number };

export const BACKEND_START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

export async function isBackendRunning(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/health`).catch(() => null);
  return response?.status === 204;
}

/** Starts the real API, worker and SMTP inbox on a temporary database; by default on free ports. */
export async function startBackend(ports?: BackendPorts): Promise<Backend> {
  if (!hasServerPackages()) throw new Error(MISSING_PACKAGES_MESSAGE);
  ports ??= { api: await findFreePort(), smtp: await findFreePort() };
  const portArguments = Object.entries(ports).map(([name, port]) => `--${name}-port=${port}`);
  const child = spawn(PYTHON_PATH, ["-m", "dev", "--temporary", ...portArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exit = once(child, "exit");
  const apiUrl = `http://localhost:${ports.api}`;

  async function stop(): Promise<void> {
    child.kill();
    await exit;
  }

  const deadline = Date.now() + BACKEND_START_TIMEOUT_MS;
  while (!(await isBackendRunning(apiUrl))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The backend did not start at ${apiUrl} (exit code ${child.exitCode})`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { apiUrl, stop };
}

/** Returns the backend of `npm run e2e:backend`, which `stop` leaves running, or else a new one. */
export async function reuseOrStartBackend(): Promise<Backend> {
  if (!(await isBackendRunning(API_URL))) return startBackend();
  return { apiUrl: API_URL, stop: async () => undefined };
}
