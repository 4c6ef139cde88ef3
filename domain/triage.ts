import type { ReportStatus } from "@/domain/types";

export type StatusStep = { from: ReportStatus; to: ReportStatus };

const STEPS_TO_PLANNED: StatusStep[] = [
  { from: "new", to: "inspected" },
  { from: "inspected", to: "planned" },
];

/** The transitions that take a report from `status` to planned; none when it is there or beyond. */
export function getStepsToPlanned(status: ReportStatus): StatusStep[] {
  const firstIndex = STEPS_TO_PLANNED.findIndex((step) => step.from === status);
  return firstIndex === -1 ? [] : STEPS_TO_PLANNED.slice(firstIndex);
}
