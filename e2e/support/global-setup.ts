import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { isBackendRunning, startBackend } from "@/e2e/support/backend";
import { API_URL, BUNDLE_DIRECTORY, PORTS } from "@/e2e/support/environment";

async function exportPreview(): Promise<void> {
  const options = ["--platform=web", "--no-minify", `--output-dir=${BUNDLE_DIRECTORY}`];
  await promisify(execFile)("npx", ["expo", "export", "dev", ...options]);
}

/** Returns the teardown. A backend from `npm run e2e:backend` is reused and left running. */
export default async function setUpTests(): Promise<(() => Promise<void>) | undefined> {
  if (!process.env.E2E_REUSE_BUNDLE) await exportPreview();
  if (await isBackendRunning(API_URL)) return undefined;
  return (await startBackend({ api: PORTS.api, smtp: PORTS.smtp })).stop;
}
