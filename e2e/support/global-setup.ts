import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { isBackendRunning, startBackend } from "@/e2e/support/backend";
import { API_URL, PORTS, PREVIEW_DIRECTORY } from "@/e2e/support/environment";

export async function exportPreview(...options: string[]): Promise<void> {
  if (process.env.E2E_REUSE_BUNDLE) return;
  await promisify(execFile)("npx", ["expo", "export", "--platform", "web", ...options], {
    cwd: PREVIEW_DIRECTORY,
  });
}

/** Returns the teardown. A backend from `npm run e2e:backend` is reused and left running. */
export default async function setUpTests(): Promise<(() => Promise<void>) | undefined> {
  await exportPreview("--no-minify");
  if (await isBackendRunning(API_URL)) return undefined;
  return (await startBackend(PORTS)).stop;
}
