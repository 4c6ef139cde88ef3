import type { KeyValueStorage } from "@/device/key-value-storage";
import type { LocationService } from "@/device/location";
import type { Coordinates } from "@/domain/types";

export const POSITION_INTERVAL_MS = 2 * 60_000;

const SENT_AT_KEY = "position-sent-at";

export type PositionSenderOptions = {
  location: Pick<LocationService, "getCurrentFix">;
  /** Holds the time of the last send, so that the interval also spans restarts. */
  storage: KeyValueStorage;
  send: (coordinates: Coordinates) => Promise<void>;
};

/** Sends the phone's position at most once per interval, until the returned function is called. */
export function startPositionSender({
  location,
  storage,
  send,
}: PositionSenderOptions): () => void {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSend(delayMs: number): void {
    if (isStopped) return;
    timer = setTimeout(() => {
      // A missed position is not queued: by the next attempt it would be out of date.
      void Promise.allSettled([sendCurrentPosition()]).then(() =>
        scheduleSend(POSITION_INTERVAL_MS),
      );
    }, delayMs);
  }

  async function sendCurrentPosition(): Promise<void> {
    const fix = await location.getCurrentFix();
    if (isStopped) return;
    await storage.setItem(SENT_AT_KEY, String(Date.now()));
    await send(fix);
  }

  void storage.getItem(SENT_AT_KEY).then((sentAt) => {
    // The elapsed time is negative after the clock has been set back.
    const elapsedMs = Math.max(0, Date.now() - Number(sentAt));
    scheduleSend(Math.max(0, POSITION_INTERVAL_MS - elapsedMs));
  });

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
