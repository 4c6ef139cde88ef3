import type { errors as source } from "@/locales/en/errors";

export const errors: typeof source = {
  unknown: "Er ging iets mis. Probeer het opnieuw.",
  network_unreachable: "Hiervoor is verbinding nodig. Probeer het opnieuw zodra je bereik hebt.",
  request_timeout: "De server gaf geen antwoord. Probeer het opnieuw.",
  unexpected_response:
    "De server is niet bereikbaar. Op wifi moet je misschien eerst inloggen op het netwerk.",
  bad_request: "De server kon dit niet lezen. Probeer het opnieuw.",
  unauthenticated: "Je bent uitgelogd. Log opnieuw in om verder te gaan.",
  forbidden: "Met jouw rol kan dit niet.",
  not_found: "Dit bestaat niet meer.",
  method_not_allowed: "De server ondersteunt dit niet. Werk de app bij.",
  payload_too_large: "Dit is te groot om te versturen.",
  validation_failed: "De server heeft niet alle gegevens geaccepteerd.",
  rate_limited: "Te veel pogingen. Wacht een paar minuten en probeer het opnieuw.",
  service_unavailable: "De server heeft het druk. Probeer het zo opnieuw.",
  membership_required: "Je bent geen lid van een organisatie.",
  code_incorrect: "Die code klopt niet. Controleer de e-mail en probeer het opnieuw.",
  code_expired: "Die code is verlopen. Vraag een nieuwe aan.",
  passkey_invalid:
    "De passkey kon niet worden gecontroleerd. Probeer het opnieuw of gebruik een code.",
  passkey_unknown: "Deze passkey is uit je account verwijderd. Log in met een code.",
  passkey_limit_reached: "Je hebt het maximale aantal passkeys. Verwijder er eerst een.",
  organisation_deletion_unconfirmed: "Je bent het enige actieve lid van je organisatie.",
  already_member: "Dit e-mailadres is al lid van een organisatie.",
  last_admin:
    "De organisatie heeft minstens één actieve beheerder nodig. Maak eerst iemand anders beheerder.",
  member_disabled: "Deze collega is gedeactiveerd. Activeer het account via het profiel.",
  invitation_not_found: "Deze uitnodiging is ingetrokken of vervangen.",
  invitation_expired: "Deze uitnodiging is verlopen. Vraag je beheerder om hem opnieuw te sturen.",
  invitation_used: "Deze uitnodiging is al gebruikt.",
  report_locked:
    "Deze melding is gesloten of afgewezen, dus de gegevens kunnen niet meer worden gewijzigd.",
  photo_limit_reached: "Deze melding heeft al 10 foto's.",
  invalid_image: "Dit bestand is geen foto die Berm kan lezen.",
  photo_not_stored:
    "De foto is niet toegevoegd. Maak ruimte vrij op je telefoon en probeer het opnieuw.",
  photo_file_missing: "De foto staat niet meer op deze telefoon.",
  earlier_transition_failed: "Een eerdere statuswijziging is niet doorgevoerd.",
  status_conflict: "Iemand anders heeft de status al gewijzigd.",
  export_too_large:
    "In een export passen 5.000 meldingen. Kies een kortere periode of één project.",
  import_too_large:
    "Dit bestand is te groot. Splits het in bestanden van maximaal 20.000 rijen en 20 MB.",
  import_unreadable:
    "Berm kan dit bestand niet lezen. Sla het op als Excel (.xlsx) of CSV, zonder wachtwoord.",
  import_malformed_row: "In een rij van dit bestand staat een los aanhalingsteken.",
  import_empty: "Dit bestand heeft geen rijen onder de kopregel.",
  project_code_taken: "Een ander project heeft deze code al.",
  location_sharing_disabled: "Locatie delen staat uit.",
};
