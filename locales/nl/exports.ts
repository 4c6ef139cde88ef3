import type { exportText as source } from "@/locales/en/exports";

export const exportText: typeof source = {
  periodLabel: "Periode",
  period: {
    all: "Alles tot nu toe",
    thisWeek: "Deze week",
    thisMonth: "Deze maand",
    lastMonth: "Vorige maand",
    thisYear: "Dit jaar",
    custom: "Datums kiezen",
  },
  startDate: "Van",
  endDate: "Tot en met",
  reversedRange: "Deze datum ligt voor de begindatum.",
  dateBasisLabel: "Selecteer meldingen op datum",
  dateBasis: { created: "Gemeld", completed: "Gereed" },
  allProjects: "Alle projecten",
  allStatuses: "Alle statussen",
  formatLabel: "Bestandstype",
  format: {
    pdf: "PDF",
    pdfHint: "Met foto's, voor de opdrachtgever",
    xlsx: "Excel",
    xlsxHint: "Om te sorteren en te rekenen",
    csv: "CSV",
    csvHint: "Voor andere systemen",
    geojson: "GeoJSON",
    geojsonHint: "Punten voor QGIS of ArcGIS",
  },
  export: "Exporteren",
  exportCount: { one: "1 melding exporteren", other: "%{formattedCount} meldingen exporteren" },
  preparing: "Bestand maken…",
  noMatch:
    "Geen meldingen gevonden. Kies een andere periode, een ander project of een andere status.",
  overLimit:
    "Er zijn %{formattedCount} meldingen en in een export passen er %{limit}. Kies een kortere periode of één project.",
  offline: "Je bent offline. Voor exporteren is verbinding nodig.",
  partsTitle: "Deze PDF heeft %{partCount} delen",
  partsHint:
    "Elk deel bevat maximaal %{limit} meldingen. Tik op een deel om het te maken en te versturen.",
  part: "Deel %{number} van %{partCount}",
  fileName: "meldingen",
  partFileName: "deel",
  pdf: {
    title: "Meldingenrapport",
    since: "Vanaf %{start}",
    until: "Tot en met %{end}",
    createdIn: "%{period}, op melddatum",
    completedIn: "%{period}, op gereeddatum",
    issued: "Opgemaakt",
    total: "Totaal",
  },
};
