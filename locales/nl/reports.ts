import type { reports as source } from "@/locales/en/reports";

export const reports: typeof source = {
  searchPlaceholder: "Zoek titel of nummer",
  newReport: "Nieuwe melding",
  createReport: "Melding maken",
  count: {
    one: "1 melding",
    other: "%{formattedCount} meldingen",
  },
  emptyTitle: "Nog geen meldingen",
  emptyDescription: "Zie je schade of werk? Meld het, met of zonder bereik.",
  noMatchTitle: "Geen meldingen gevonden",
  noMatchDescription: "Probeer andere woorden of minder filters.",
  due: {
    overdue: {
      one: "1 dag te laat",
      other: "%{count} dagen te laat",
    },
    today: "Vandaag",
    on: "Uiterlijk %{date}",
  },
  filter: {
    title: "Filters",
    activeCount: "Filters, %{count} actief",
    assignedToMe: "Aan mij toegewezen",
    overdue: "Te laat",
    completedThisWeek: "Deze week gereed",
    any: "Alle",
    period: "Planning",
  },
  sort: {
    title: "Sorteren op",
    newest: "Nieuwste",
    priority: "Prioriteit",
    due_date: "Einddatum",
    nearest: "Dichtstbij",
  },
  agenda: {
    nextJob: "Je volgende klus",
    currentJob: "Klus in uitvoering",
    openJob: "Klus openen",
    overdue: "Te laat",
    today: "Vandaag",
    later: "Later",
    undated: "Nog geen datum",
    showFinished: "Afgerond werk tonen",
    emptyTitle: "Geen open klussen",
    emptyDescription: "Werk dat aan jou is toegewezen, verschijnt hier.",
  },
};
