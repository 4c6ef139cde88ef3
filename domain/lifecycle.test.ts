import { findBeforeAndAfter, getLifecycleAction, isForwardTransition } from "@/domain/lifecycle";

const TRANSITION_CASES = [
  { from: "new", to: "inspected", action: "inspect", isForward: true },
  { from: "inspected", to: "planned", action: "plan", isForward: true },
  { from: "planned", to: "in_progress", action: "start", isForward: true },
  { from: "in_progress", to: "completed", action: "complete", isForward: true },
  { from: "completed", to: "closed", action: "close", isForward: true },
  { from: "new", to: "rejected", action: "reject", isForward: false },
  { from: "completed", to: "in_progress", action: "return", isForward: false },
  { from: "closed", to: "new", action: "reopen", isForward: false },
  { from: "rejected", to: "new", action: "reopen", isForward: false },
] as const;

test.each(TRANSITION_CASES)("$from to $to is the action $action", ({ from, to, action }) => {
  expect(getLifecycleAction({ from, to })).toBe(action);
});

test.each(TRANSITION_CASES)("$from to $to is forward: $isForward", ({ from, to, isForward }) => {
  expect(isForwardTransition({ from, to })).toBe(isForward);
});

test("the comparison pairs the first before photo with the latest after photo", () => {
  const photos = (["before", "before", "after", "after"] as const).map((stage, index) => ({
    stage,
    index,
  }));

  expect(findBeforeAndAfter(photos)?.map((photo) => photo.index)).toEqual([0, 3]);
});

test.each(["before", "after"] as const)("%s photos alone give no comparison", (stage) => {
  expect(findBeforeAndAfter([{ stage }, { stage }])).toBeNull();
});
