import { StyleSheet, View } from "react-native";

import type { Project } from "@/api/projects";
import { PROJECT_STATUS_TINTS, ProjectHeading } from "@/components/projects/project-heading";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { countProjectReports } from "@/domain/project";
import { useFormatters } from "@/hooks/use-formatters";
import { useTranslation } from "@/hooks/use-translation";

export function ProjectSummaryCard({ project }: { project: Project }) {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const totalCount = countProjectReports(project) - project.statusCounts.rejected;
  const finishedCount = countProjectReports(project, ["completed", "closed"]);
  return (
    <Card style={styles.card}>
      <ProjectHeading project={project} />
      <View style={styles.footer}>
        <Badge
          label={t(`projects.status.${project.status}`)}
          tint={PROJECT_STATUS_TINTS[project.status]}
        />
        <Badge label={t(`common.category.${project.category}`)} tint="slate" />
        <Text variant="meta" tone="textSecondary" style={styles.count}>
          {totalCount > 0 &&
            t("projects.detail.finished", {
              finished: formatNumber(finishedCount),
              total: formatNumber(totalCount),
            })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  count: { flexGrow: 1, textAlign: "right" },
});
