import { ImportSummary } from "@/components/imports/import-summary";
import { PreviewMap } from "@/components/imports/preview-map";
import { PreviewQuestions } from "@/components/imports/preview-questions";
import { CATEGORY_ICONS } from "@/components/reports/report-appearance";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Text } from "@/components/ui/text";
import type { ImportOptions, ImportPreview } from "@/domain/import-options";
import { useFormatters } from "@/hooks/use-formatters";
import { useTranslation } from "@/hooks/use-translation";

const EXAMPLE_COUNT = 3;

type PreviewStepProps = {
  preview: ImportPreview;
  options: ImportOptions;
  onAnswer: (options: ImportOptions) => void;
};

export function PreviewStep({ preview, options, onAnswer }: PreviewStepProps) {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { sampleReports, newCount, existingCount } = preview;
  return (
    <>
      <ImportSummary phase="preview" {...{ preview, newCount, existingCount }}>
        <PreviewQuestions preview={preview} options={options} onAnswer={onAnswer} />
        {sampleReports.length > 0 && <PreviewMap reports={sampleReports} />}
        {sampleReports.length < newCount + existingCount && (
          <Text variant="meta" tone="textSecondary">
            {t("imports.preview.sample", { sampleSize: sampleReports.length })}
          </Text>
        )}
      </ImportSummary>
      <ListGroup title={t("imports.preview.examples")}>
        {sampleReports.slice(0, EXAMPLE_COUNT).map((report) => (
          <ListRow
            key={report.rowNumber}
            icon={CATEGORY_ICONS[report.category]}
            title={report.title}
            description={[
              t(`common.category.${report.category}`),
              t(`common.priority.${report.priority}`),
              t(`common.status.${report.status}`),
              formatDate(report.createdOn),
            ].join(" · ")}
          />
        ))}
      </ListGroup>
    </>
  );
}
