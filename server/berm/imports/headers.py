"""Suggests which column holds which field, from English and Dutch headers."""

import re
import unicodedata

from berm.imports.schemas import ImportField

# Whole headers, best first. "Street ID" or "House number" must not become the reference, since
# rows that repeat a reference are refused.
HEADERS = {
    ImportField.REFERENCE: "id, number, nummer, report id, report number, melding id, "
    "meldingnummer, meldingsnummer, meldnummer, ticket, ticket id, ticket number, case id, "
    "case number, zaaknummer, request id, service request id, unique key, work order, werkbon, "
    "reference, referentie, kenmerk, ref, nr, no",
    ImportField.TITLE: "title, titel, subject, onderwerp, summary, samenvatting, "
    "short description, korte omschrijving, melding, issue, problem, probleem, defect, gebrek",
    ImportField.DESCRIPTION: "description, omschrijving, beschrijving, toelichting, details, "
    "notes, note, remarks, comments, comment, opmerkingen, opmerking, notitie",
    ImportField.CATEGORY: "category, categorie, hoofdcategorie, type, soort, discipline, vakgebied",
    ImportField.PRIORITY: "priority, prioriteit, prio, urgency, urgentie, severity, ernst",
    ImportField.STATUS: "status, voortgang, fase",
    ImportField.LAT: "latitude, lat, breedtegraad, noorderbreedte, y",
    ImportField.LNG: "longitude, lng, lon, long, lengtegraad, oosterlengte, x",
    ImportField.CREATED_AT: "created, created at, created on, created date, date created, "
    "reported, reported on, date reported, opened, gemeld op, gemeld, melddatum, meldingsdatum, "
    "datum melding, aangemaakt, aangemaakt op, aanmaakdatum, date, datum, timestamp",
    ImportField.DUE_DATE: "due date, due, deadline, target date, einddatum, streefdatum, "
    "vervaldatum, uiterste datum, uiterlijk, plandatum",
    ImportField.COMPLETED_AT: "completed, completed at, completed on, completed date, "
    "date completed, closed date, date closed, gereed op, gereed, datum gereed, afgerond, "
    "afgerond op, afgehandeld op, voltooid op",
}
# Single words of a header, such as "dtTime" or "GPS latitude", for fields that HEADERS left open.
KEYWORDS = {
    ImportField.LAT: "latitude lat breedtegraad",
    ImportField.LNG: "longitude lng lon lengtegraad",
    ImportField.CREATED_AT: "date datum time tijdstip",
    ImportField.TITLE: "title titel location locatie address adres straat name naam",
}


def split_words(text: str) -> list[str]:
    """Split on punctuation and camelCase, without case or accents."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return [word.lower() for word in re.findall(r"[A-Z]?[a-z]+|[A-Z]+(?![a-z])|\d+", ascii_text)]


def normalise_text(text: str) -> str:
    return "".join(split_words(text))


def suggest_columns(headers: list[str]) -> dict[ImportField, int]:
    columns: dict[ImportField, int] = {}

    def assign_first_free(field: ImportField, indexes: list[int]) -> None:
        free_indexes = [index for index in indexes if index not in columns.values()]
        if free_indexes:
            columns.setdefault(field, free_indexes[0])

    names = [normalise_text(header) for header in headers]
    for field, synonyms in HEADERS.items():
        for synonym in synonyms.replace(" ", "").split(","):
            assign_first_free(field, [index for index, name in enumerate(names) if name == synonym])

    if ImportField.TITLE not in columns and ImportField.DESCRIPTION in columns:
        columns[ImportField.TITLE] = columns.pop(ImportField.DESCRIPTION)

    word_lists = [split_words(header) for header in headers]
    for field, keywords in KEYWORDS.items():
        for keyword in keywords.split():
            assign_first_free(
                field, [index for index, words in enumerate(word_lists) if keyword in words]
            )
    return columns
