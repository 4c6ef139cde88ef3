import type { imports as source } from "@/locales/en/imports";

export const imports: typeof source = {
  step: { file: "Bestand", columns: "Kolommen", values: "Waarden", preview: "Controle" },
  next: "Volgende",
  offline: "Je bent offline. Voor importeren is verbinding nodig.",
  malformedRow:
    "In rij %{number} staat een los aanhalingsteken. Verbeter dat en kies het bestand opnieuw.",
  rowCount: { one: "1 rij", other: "%{formattedCount} rijen" },
  rowNumbers: { one: "Rij %{numbers}", other: "Rijen %{numbers}" },
  progress: {
    uploading: "Bestand versturen…",
    reading: "Rijen lezen…",
    importing: "Meldingen toevoegen…",
  },
  file: {
    overline: "Uit een spreadsheet",
    title: "Zet je openstaande werk in Berm",
    description:
      "Je controleert de kolommen en ziet een voorbeeld voordat er iets wordt toegevoegd.",
    pick: "Bestand kiezen",
    pickAnother: "Ander bestand kiezen",
    continue: "Verder met dit bestand",
    goodToKnow: "Goed om te weten",
    format: "Excel of CSV",
    formatHint: "Eén melding per rij, maximaal %{rowLimit} rijen en %{megabytes} MB.",
    coordinates: "Elke rij heeft coördinaten nodig",
    coordinatesHint: "Breedte- en lengtegraad, zoals 52,0907 en 5,1214.",
    repeat: "Niets dubbel",
    repeatHint: "Rijen die je al eerder hebt geïmporteerd, worden overgeslagen.",
  },
  field: {
    lat: "Breedtegraad",
    lng: "Lengtegraad",
    title: "Titel",
    description: "Omschrijving",
    reference: "Eigen kenmerk",
    category: "Categorie",
    priority: "Prioriteit",
    status: "Status",
    createdAt: "Gemeld op",
    dueDate: "Einddatum",
    completedAt: "Gereed op",
  },
  columns: {
    description: "Controleer wat er in welke kolom staat.",
    sheet: "Werkblad",
    choose: "Kies een kolom",
    none: "Niet in dit bestand",
    unnamed: "Kolom %{number}",
    example: "Bijvoorbeeld: %{example}",
    emptyColumn: "Deze kolom is leeg",
    required: "Berm heeft deze kolom nodig om meldingen op de kaart te zetten.",
  },
  values: {
    description: "Controleer wat de termen uit je bestand in Berm worden.",
    project: "Toevoegen aan project",
    titleLabel: "Titel voor rijen zonder titel",
    defaultTitle: "Geïmporteerde melding",
    titleLength: "Gebruik %{minimum} tot %{maximum} tekens.",
    otherRows: "Leeg of anders",
    default: "standaard",
    noColumn: "Staat niet in het bestand, dus dit geldt voor elke rij.",
    unrecognised: "niet herkend",
    unlisted: {
      one: "1 zeldzamere waarde staat er niet bij. Herkent Berm die niet, dan geldt de standaard.",
      other:
        "%{count} zeldzamere waarden staan er niet bij. Herkent Berm ze niet, dan geldt de standaard.",
    },
    showPreview: "Voorbeeld tonen",
  },
  questions: {
    open: "Beantwoord de vraag hierboven om verder te gaan.",
    swapped: "Breedte- en lengtegraad lijken verwisseld. Omdraaien?",
    swap: "Ja, draai ze om",
    keep: "Nee, laat ze zo",
    position: "Breedtegraad %{lat}, lengtegraad %{lng}",
    date: "Welke datum is %{text}?",
    dayFirst: "In dit bestand komt de dag eerst",
    monthFirst: "In dit bestand komt de maand eerst",
  },
  summary: {
    rows: { one: "1 rij in het bestand", other: "%{formattedCount} rijen in het bestand" },
    existing: "%{formattedCount} al in Berm",
    refused: "%{formattedCount} weggelaten",
    nothingNew: "Geen nieuwe meldingen",
    refusedTitle: "Weggelaten",
    adjustedTitle: "Meegenomen, met aanpassing",
  },
  preview: {
    overline: "Nog niets toegevoegd",
    title: { one: "1 nieuwe melding", other: "%{formattedCount} nieuwe meldingen" },
    map: "Kaart van de rijen in het bestand",
    sample: "De kaart toont een steekproef van %{sampleSize} rijen, met de buitenste erbij.",
    examples: "Voorbeelden",
    confirm: { one: "1 melding importeren", other: "%{formattedCount} meldingen importeren" },
  },
  result: {
    overline: "Import voltooid",
    title: { one: "1 melding toegevoegd", other: "%{formattedCount} meldingen toegevoegd" },
    showReports: "Meldingen tonen",
  },
  reason: {
    missing_coordinates: "Geen coördinaten",
    invalid_coordinates: "Coördinaten ongeldig",
    swapped_coordinates: "Coördinaten verwisseld",
    invalid_date: "Datum niet herkend",
    future_date: "Datum in de toekomst",
    date_before_creation: "Datum vóór de melding",
    text_too_long: "Tekst te lang",
    extra_cells: "Te veel cellen",
    repeated_reference: "Kenmerk dubbel",
    default_title: "Geen titel",
    shortened_title: "Lange titel",
  },
  advice: {
    missing_coordinates: "Vul de breedte- en lengtegraad in en importeer het bestand opnieuw.",
    invalid_coordinates:
      "Gebruik graden, zoals 52,0907 en 5,1214. RD-coördinaten worden niet gelezen.",
    swapped_coordinates:
      "In deze rijen staan breedte- en lengtegraad andersom dan in de rest. Verbeter ze en importeer het bestand opnieuw.",
    invalid_date: "Schrijf dag, maand en jaar, zoals 25-03-2027, en importeer het bestand opnieuw.",
    future_date:
      "Een melding kan niet na vandaag gemeld of gereed zijn. Verbeter de datum en importeer het bestand opnieuw.",
    date_before_creation:
      "De einddatum of gereeddatum ligt voor de melddatum. Verbeter die en importeer het bestand opnieuw.",
    text_too_long:
      "In een omschrijving passen 4.000 tekens en in een kenmerk 120. Kort de tekst in en importeer het bestand opnieuw.",
    extra_cells:
      "Deze rijen hebben meer cellen dan de kopregel, vaak door een komma of puntkomma in de tekst.",
    repeated_reference:
      "De eerste rij met elk kenmerk wordt geïmporteerd. Zijn dit aparte meldingen, ga dan terug en kies voor je eigen kenmerk een andere kolom, of geen.",
    default_title:
      "Deze rijen hebben geen bruikbare titel en krijgen de titel die je hebt gekozen.",
    shortened_title: "De titel wordt ingekort en de volledige tekst komt in de omschrijving.",
  },
};
