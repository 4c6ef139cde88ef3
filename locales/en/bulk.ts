export const bulk = {
  select: "Select",
  selectAll: "Select all",
  selectNone: "Select none",
  selectedCount: "%{count} selected",
  triage: {
    one: "Triage 1 report",
    other: "Triage %{count} reports",
  },
  unchanged: "Leave as it is",
  saveAndPlan: "Save and plan",
  saveOnly: "Save without planning",
  lockedCount: {
    one: "1 report is closed or rejected and stays as it is.",
    other: "%{count} reports are closed or rejected and stay as they are.",
  },
  planned: {
    one: "1 report planned",
    other: "%{count} reports planned",
  },
  updated: {
    one: "1 report updated",
    other: "%{count} reports updated",
  },
  tooMany: "Select up to %{limit} reports at a time. Narrow the list with a filter first.",
};
