import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useTranslation } from "@/hooks/use-translation";

export function RecoveryScreen({ resetErrorBoundary }: { resetErrorBoundary: () => void }) {
  const t = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tint="amber"
        title={t("common.crash.title")}
        description={t("common.crash.description")}
        action={{ label: t("common.crash.restart"), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
