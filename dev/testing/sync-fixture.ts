import { createInMemoryServer, type InMemoryServer } from "@/dev/in-memory-server/server";
import { type Fault, isWrite, type NetworkRequest } from "@/dev/testing/faulty-network";
import { launchTestPhone, type TestPhone } from "@/dev/testing/test-phone";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MONDAY_MORNING = "2027-03-08T08:00:00.000Z";
export const SERVICE_UNAVAILABLE: Fault = { status: 503, code: "service_unavailable" };

/** Advances the fake clock, and runs all background work that becomes due. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a phone that has synced once and is now offline. */
export async function addPhone(server: InMemoryServer, userId: string): Promise<TestPhone> {
  const phone = await launchTestPhone({
    server: server.adapter,
    apiUrl: "http://berm.test",
    userId,
    tokens: server.issueTokens(userId),
  });
  await phone.goOnline();
  await advanceTime();
  await phone.goOffline();
  return phone;
}

/** Starts a fake clock, a server with one report, and an offline phone that has that report. */
export async function setUpSync() {
  jest.useFakeTimers({ now: new Date(MONDAY_MORNING) });
  jest.clearAllTimers();
  const server = createInMemoryServer();
  const report = server.addReport();
  return { server, report, phone: await addPhone(server, "amira") };
}

/** Takes the phone online on a network with the given faults, and lets the sync run. */
export async function connectWithFaults(
  phone: TestPhone,
  getFault: (request: NetworkRequest) => Fault | undefined,
): Promise<void> {
  phone.network.getFault = getFault;
  await phone.engine.setConnectivity(true);
  await advanceTime();
}

export function failWrites(fault: Fault): (request: NetworkRequest) => Fault | undefined {
  return (request) => (isWrite(request) ? fault : undefined);
}

/** Holds back the responses to matching requests until the returned function is called. */
export function holdResponses(
  phone: TestPhone,
  isHeld: (request: NetworkRequest) => boolean,
): () => Promise<void> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  phone.network.delayResponse = (request) => (isHeld(request) ? released : undefined);
  return () => {
    release();
    return advanceTime();
  };
}
