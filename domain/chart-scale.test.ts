import { getAxisTicks, getNearestPointIndex } from "@/domain/chart-scale";

test.each([
  [0, [0, 1, 2]],
  [3, [0, 2, 4]],
  [12, [0, 6, 12]],
  [17, [0, 10, 20]],
  [4100, [0, 3000, 6000]],
])("the axis for a maximum of %d has the ticks %j", (maximum, expectedTicks) => {
  expect(getAxisTicks(maximum)).toEqual(expectedTicks);
});

test.each([
  [-20, 0],
  [104, 10],
  [400, 29],
])("a touch at x = %d selects point %d", (x, expectedIndex) => {
  expect(getNearestPointIndex(x, 290, 30)).toBe(expectedIndex);
});
