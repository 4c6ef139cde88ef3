import { View } from "react-native";

import type { Project } from "@/api/projects";
import { MARKER_SHADOW, MarkerFrame } from "@/components/map/marker-frame";
import { PROJECT_STATUS_TINTS } from "@/components/projects/project-heading";
import { CATEGORY_ICONS } from "@/components/reports/report-appearance";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { RADII } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/use-theme";

/** The content of a map `Marker`. */
export function ProjectMarker({ project, isSelected }: { project: Project; isSelected: boolean }) {
  const styles = useStyles();
  return (
    <MarkerFrame>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <IconTile
          icon={CATEGORY_ICONS[project.category]}
          tint={PROJECT_STATUS_TINTS[project.status]}
          size={28}
          isRound
        />
        <Text variant="metaStrong" numberOfLines={1} allowFontScaling={false}>
          {project.code}
        </Text>
      </View>
    </MarkerFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 2,
    paddingRight: 10,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: MARKER_SHADOW,
  },
  selected: { borderColor: colors.primary },
}));
