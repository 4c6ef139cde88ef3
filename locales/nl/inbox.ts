import type { inbox as source } from "@/locales/en/inbox";

export const inbox: typeof source = {
  title: "Inbox",
  buttonWithUnread: "Inbox, %{count} ongelezen",
  unread: "Ongelezen",
  markAllRead: "Alles als gelezen markeren",
  emptyTitle: "Nog geen berichten",
  emptyDescription: "Hier zie je toewijzingen, reacties op je meldingen en teruggestuurd werk.",
  event: {
    assignment: "%{name} wees je werk toe",
    comment: "%{name} reageerde",
    work_returned: "%{name} stuurde je werk terug",
    urgent_report: "%{name} deed een spoedmelding",
  },
};
