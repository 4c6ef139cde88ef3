import type { auth as source } from "@/locales/en/auth";

export const auth: typeof source = {
  tagline: "Meldingen voor weg- en waterbouw.\nMet of zonder bereik.",
  signIn: "Inloggen",
  email: "E-mailadres van je werk",
  emailHint: "Je krijgt een code van 6 cijfers. Geen wachtwoord nodig.",
  sendCode: "Code sturen",
  usePasskey: "Passkey gebruiken",
  passkeyUnavailable: "Deze telefoon heeft geen passkey die hier werkt. Log in met een code.",
  refused:
    "Je bent uitgelogd. Log opnieuw in om verder te gaan. Niet-verzonden werk blijft op deze telefoon.",
  retryInMinutes: {
    one: "Te veel pogingen. Probeer het over 1 minuut opnieuw.",
    other: "Te veel pogingen. Probeer het over %{count} minuten opnieuw.",
  },
  retryInHours: "Te veel pogingen. Probeer het over %{hours} uur opnieuw.",
  displayName: "Je naam",
  displayNameHint: "Collega's zien deze bij meldingen en reacties.",
  validation: {
    email: "Vul een e-mailadres in, zoals naam@bedrijf.nl.",
    countryRequired: "Kies een land.",
  },
  code: {
    title: "Kijk in je e-mail",
    sentTo: "Vul de code van 6 cijfers in die we stuurden naar",
    label: "Inlogcode",
    hint: "De code is %{minutes} minuten geldig. Nog niets ontvangen? Kijk in je spammap.",
    incorrect: {
      one: "Die code klopt niet. Je hebt nog 1 poging.",
      other: "Die code klopt niet. Je hebt nog %{count} pogingen.",
    },
    noAttemptsLeft: "Die code klopt niet, en dat was de laatste poging. Vraag een nieuwe code aan.",
    resend: "Nieuwe code sturen",
    resendIn: "Nieuwe code over %{seconds} s",
    resent: "Er is een nieuwe code onderweg",
  },
  organisation: {
    create: "Organisatie aanmaken",
    introduction:
      "Jij wordt de beheerder. Werkt je ploeg al met Berm? Vraag dan om een uitnodiging.",
    name: "Naam van de organisatie",
    country: "Land",
    countryPlaceholder: "Kies een land",
  },
  onboarding: {
    invited: "Je bent uitgenodigd",
    invitedAs: "Heeft je uitgenodigd als %{role}.",
    join: "Lid worden",
    joinNamed: "Lid worden van %{organisation}",
    noAccess: "Geen toegang",
    disabled: "%{organisation} heeft je account gedeactiveerd",
    disabledDescription:
      "Vraag een beheerder om het weer te activeren. Niet-verzonden werk blijft op deze telefoon.",
    otherOptions: "Andere opties",
    createInstead: "Eigen organisatie aanmaken",
    checkAgain: "Toegang controleren",
    checked: "Zojuist gecontroleerd",
    useOtherAddress: "Ander adres gebruiken",
  },
};
