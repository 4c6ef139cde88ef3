export const inbox = {
  title: "Inbox",
  buttonWithUnread: "Inbox, %{count} unread",
  unread: "Unread",
  markAllRead: "Mark all as read",
  emptyTitle: "Nothing here yet",
  emptyDescription: "Assignments, comments on your reports and returned work appear here.",
  event: {
    assignment: "%{name} assigned you",
    comment: "%{name} commented",
    work_returned: "%{name} sent your work back",
    urgent_report: "%{name} made an urgent report",
  },
};
