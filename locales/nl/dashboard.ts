import type { dashboard as source } from "@/locales/en/dashboard";

export const dashboard: typeof source = {
  empty: {
    description: "Vanaf de eerste melding zie je hier cijfers, grafieken en activiteit.",
    invite: "Je team uitnodigen",
    import: "Spreadsheet importeren",
  },
  task: {
    overline: "Dit wacht op jou",
    viewerOverline: "Vraagt aandacht",
    triage: {
      title: { one: "1 nieuwe melding", other: "%{formattedCount} nieuwe meldingen" },
      urgent: "%{formattedCount} met spoed",
      oldest: "oudste: %{age}",
      action: "Beoordelen",
    },
    overdue: {
      title: { one: "1 melding is te laat", other: "%{formattedCount} meldingen zijn te laat" },
      description: "Niet gereed op de einddatum",
      action: "Achterstand bekijken",
    },
    verify: {
      title: { one: "1 klus te controleren", other: "%{formattedCount} klussen te controleren" },
      description: "Gereed gemeld, nog niet gesloten",
      action: "Werk controleren",
    },
    plan: {
      title: { one: "1 melding in te plannen", other: "%{formattedCount} meldingen in te plannen" },
      description: "Geïnspecteerd, wacht op een dag en een collega",
      action: "Naar weekplanning",
    },
    none: {
      overline: "Op schema",
      title: "Geen achterstand",
      description: {
        one: "1 klus gereed deze week",
        other: "%{formattedCount} klussen gereed deze week",
      },
    },
  },
  counter: {
    openCount: "Open",
    inProgressCount: "In uitvoering",
    overdueCount: "Te laat",
    completedThisWeekCount: "Gereed deze week",
  },
  trend: {
    title: "Laatste 30 dagen",
    created: "Gemeld",
    completed: "Gereed",
    summary: "Laatste 30 dagen: %{created} gemeld, %{completed} gereed",
    readout: "%{day}: %{created} gemeld, %{completed} gereed",
    showTotals: "Totalen",
  },
  categories: "Meldingen per categorie",
  projects: { title: "Projecten", seeAll: "Alles", empty: "Geen lopende projecten." },
  activity: {
    title: "Activiteit",
    empty: "Er is nog niets gebeurd.",
    report_created: "meldde",
    comment_added: "reageerde op",
    project_created: "maakte het project",
    member_joined: "kwam bij het team",
    returned: "vroeg herstel van",
    status: {
      new: "heropende",
      inspected: "inspecteerde",
      planned: "plande",
      in_progress: "begon aan",
      completed: "voltooide",
      closed: "sloot",
      rejected: "wees af:",
    },
  },
};
