import { StyleSheet, View } from "react-native";

import type { Dashboard } from "@/api/dashboard";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useTranslation } from "@/hooks/use-translation";

const MAX_PROJECT_COUNT = 5;

type ProjectProgressCardProps = Pick<Dashboard, "projects"> & {
  onOpen: (project: Dashboard["projects"][number]) => void;
  /** Without it, the card lists every project. */
  onSeeAll?: () => void;
};

export function ProjectProgressCard({ projects, onOpen, onSeeAll }: ProjectProgressCardProps) {
  const t = useTranslation();
  const shownProjects = onSeeAll ? projects.slice(0, MAX_PROJECT_COUNT) : projects;
  return (
    <Card
      title={t("dashboard.projects.title")}
      action={onSeeAll && { label: t("dashboard.projects.seeAll"), onPress: onSeeAll }}
    >
      <View>
        {projects.length === 0 && <Text tone="textSecondary">{t("dashboard.projects.empty")}</Text>}
        {shownProjects.map((project) => (
          <Touchable
            key={project.id}
            aria-label={`${project.name}: ${project.progress}%`}
            onPress={() => onOpen(project)}
            style={styles.project}
          >
            <View style={styles.labels}>
              <Text variant="control" numberOfLines={1} style={styles.name}>
                {project.name}
              </Text>
              <Text variant="label">{project.progress}%</Text>
            </View>
            <ProgressBar percent={project.progress} label={project.name} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  project: { minHeight: TOUCH_TARGET, justifyContent: "center", gap: 5 },
  labels: { flexDirection: "row", gap: SPACING.inline },
  name: { flex: 1 },
});
