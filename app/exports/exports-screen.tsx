import { useState } from "react";

import { ExportAction } from "@/components/exports/export-action";
import { ExportFilterFields } from "@/components/exports/export-filter-fields";
import { renderPdfHtml } from "@/components/exports/pdf-document";
import { PdfPartsSheet } from "@/components/exports/pdf-parts-sheet";
import { Field } from "@/components/ui/field";
import { StackHeader } from "@/components/ui/header";
import { OptionList } from "@/components/ui/option-list";
import { ScrollScreen } from "@/components/ui/screen";
import { DEFAULT_EXPORT_FILTERS, type ExportFormat } from "@/domain/export-filters";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useExport } from "@/hooks/use-export";
import { useExportCount } from "@/hooks/use-export-count";
import { useProjectNames } from "@/hooks/use-projects";
import { useLanguage, useTranslation } from "@/hooks/use-translation";

const FORMATS = [
  { value: "pdf", icon: "document-text-outline", tint: "red" },
  { value: "xlsx", icon: "grid-outline", tint: "emerald" },
  { value: "csv", icon: "list-outline", tint: "blue" },
  { value: "geojson", icon: "map-outline", tint: "violet" },
] as const;

export function ExportsScreen() {
  const t = useTranslation();
  const language = useLanguage();
  const { organisation } = useCurrentMember();
  const getProjectName = useProjectNames();
  const [filters, setFilters] = useState(DEFAULT_EXPORT_FILTERS);
  const [format, setFormat] = useState<ExportFormat>("pdf");
  const countQuery = useExportCount(filters);
  const projectName = filters.projectId && getProjectName(filters.projectId);
  const { transfer, pdfParts, start, sharePdfPart, close } = useExport(filters, (content) =>
    renderPdfHtml(content, { language, organisation, filters, projectName, now: new Date() }),
  );

  const formatOptions = FORMATS.map((option) => ({
    ...option,
    label: t(`exports.format.${option.value}`),
    description: t(`exports.format.${option.value}Hint`),
  }));

  return (
    <ScrollScreen
      header={<StackHeader title={t("common.more.exports")} />}
      footer={
        !pdfParts && (
          <ExportAction
            countQuery={countQuery}
            transfer={transfer}
            onExport={() => start(format)}
          />
        )
      }
    >
      <ExportFilterFields
        filters={filters}
        onChange={(changes) => {
          transfer.reset();
          setFilters({ ...filters, ...changes });
        }}
      />
      <Field label={t("exports.formatLabel")}>
        <OptionList
          role="radio"
          options={formatOptions}
          selectedValues={[format]}
          onPress={setFormat}
        />
      </Field>
      {pdfParts && (
        <PdfPartsSheet
          parts={pdfParts}
          transfer={transfer}
          onShare={sharePdfPart}
          onClose={close}
        />
      )}
    </ScrollScreen>
  );
}
