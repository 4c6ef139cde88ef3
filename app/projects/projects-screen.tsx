import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ProjectList } from "@/components/projects/project-list";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { QueryContent } from "@/components/ui/query-content";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/layout";
import { usePermission } from "@/hooks/use-current-member";
import { useProjectsWithStatistics } from "@/hooks/use-projects";
import { useTranslation } from "@/hooks/use-translation";

export function ProjectsScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const query = useProjectsWithStatistics();
  const canManage = usePermission("manage_projects");
  const openEditor = () => navigation.navigate("ProjectEditor");

  return (
    <Screen>
      <TabHeader title={t("common.tab.projects")} isBusy={query.isRefetching}>
        <IconButton
          icon="map-outline"
          label={t("projects.showOnMap")}
          onPress={() => navigation.navigate("ProjectsMap")}
        />
        {canManage && <IconButton icon="add" label={t("projects.create")} onPress={openEditor} />}
      </TabHeader>
      <View style={styles.content}>
        <QueryContent query={query}>
          {(projects) =>
            projects.length === 0 ? (
              <EmptyState
                icon="briefcase-outline"
                title={t("projects.empty.title")}
                description={t("projects.empty.description")}
                action={
                  canManage
                    ? { label: t("projects.editor.create"), onPress: openEditor }
                    : undefined
                }
              />
            ) : (
              <ProjectList
                projects={projects}
                onOpen={({ id }) => navigation.navigate("ProjectDetail", { projectId: id })}
                onRefresh={query.refetch}
              />
            )
          }
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12, paddingHorizontal: SPACING.screen, paddingTop: 2 },
});
