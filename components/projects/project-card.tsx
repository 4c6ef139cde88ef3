import { StyleSheet, View } from "react-native";

import type { Project } from "@/api/projects";
import { ProjectHeading } from "@/components/projects/project-heading";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { countProjectReports } from "@/domain/project";
import { RULES } from "@/generated/rules";
import { useProjectMembers } from "@/hooks/use-project-members";
import { useTranslation } from "@/hooks/use-translation";

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 30;

export function ProjectCard({ project, onPress }: { project: Project; onPress: () => void }) {
  const t = useTranslation();
  const members = useProjectMembers(project);
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  const openCount = countProjectReports(project, RULES.statusGroups.open);

  return (
    <Card onPress={onPress} style={styles.card}>
      <ProjectHeading project={project} />
      <View style={styles.footer}>
        <View style={styles.avatars}>
          {members.slice(0, MAX_AVATAR_COUNT).map(({ id, displayName }) => (
            <Avatar key={id} name={displayName} size={AVATAR_SIZE} />
          ))}
          {hiddenCount > 0 && <Avatar name="" size={AVATAR_SIZE} label={`+${hiddenCount}`} />}
        </View>
        <Text variant="detail" tone="textSecondary" style={styles.counts}>
          {countProjectReports(project) === 0
            ? t("reports.emptyTitle")
            : t("projects.openCount", { count: openCount })}
          {project.overdueCount > 0 && (
            <>
              {" · "}
              <Text variant="label" tone="error">
                {t("projects.overdueCount", { count: project.overdueCount })}
              </Text>
            </>
          )}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.inline },
  avatars: { flexDirection: "row", gap: 2 },
  counts: { flexGrow: 1, textAlign: "right" },
});
