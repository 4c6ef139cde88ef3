import { useState } from "react";

import { downloadExportFile, type ExportedReport, fetchExportedReports } from "@/api/exports";
import { fetchPdfImages, type PdfImages } from "@/api/pdf-images";
import { type ExportFilters, type ExportFormat, splitIntoParts } from "@/domain/export-filters";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useDevice } from "@/hooks/use-device";
import { useMemberSession } from "@/hooks/use-member-session";
import { useToday } from "@/hooks/use-today";
import { type Transfer, type TransferControls, useTransfer } from "@/hooks/use-transfer";
import { useLanguage, useTranslation } from "@/hooks/use-translation";

const MIME_TYPES = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  geojson: "application/geo+json",
};

export type PdfContent = PdfImages & { parts: ExportedReport[][]; partIndex: number };

export type Export = {
  transfer: Transfer;
  /** Set when a PDF needs several parts, each of which `sharePdfPart` then makes. */
  pdfParts: ExportedReport[][] | null;
  start: (format: ExportFormat) => void;
  sharePdfPart: (parts: ExportedReport[][], partIndex: number) => void;
  close: () => void;
};

/** Makes the export of `filters` and hands it to the share sheet. */
export function useExport(
  filters: ExportFilters,
  renderPdfHtml: (content: PdfContent) => string,
): Export {
  const t = useTranslation();
  const { api } = useMemberSession();
  const { organisation } = useCurrentMember();
  const { files, sharing, system } = useDevice();
  const transfer = useTransfer();
  const [pdfParts, setPdfParts] = useState<ExportedReport[][] | null>(null);
  const query = { ...filters, language: useLanguage() };
  const baseName = `${t("exports.fileName")}-${useToday()}`;

  async function shareDataFile(format: keyof typeof MIME_TYPES, controls: TransferControls) {
    const decimalSeparator = system.getLocale().decimalSeparator === "," ? "comma" : "point";
    const params = { ...query, format, decimalSeparator } as const;
    const content = await downloadExportFile(api, params, controls.signal, controls.onProgress);
    const name = `${baseName}.${format}`;
    const uri = await files.writeTemporary(name, content);
    await sharing.shareFile({ uri, name, mimeType: MIME_TYPES[format] });
  }

  async function sharePdf(
    parts: ExportedReport[][],
    partIndex: number,
    { signal, onProgress }: TransferControls,
  ) {
    const reports = parts[partIndex] ?? [];
    const images = await fetchPdfImages(api, reports, organisation.logoUrl, signal, onProgress);
    onProgress(1);
    const suffix = parts.length > 1 ? `-${t("exports.partFileName")}-${partIndex + 1}` : "";
    const html = renderPdfHtml({ ...images, parts, partIndex });
    const file = await sharing.printToPdf(html, `${baseName}${suffix}.pdf`);
    if (!signal.aborted) await sharing.shareFile(file);
  }

  async function startPdf(controls: TransferControls) {
    const parts = splitIntoParts(await fetchExportedReports(api, query, controls.signal));
    if (parts.length > 1) setPdfParts(parts);
    else await sharePdf(parts, 0, controls);
  }

  return {
    transfer,
    pdfParts,
    start: (format) =>
      transfer.run((controls) =>
        format === "pdf" ? startPdf(controls) : shareDataFile(format, controls),
      ),
    sharePdfPart: (parts, partIndex) =>
      transfer.run((controls) => sharePdf(parts, partIndex, controls)),
    close: () => {
      transfer.reset();
      setPdfParts(null);
    },
  };
}
