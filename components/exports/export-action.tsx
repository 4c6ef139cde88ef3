import type { UseQueryResult } from "@tanstack/react-query";

import { TransferProgress } from "@/components/transfer-progress";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-banner";
import { RULES } from "@/generated/rules";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOnline } from "@/hooks/use-is-online";
import type { Transfer } from "@/hooks/use-transfer";
import { useTranslation } from "@/hooks/use-translation";

type ExportActionProps = {
  countQuery: UseQueryResult<number>;
  transfer: Transfer;
  onExport: () => void;
};

/** The export button with the live count, or the reason that nothing can be exported. */
export function ExportAction({ countQuery, transfer, onExport }: ExportActionProps) {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const count = countQuery.data;

  if (transfer.percent !== null) {
    const label = t("exports.preparing");
    return <TransferProgress label={label} percent={transfer.percent} onCancel={transfer.reset} />;
  }
  if (!isOnline) return <Banner icon="cloud-offline-outline" message={t("exports.offline")} />;
  if (countQuery.isError) {
    const retryQuery = () => void countQuery.refetch();
    return (
      <>
        <ErrorBanner error={countQuery.error} />
        <Button label={t("common.retry")} isLoading={countQuery.isFetching} onPress={retryQuery} />
      </>
    );
  }
  if (count === undefined) {
    const isLoading = countQuery.isFetching;
    return (
      <Button label={t("exports.export")} isDisabled isLoading={isLoading} onPress={onExport} />
    );
  }
  if (count === 0) return <Banner icon="search" tint="blue" message={t("exports.noMatch")} />;

  if (count > RULES.limits.exportMaxReports) {
    const message = t("exports.overLimit", {
      count,
      limit: formatNumber(RULES.limits.exportMaxReports),
    });
    return <Banner icon="alert-circle-outline" tint="red" message={message} />;
  }
  return (
    <>
      <ErrorBanner error={transfer.error} />
      <Button icon="share-outline" label={t("exports.exportCount", { count })} onPress={onExport} />
    </>
  );
}
