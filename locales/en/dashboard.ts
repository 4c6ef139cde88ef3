export const dashboard = {
  empty: {
    description: "Figures, charts and activity appear here with the first report.",
    invite: "Invite your crew",
    import: "Import from a spreadsheet",
  },
  task: {
    overline: "Needs you next",
    viewerOverline: "Needs attention",
    triage: {
      title: { one: "1 new report to triage", other: "%{formattedCount} new reports to triage" },
      urgent: "%{formattedCount} urgent",
      oldest: "oldest: %{age}",
      action: "Start triage",
    },
    overdue: {
      title: { one: "1 report is overdue", other: "%{formattedCount} reports are overdue" },
      description: "Not completed by the due date",
      action: "Show overdue work",
    },
    verify: {
      title: { one: "1 job to verify", other: "%{formattedCount} jobs to verify" },
      description: "Completed, and waiting to be closed",
      action: "Verify work",
    },
    plan: {
      title: { one: "1 report to plan", other: "%{formattedCount} reports to plan" },
      description: "Inspected, and waiting for a day and a person",
      action: "Open week plan",
    },
    none: {
      overline: "On schedule",
      title: "Nothing is overdue",
      description: {
        one: "1 job completed this week",
        other: "%{formattedCount} jobs completed this week",
      },
    },
  },
  counter: {
    openCount: "Open",
    inProgressCount: "In progress",
    overdueCount: "Overdue",
    completedThisWeekCount: "Completed this week",
  },
  trend: {
    title: "Last 30 days",
    created: "Created",
    completed: "Completed",
    summary: "Last 30 days: %{created} created, %{completed} completed",
    readout: "%{day}: %{created} created, %{completed} completed",
    showTotals: "Totals",
  },
  categories: "Reports by category",
  projects: { title: "Projects", seeAll: "See all", empty: "No active projects." },
  activity: {
    title: "Activity",
    empty: "Nothing has happened yet.",
    report_created: "reported",
    comment_added: "commented on",
    project_created: "created the project",
    member_joined: "joined the team",
    returned: "sent back",
    status: {
      new: "reopened",
      inspected: "inspected",
      planned: "planned",
      in_progress: "started",
      completed: "completed",
      closed: "closed",
      rejected: "rejected",
    },
  },
};
