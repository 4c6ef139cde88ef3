import type { settings as source } from "@/locales/en/settings";

export const settings: typeof source = {
  title: "Account",
  offline: "Offline · je kunt alleen thema en taal wijzigen",
  profile: {
    group: "Profiel",
    name: "Naam",
    changeName: "Naam wijzigen",
    nameSaved: "Naam opgeslagen",
    email: "E-mail",
  },
  notifications: {
    group: "Notificaties",
    assignments: "Toewijzingen",
    assignmentsHint: "Als een melding aan jou wordt toegewezen",
    comments: "Reacties",
    commentsHint: "Op meldingen die aan jou zijn toegewezen",
    denied: "Deze telefoon krijgt geen notificaties van Berm. Open instellingen",
  },
  location: {
    group: "Locatie",
    title: "Deel mijn locatie",
    hint: "Collega's zien je laatste positie op de kaart. Alleen verstuurd als Berm open is.",
    offForOrganisation: "Je organisatie heeft locatie delen uitgezet.",
    deniedTitle: "Berm kan je locatie niet zien",
    deniedDescription:
      "Geef Berm toegang tot je locatie in de instellingen van je telefoon en zet dit daarna aan.",
  },
  display: {
    group: "Deze telefoon",
    theme: "Thema",
    system: "Automatisch",
    light: "Licht",
    dark: "Donker",
    language: "Taal",
    languageHint: "Je e-mails en notificaties gebruiken deze taal ook.",
  },
  passkeys: {
    title: "Passkeys",
    hint: "Log in met je vingerafdruk of gezicht",
    emptyTitle: "Nog geen passkeys",
    emptyDescription:
      "Met een passkey log je in met je vingerafdruk, gezicht of schermvergrendeling, zonder op een code te wachten.",
    unsupported: "Deze telefoon ondersteunt geen passkeys.",
    add: "Passkey toevoegen",
    addedToast: "Passkey toegevoegd",
    refusedByPhone:
      "Geen passkey toegevoegd. Deze telefoon heeft er misschien al een, of mist een schermvergrendeling.",
    added: "Toegevoegd %{time}",
    lastUsed: "Laatst gebruikt %{time}",
    neverUsed: "Nog niet gebruikt",
    removeLabel: "Verwijder de passkey van %{time}",
    removeTitle: "Deze passkey verwijderen?",
    removeDescription: "Je kunt er niet meer mee inloggen. Inloggen met een code kan altijd.",
    remove: "Passkey verwijderen",
  },
  signOut: {
    action: "Uitloggen",
    title: "Uitloggen bij Berm?",
    description: "Om opnieuw in te loggen heb je verbinding nodig.",
    unsent: {
      one: "1 wijziging is nog niet verzonden. Die blijft op deze telefoon en wordt verzonden als je weer inlogt.",
      other:
        "%{count} wijzigingen zijn nog niet verzonden. Die blijven op deze telefoon en worden verzonden als je weer inlogt.",
    },
  },
  deletion: {
    action: "Account verwijderen",
    account: {
      title: "Je account verwijderen?",
      description:
        "Je naam en e-mailadres worden gewist. Je meldingen en reacties blijven staan, onder ‘Voormalig lid’. Dit kan niet ongedaan worden gemaakt.",
      confirm: "Mijn account verwijderen",
    },
    organisation: {
      title: "%{organisation} ook verwijderen?",
      description:
        "Je bent het enige actieve lid, dus de organisatie wordt met je account verwijderd: alle meldingen, foto's en projecten. Dit kan niet ongedaan worden gemaakt.",
      confirm: "Alles verwijderen",
    },
    unsent: {
      one: "1 niet-verzonden wijziging gaat verloren.",
      other: "%{count} niet-verzonden wijzigingen gaan verloren.",
    },
    typeName: "Typ de naam van de organisatie",
    nameMismatch: "Typ ‘%{organisation}’ om te bevestigen.",
    done: "Je account is verwijderd",
  },
};
