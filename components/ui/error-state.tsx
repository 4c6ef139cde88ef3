import { hasErrorCode } from "@/api/api-error";
import { EmptyState } from "@/components/ui/empty-state";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useTranslation } from "@/hooks/use-translation";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const t = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = hasErrorCode(error, "network_unreachable");
  return (
    <EmptyState
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      tint={isOffline ? "amber" : "red"}
      title={t(isOffline ? "common.offlineTitle" : "common.loadFailed")}
      description={getErrorMessage(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
