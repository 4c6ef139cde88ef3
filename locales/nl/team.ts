import type { team as source } from "@/locales/en/team";

export const team: typeof source = {
  title: "Team",
  profile: "Teamlid",
  you: "jij",
  search: "Zoek op naam of rol",
  noMatch: "Niemand gevonden",
  emptyTitle: "Je bent nog de enige",
  emptyDescription: "Nodig je ploeg uit om samen werk te melden en te plannen.",
  removed: "Deze collega zit niet meer in het team",
  backToTeam: "Terug naar het team",
  status: { invited: "Uitgenodigd", active: "Actief", disabled: "Inactief", expired: "Verlopen" },
  roleDescription: {
    admin: "Alles, ook het team en de instellingen",
    manager: "Leidt projecten, verdeelt werk en exporteert",
    inspector: "Meldt gebreken, keurt werk en sluit meldingen",
    planner: "Plant meldingen in op datum en persoon",
    field: "Voert toegewezen werk uit en meldt schade",
    viewer: "Bekijkt overzicht en kaart, en exporteert",
  },
  role: {
    title: "Rol",
    change: "Rol wijzigen",
    changed: "Rol gewijzigd in %{role}",
    yoursChanged: "Je rol is nu %{role}.",
    selfDemotion: "Je verliest je beheerrechten.",
  },
  invite: {
    title: "Iemand uitnodigen",
    email: "E-mailadres",
    emailHint: "Je collega krijgt een inloglink die %{days} dagen geldig is.",
    send: "Uitnodiging sturen",
    sent: "Uitnodiging gestuurd naar %{email}",
  },
  invitation: {
    title: "Uitnodiging",
    expires: "Geldig tot %{time}",
    expired: "Verlopen: %{time}",
    sentBy: "Gestuurd door %{name}",
    resend: "Opnieuw sturen",
    revoke: "Uitnodiging intrekken",
    revokeTitle: "Uitnodiging intrekken?",
    revokeConsequence:
      "De link voor %{email} werkt dan niet meer. Je kunt later opnieuw uitnodigen.",
    revokeConfirm: "Intrekken",
    revoked: "Uitnodiging ingetrokken",
  },
  work: {
    title: "Lopend werk",
    empty: "Geen lopend werk",
    all: "Alle toegewezen meldingen",
  },
  reassign: {
    action: "Lopend werk overdragen",
    title: {
      one: "1 lopende melding overdragen",
      other: "%{count} lopende meldingen overdragen",
    },
    done: { one: "1 melding overgedragen", other: "%{count} meldingen overgedragen" },
  },
  disable: {
    action: "Teamlid deactiveren",
    title: "%{name} deactiveren?",
    consequence:
      "Je collega wordt direct uitgelogd en kan niets meer zien of versturen. De meldingen blijven bewaard en je kunt dit terugdraaien.",
    keep: "Bij %{name} laten",
    confirm: "Deactiveren",
    done: "%{name} is gedeactiveerd",
  },
  enable: { action: "Teamlid activeren", done: "%{name} kan weer inloggen" },
  join: {
    title: "Uitnodiging",
    heading: "Word lid van %{organisation}",
    invitedBy: "Uitgenodigd door %{name}",
    email: "Je inlogadres",
    accept: "Uitnodiging accepteren",
    switchAccount:
      "Je bent ingelogd als %{email}. Als je accepteert, wordt dat account uitgelogd; niet-verzonden werk blijft op deze telefoon.",
    continue: "Verder naar Berm",
    refusal: {
      invitation_not_found: {
        title: "Deze link werkt niet meer",
        description:
          "De uitnodiging is ingetrokken of vervangen. Gebruik de nieuwste e-mail of vraag het je beheerder.",
      },
      invitation_expired: {
        title: "Deze uitnodiging is verlopen",
        description: "Vraag je beheerder om hem opnieuw te sturen.",
      },
      invitation_used: {
        title: "Deze uitnodiging is al gebruikt",
        description: "Voortaan log je in met je e-mailadres.",
      },
      already_member: {
        title: "Je hoort al bij een organisatie",
        description:
          "Een e-mailadres kan bij één organisatie tegelijk horen. Vraag een uitnodiging voor een ander adres.",
      },
    },
  },
};
