import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";

import type { Project } from "@/api/projects";
import { CATEGORY_ICONS } from "@/components/reports/report-appearance";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { TintName } from "@/constants/colors";
import type { ProjectStatus } from "@/domain/project";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeFont } from "@/hooks/use-has-large-font";
import { useTranslation } from "@/hooks/use-translation";

export const PROJECT_STATUS_TINTS: Record<ProjectStatus, TintName> = {
  active: "emerald",
  on_hold: "amber",
  closed: "slate",
};

function usePeriodLabel({ startDate, endDate }: Project): string | null {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  if (startDate && endDate) {
    const pattern = isSameYear(parseISO(startDate), parseISO(endDate)) ? undefined : "d MMM yyyy";
    return `${formatDate(startDate, pattern)} – ${formatDate(endDate, pattern)}`;
  }
  if (startDate) return t("projects.from", { date: formatDate(startDate) });
  return endDate && t("projects.until", { date: formatDate(endDate) });
}

/** The name, code, period and progress, for the top of a card. */
export function ProjectHeading({ project }: { project: Project }) {
  const t = useTranslation();
  const hasLargeFont = useHasLargeFont();
  const period = usePeriodLabel(project);
  return (
    <>
      <View style={styles.row}>
        {!hasLargeFont && (
          <IconTile
            icon={CATEGORY_ICONS[project.category]}
            tint={PROJECT_STATUS_TINTS[project.status]}
            size={46}
          />
        )}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="rowTitle" style={styles.name}>
              {project.name}
            </Text>
            <Text variant="heading">{project.progress}%</Text>
          </View>
          <Text variant="meta" tone="textSecondary">
            {period ? `${project.code} · ${period}` : project.code}
          </Text>
        </View>
      </View>
      <ProgressBar percent={project.progress} label={t("projects.detail.progress")} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1, gap: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flex: 1, minWidth: 0 },
});
