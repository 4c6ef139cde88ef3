import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/ui/empty-state";
import { useTranslation } from "@/hooks/use-translation";

type ListEmptyStateProps = { isFiltered: boolean; isAgenda: boolean; onClearFilters: () => void };

export function ListEmptyState({ isFiltered, isAgenda, onClearFilters }: ListEmptyStateProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  if (isFiltered) {
    return (
      <EmptyState
        icon="search"
        tint="slate"
        title={t("reports.noMatchTitle")}
        description={t("reports.noMatchDescription")}
        action={{ label: t("common.clearFilters"), onPress: onClearFilters }}
      />
    );
  }
  if (isAgenda) {
    return (
      <EmptyState
        icon="checkmark-done"
        title={t("reports.agenda.emptyTitle")}
        description={t("reports.agenda.emptyDescription")}
      />
    );
  }
  return (
    <EmptyState
      icon="document-text-outline"
      title={t("reports.emptyTitle")}
      description={t("reports.emptyDescription")}
      action={{
        label: t("reports.createReport"),
        onPress: () => navigation.navigate("ReportEditor"),
      }}
    />
  );
}
