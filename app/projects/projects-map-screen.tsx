import { StyleSheet, View } from "react-native";

import type { MemberScreenProps } from "@/app/navigation/routes";
import { ProjectsMap } from "@/components/projects/projects-map";
import { StackHeader } from "@/components/ui/header";
import { QueryContent } from "@/components/ui/query-content";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/layout";
import { useProjectsWithStatistics } from "@/hooks/use-projects";
import { useTranslation } from "@/hooks/use-translation";

export function ProjectsMapScreen({ navigation }: MemberScreenProps<"ProjectsMap">) {
  const t = useTranslation();
  const query = useProjectsWithStatistics();
  return (
    <Screen>
      <StackHeader title={t("projects.map.title")} isBusy={query.isRefetching} />
      <View style={styles.content}>
        <QueryContent query={query}>
          {(projects) => (
            <ProjectsMap
              projects={projects.filter(({ status }) => status !== "closed")}
              onOpen={(projectId) => navigation.navigate("ProjectDetail", { projectId })}
            />
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.list, paddingHorizontal: SPACING.screen },
});
