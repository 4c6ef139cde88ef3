import clamp from "lodash/clamp";

const STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8];

/** Returns three round, whole ticks from 0 whose last is at least `maximum`. */
export function getAxisTicks(maximum: number): [number, number, number] {
  const minimumStep = Math.max(1, maximum / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = (STEP_FACTORS.find((factor) => factor * magnitude >= minimumStep) ?? 10) * magnitude;
  return [0, step, 2 * step];
}

/** Returns the index of the nearest of `pointCount` points that are spread evenly over `width`. */
export function getNearestPointIndex(x: number, width: number, pointCount: number): number {
  return clamp(Math.round((x / width) * (pointCount - 1)), 0, pointCount - 1);
}
