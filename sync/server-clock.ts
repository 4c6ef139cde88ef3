import { syncStateTable } from "@/database/key-values";
import type { SqliteConnection } from "@/device/sqlite";

// The Date header has whole seconds, and the server renews it once a second.
const DATE_HEADER_LAG_MS = 2000;

export type ClockSample = { sentTime: number; receivedTime: number; serverTime: number };

/** Returns zero for a device clock that agrees with the sample, since it is the more precise. */
export function estimateClockOffset({ sentTime, receivedTime, serverTime }: ClockSample): number {
  const isConsistent = serverTime >= sentTime - DATE_HEADER_LAG_MS && serverTime <= receivedTime;
  return isConsistent ? 0 : serverTime - receivedTime;
}

export async function storeClockSample(
  connection: SqliteConnection,
  sample: ClockSample,
): Promise<void> {
  if (Number.isNaN(sample.serverTime)) return;
  await syncStateTable.set(connection, "clockOffsetMs", estimateClockOffset(sample));
}

export async function toServerTime(
  connection: SqliteConnection,
  deviceTime: number,
): Promise<number> {
  return deviceTime + ((await syncStateTable.get(connection, "clockOffsetMs")) ?? 0);
}
