import { StyleSheet, View } from "react-native";

import { MARKER_SHADOW, MarkerFrame } from "@/components/map/marker-frame";
import { PRIORITY_ICONS } from "@/components/reports/report-appearance";
import { Icon } from "@/components/ui/icon";
import { INK, LIGHT_COLORS, PRIORITY_FILLS } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import type { Priority } from "@/domain/types";

const DIAMETERS = { small: 32, medium: 38, large: 48 };

type ReportMarkerProps = {
  /** Without a priority, the marker is a plain pin. */
  priority?: Priority;
  size?: keyof typeof DIAMETERS;
};

/** The content of a map `Marker`. */
export function ReportMarker({ priority, size = "small" }: ReportMarkerProps) {
  const diameter = DIAMETERS[size];
  const backgroundColor = priority ? PRIORITY_FILLS[priority] : LIGHT_COLORS.primary;
  return (
    <MarkerFrame>
      <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon
          name={priority ? PRIORITY_ICONS[priority] : "location"}
          size={diameter / 2}
          color={INK.text}
        />
      </View>
    </MarkerFrame>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: INK.text,
    boxShadow: MARKER_SHADOW,
  },
});
