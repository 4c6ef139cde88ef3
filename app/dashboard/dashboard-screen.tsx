import { useNavigation } from "@react-navigation/native";

import { DashboardSections } from "@/app/dashboard/dashboard-sections";
import { HomeActions } from "@/components/home-actions";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { QueryContent } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/screen";
import { usePermission } from "@/hooks/use-current-member";
import { useDashboard } from "@/hooks/use-dashboard";
import { useTranslation } from "@/hooks/use-translation";

function EmptyDashboard() {
  const t = useTranslation();
  const navigation = useNavigation();
  const canCreate = usePermission("contribute");
  const canImport = usePermission("import_reports");
  const canInvite = usePermission("manage_team");
  const createAction = {
    label: t("reports.createReport"),
    onPress: () => navigation.navigate("ReportEditor"),
  };
  return (
    <>
      <EmptyState
        icon="document-text-outline"
        title={t("reports.emptyTitle")}
        description={t("dashboard.empty.description")}
        action={canCreate ? createAction : undefined}
      />
      {canInvite && (
        <Button
          label={t("dashboard.empty.invite")}
          icon="person-add-outline"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate("InviteMember")}
        />
      )}
      {canImport && (
        <Button
          label={t("dashboard.empty.import")}
          icon="download-outline"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate("Import")}
        />
      )}
    </>
  );
}

export function DashboardScreen() {
  const t = useTranslation();
  const query = useDashboard();
  const header = (
    <TabHeader title={t("common.tab.dashboard")} isBusy={query.isRefetching}>
      <HomeActions />
    </TabHeader>
  );
  return (
    <ScrollScreen header={header} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(dashboard) =>
          dashboard.reportCount === 0 ? (
            <EmptyDashboard />
          ) : (
            <DashboardSections dashboard={dashboard} />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
