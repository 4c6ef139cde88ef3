import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/app/app";
import { addMember } from "@/dev/in-memory-server/state";
import { FakeWebSocket } from "@/dev/testing/fake-web-socket";
import { createInertServices } from "@/dev/testing/inert-services";
import { SAMPLE_RESPONSES } from "@/dev/testing/sample-responses";
import { createSessionFixture } from "@/dev/testing/session-fixture";
import { advanceTime, MONDAY_MORNING, SECOND_MS } from "@/dev/testing/sync-fixture";
import type { DeviceServices } from "@/device/device-services";
import { DatePicker } from "@/device/native/date-picker";
import { Marker } from "@/device/native/map-marker";
import { MapView } from "@/device/native/map-view";
import type { Role } from "@/domain/types";

export type AppFixture = Awaited<ReturnType<typeof setUpApp>>;
type RenderedNode = string | { type: string; children: RenderedNode[] | null };

/** A phone's renderer rejects this text, while the browser and the test renderer accept it. */
function listTextOutsideText(node: RenderedNode): string[] {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(listTextOutsideText);
}

/** Runs the queries, animations and syncing that the last action started. */
export async function flushPendingWork(): Promise<void> {
  // React commits when `act` ends, and each commit may start the next query.
  for (let step = 0; step < 5; step++) await act(() => advanceTime(SECOND_MS / 5));
  expect([screen.toJSON() ?? []].flat().flatMap(listTextOutsideText)).toEqual([]);
}

/** Presses the last match, which is the topmost one when a sheet is open. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  const control = screen.getAllByRole(role, { name }).at(-1);
  if (!control) throw new Error(`No ${role} is named ${name}`);
  fireEvent.press(control);
  await flushPendingWork();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}

/** Starts a fake clock and a phone on the in-memory server, signed in as `role` when given. */
export async function setUpApp(role?: Role) {
  jest.useFakeTimers({ now: new Date(MONDAY_MORNING) });
  jest.clearAllTimers();
  FakeWebSocket.install();
  const phone = createSessionFixture(SAMPLE_RESPONSES);
  const { server, network } = phone;

  if (role) {
    addMember(server.state, { id: "amira", displayName: "Amira Haddad", role });
    const store = await phone.launchApp();
    await store.getState().startSignIn(server.issueTokens("amira"));
    phone.killApp();
  }

  const recordError = jest.fn();
  const device: DeviceServices = {
    ...phone.device,
    ...createInertServices(),
    map: { MapView, Marker },
    DatePicker,
    crashReporter: { recordError },
  };

  return {
    server,
    network,
    device,
    recordError,
    async launch(): Promise<void> {
      render(<App device={device} />);
      await flushPendingWork();
    },
    async setOnline(isOnline: boolean): Promise<void> {
      act(() => phone.setOnline(isOnline));
      await flushPendingWork();
    },
  };
}
