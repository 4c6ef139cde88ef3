import type { sync as source } from "@/locales/en/sync";

export const sync: typeof source = {
  status: "Synchronisatie",
  pendingTitle: {
    one: "1 wijziging nog niet verzonden",
    other: "%{count} wijzigingen nog niet verzonden",
  },
  syncedTitle: "Alles is verzonden",
  safe: "Veilig op deze telefoon.",
  lastSynced: "Laatst bijgewerkt: %{time}.",
  neverSynced: "Nog niet bijgewerkt.",
  syncNow: "Nu synchroniseren",
  offline: "Offline · je kunt gewoon doorwerken",
  offlineChanges: {
    one: "Offline · 1 wijziging staat op deze telefoon",
    other: "Offline · %{count} wijzigingen staan op deze telefoon",
  },
  failedChanges: {
    one: "1 wijziging kon niet worden verzonden",
    other: "%{count} wijzigingen konden niet worden verzonden",
  },
  backfill: "Meldingen ophalen · %{percent}%",
  moreReports: {
    one: "En nog 1",
    other: "En nog %{count}",
  },
  kind: {
    report: "Nieuwe melding",
    report_update: "Wijziging",
    status: "Statuswijziging",
    comment: "Reactie",
    photo: "Foto",
    photo_removal: "Foto verwijderen",
  },
  photoProgress: "Foto's · %{sent} van %{total} verzonden",
  waiting: "wacht op verbinding",
  sending: "wordt verzonden",
  retrying: "wordt opnieuw geprobeerd",
  correct: "Aanpassen",
  retry: "Opnieuw",
  discardTitle: "Deze wijziging weggooien?",
  discardDescription:
    "Deze wijziging staat alleen op deze telefoon en kan niet worden teruggehaald.",
  discardReportTitle: "Deze melding weggooien?",
  discardReportDescription:
    "De melding, met foto's en reacties, staat alleen op deze telefoon en kan niet worden teruggehaald.",
  notice: {
    change_failed:
      "%{report}: je wijziging kon niet worden verzonden. Die blijft op deze telefoon staan.",
    noteKept: "Je toelichting staat bij de niet-verzonden wijzigingen.",
    edit_superseded:
      "%{report}: iemand heeft ‘%{field}’ na jou gewijzigd, dus die versie blijft staan.",
    assignee_unavailable:
      "%{report} is opgeslagen zonder de gekozen collega: die is niet meer beschikbaar.",
    status_conflict:
      "%{report}: iemand anders heeft de status al gewijzigd. Je ziet nu de laatste stand.",
  },
};
