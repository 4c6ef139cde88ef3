import type { ExportedReport } from "@/api/exports";
import { TransferProgress } from "@/components/transfer-progress";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { REPORTS_PER_PDF } from "@/domain/export-filters";
import type { Transfer } from "@/hooks/use-transfer";
import { useTranslation } from "@/hooks/use-translation";

type PdfPartsSheetProps = {
  parts: ExportedReport[][];
  transfer: Transfer;
  onShare: (parts: ExportedReport[][], partIndex: number) => void;
  onClose: () => void;
};

export function PdfPartsSheet({ parts, transfer, onShare, onClose }: PdfPartsSheetProps) {
  const t = useTranslation();
  const { percent, error, reset } = transfer;
  const footer =
    percent === null ? (
      error && <ErrorBanner error={error} />
    ) : (
      <TransferProgress label={t("exports.preparing")} percent={percent} onCancel={reset} />
    );
  return (
    <Sheet
      title={t("exports.partsTitle", { partCount: parts.length })}
      description={t("exports.partsHint", { limit: REPORTS_PER_PDF })}
      footer={footer}
      onClose={onClose}
    >
      <ListGroup>
        {parts.map((reports, index) => (
          <ListRow
            key={index}
            icon="document-text-outline"
            title={t("exports.part", { number: index + 1, partCount: parts.length })}
            description={`#${reports[0]?.number} – #${reports.at(-1)?.number}`}
            trailing={<Icon name="share-outline" tone="primary" />}
            onPress={() => onShare(parts, index)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
