import type { organisation as source } from "@/locales/en/organisation";

export const organisation: typeof source = {
  offline: "Je bent offline. Om deze instellingen te wijzigen heb je verbinding nodig.",
  name: "Naam",
  rename: "Naam wijzigen",
  nameHint: "Staat in de app, in uitnodigingen en op exports.",
  timeZone: "Tijdzone",
  timeZoneHint: "Bepaalt wanneer een dag begint voor de planning, het overzicht en exports.",
  mapCenter: "Middelpunt van de kaart",
  mapCenterHint: "Hier opent de kaart zonder locatie",
  locationSharing: "Locatie delen",
  locationSharingHint:
    "Teamleden kunnen hun positie tonen zolang Berm open is. Uitzetten wist alle posities.",
  logo: {
    title: "Logo",
    hint: "Staat op je PDF-exports",
    choose: "Logo kiezen",
    replace: "Logo vervangen",
    remove: "Logo verwijderen",
    removeConsequence: "Op nieuwe PDF-exports staat dan alleen de naam van je organisatie.",
    removeConfirm: "Verwijderen",
    permissionDenied: "Berm heeft toegang tot je foto's nodig voor het logo. Open instellingen",
  },
};
