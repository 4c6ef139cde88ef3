import type { bulk as source } from "@/locales/en/bulk";

export const bulk: typeof source = {
  select: "Kiezen",
  selectAll: "Alles",
  selectNone: "Niets",
  selectedCount: "%{count} gekozen",
  triage: {
    one: "1 melding beoordelen",
    other: "%{count} meldingen beoordelen",
  },
  unchanged: "Niet wijzigen",
  saveAndPlan: "Opslaan en inplannen",
  saveOnly: "Opslaan zonder inplannen",
  lockedCount: {
    one: "1 melding is gesloten of afgewezen en blijft ongewijzigd.",
    other: "%{count} meldingen zijn gesloten of afgewezen en blijven ongewijzigd.",
  },
  planned: {
    one: "1 melding ingepland",
    other: "%{count} meldingen ingepland",
  },
  updated: {
    one: "1 melding bijgewerkt",
    other: "%{count} meldingen bijgewerkt",
  },
  tooMany: "Selecteer maximaal %{limit} meldingen tegelijk. Beperk de lijst eerst met een filter.",
};
