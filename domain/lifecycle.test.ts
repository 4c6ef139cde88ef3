import { findBeforeAndAfter, getLifecycleAction, isForwardTransition } from "@/domain/lifecycle";

test.each([
  ["new", "inspected", "inspect", true],
  ["inspected", "planned", "plan", true],
  ["planned", "in_progress", "start", true],
  ["in_progress", "completed", "complete", true],
  ["completed", "closed", "close", true],
  ["new", "rejected", "reject", false],
  ["completed", "in_progress", "return", false],
  ["closed", "new", "reopen", false],
  ["rejected", "new", "reopen", false],
] as const)("%s to %s is the action %s, forward: %s", (from, to, action, isForward) => {
  const pair = { from, to };

  expect([getLifecycleAction(pair), isForwardTransition(pair)]).toEqual([action, isForward]);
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
