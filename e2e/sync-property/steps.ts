import fc from "fast-check";

import type { Fault } from "@/dev/testing/faulty-network";

export const PHONE_COUNT = 3;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export type UserAction = "create" | "edit" | "comment" | "photo" | "photo_removal" | "status";

export type Step = { phoneIndex: number } & (
  | { type: "act"; action: UserAction; choice: number }
  /** The faults hit the phone's next requests in order; `undefined` lets one through. */
  | { type: "connect"; faults: (Fault | undefined)[]; isAwaited: boolean }
  | { type: "set_clock"; errorMs: number }
  | { type: "disconnect" | "restart" | "expire_token" }
);

const phoneIndex = fc.nat(PHONE_COUNT - 1);

const fault = fc.constantFrom<Fault | undefined>(
  undefined,
  undefined,
  undefined,
  "lost_response",
  "lost_response",
  "dropped_request",
  "timeout",
  "captive_portal",
  { status: 503, code: "service_unavailable" },
);

const actStep = fc.record({
  type: fc.constant("act"),
  phoneIndex,
  action: fc.constantFrom("create", "edit", "comment", "photo", "photo_removal", "status"),
  choice: fc.nat(11),
});
const connectStep = fc.record({
  type: fc.constant("connect"),
  phoneIndex,
  faults: fc.array(fault, { maxLength: 8 }),
  isAwaited: fc.boolean(),
});
const clockStep = fc.record({
  type: fc.constant("set_clock"),
  phoneIndex,
  errorMs: fc.constantFrom(0, YEAR_MS, -YEAR_MS),
});
const interruptionStep = fc.record({
  type: fc.constantFrom("disconnect", "restart", "expire_token"),
  phoneIndex,
});

export const stepSequence: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    { arbitrary: actStep, weight: 12 },
    { arbitrary: connectStep, weight: 6 },
    { arbitrary: interruptionStep, weight: 4 },
    { arbitrary: clockStep, weight: 1 },
  ),
  { maxLength: 50, size: "max" },
);
