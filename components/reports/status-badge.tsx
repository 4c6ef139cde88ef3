import { STATUS_TINTS } from "@/components/reports/report-appearance";
import { Badge } from "@/components/ui/badge";
import type { ReportStatus } from "@/domain/types";
import { useTranslation } from "@/hooks/use-translation";

export function StatusBadge({ status }: { status: ReportStatus }) {
  const t = useTranslation();
  return <Badge label={t(`common.status.${status}`)} tint={STATUS_TINTS[status]} />;
}
