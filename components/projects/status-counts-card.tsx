import { View } from "react-native";

import type { Project } from "@/api/projects";
import { STATUS_ICONS, STATUS_TINTS } from "@/components/reports/report-appearance";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { TintName } from "@/constants/colors";
import { RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";
import { countProjectReports } from "@/domain/project";
import type { ReportFilter } from "@/domain/report-filter";
import { RULES } from "@/generated/rules";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeFont } from "@/hooks/use-has-large-font";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type CountTile = {
  label: string;
  count: number;
  icon: IconName;
  tint: TintName;
  filter: ReportFilter;
};
type StatusCountsCardProps = {
  project: Project;
  onOpen: (filter: ReportFilter, title: string) => void;
};

export function StatusCountsCard({ project, onOpen }: StatusCountsCardProps) {
  const t = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const hasLargeFont = useHasLargeFont();
  const projectIds = [project.id];

  if (countProjectReports(project) === 0) {
    return (
      <Card title={t("projects.detail.reports")}>
        <Text tone="textSecondary">{t("reports.emptyTitle")}</Text>
      </Card>
    );
  }

  const tiles: CountTile[] = [
    ...RULES.statuses.map((status) => ({
      label: t(`common.status.${status}`),
      count: project.statusCounts[status],
      icon: STATUS_ICONS[status],
      tint: STATUS_TINTS[status],
      filter: { projectIds, statuses: [status] },
    })),
    {
      label: t("reports.filter.overdue"),
      count: project.overdueCount,
      icon: "alarm-outline",
      tint: "red",
      filter: { projectIds, isOverdue: true },
    },
  ];
  const showAll = {
    label: t("projects.detail.allReports"),
    onPress: () => onOpen({ projectIds }, project.name),
  };
  return (
    <Card title={t("projects.detail.reports")} action={showAll}>
      <View style={styles.grid}>
        {tiles.map(({ label, count, icon, tint, filter }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${formatNumber(count)}`}
            onPress={() => onOpen(filter, `${project.code} · ${label}`)}
            style={[styles.tile, hasLargeFont && styles.fullLine]}
          >
            <View style={styles.valueRow}>
              <Text variant="heading">{formatNumber(count)}</Text>
              <IconTile icon={icon} tint={tint} size={26} isRound />
            </View>
            <Text variant="meta" tone="textSecondary">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
  tile: {
    flexBasis: "40%",
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.list,
    paddingVertical: 6,
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  fullLine: { flexBasis: "100%" },
  valueRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));
