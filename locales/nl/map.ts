import type { map as source } from "@/locales/en/map";

export const map: typeof source = {
  pin: "Pin",
  myLocation: "Mijn locatie",
  reportLabel: "%{number} %{title}, prioriteit %{priority}",
  clusterLabel: "%{reports}, hoogste prioriteit %{priority}",
  openReport: "Melding openen",
  nextAtSpot: "Volgende hier · %{position} van %{total}",
  empty: "Nog geen meldingen. Ze staan hier zodra iemand er een maakt.",
  emptyCreate: "Nog geen meldingen. Maak de eerste.",
  noMatch: "Geen meldingen gevonden. Wis de filters.",
  loading: "Meldingen downloaden…",
  activeFilters: "Filters · %{count}",
  team: {
    count: "%{count} buiten",
    title: "Buiten aan het werk",
    empty: "Niemand heeft de afgelopen 8 uur een positie gedeeld.",
    markerLabel: "%{name}, laatst gezien: %{age}",
    now: "nu",
    minutes: "%{minutes} min",
    hours: "%{hours} uur",
  },
  sharing: {
    shared: "Positie gedeeld",
    notShared: "Positie niet gedeeld",
    on: "Je deelt je positie zolang Berm open is.",
    off: "Je deelt je positie niet. Zet het aan in je account.",
    blocked: "Je positie wordt niet gedeeld, want Berm mag je locatie niet gebruiken.",
  },
  location: {
    denied: {
      title: "Berm mag je locatie niet gebruiken",
      description:
        "Sta locatie toe in de instellingen van je telefoon om te zien waar je bent. De kaart werkt ook zonder.",
    },
    unavailable: {
      title: "Je locatie is niet gevonden",
      description: "Controleer of locatie aanstaat, ga naar een open plek en probeer het opnieuw.",
    },
  },
  picker: {
    title: "Kies de locatie",
    placeHint: "Tik op de kaart om de pin te plaatsen.",
    moveHint: "Tik op de kaart, of houd de pin vast en sleep.",
    noPin: "Nog geen pin",
    confirm: "Locatie gebruiken",
  },
};
