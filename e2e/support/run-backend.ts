// Keeps a backend running between test runs, until it is interrupted.
import { startBackend } from "@/e2e/support/backend";
import { PORTS } from "@/e2e/support/environment";

void startBackend(PORTS).then(({ apiUrl, stop }) => {
  console.log(`The test backend runs at ${apiUrl} (process ${process.pid}).`);
  process.once("SIGINT", stop).once("SIGTERM", stop);
});
