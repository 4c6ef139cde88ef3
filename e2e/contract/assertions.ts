import { setTimeout as sleep } from "node:timers/promises";

import type { Schemas } from "@/domain/types";
import { listMail, type Mail } from "@/e2e/support/inbox";

const POLL_INTERVAL_MS = 100;

/** Waits for the recipient's mail with that zero-based `index`. */
export async function pollForMail(apiUrl: string, to: string, index = 0): Promise<Mail> {
  for (;;) {
    const mail = (await listMail(apiUrl, to))[index];
    if (mail) return mail;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** `request` is a `TestApi` call. */
export function expectRefusal(
  request: Promise<unknown>,
  status: number,
  code: Schemas["ErrorCode"],
): Promise<void> {
  return expect(request).rejects.toThrow(`answered ${status}: {"code":"${code}"`);
}
