import { StyleSheet, View } from "react-native";

import { MARKER_SHADOW, MarkerFrame } from "@/components/map/marker-frame";
import { Text } from "@/components/ui/text";
import { INK, PRIORITY_FILLS } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import type { Priority } from "@/domain/types";

type ClusterMarkerProps = { reportCount: number; highestPriority: Priority };

function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k+`;
}

/** The content of a map `Marker`: a count, ringed in the colour of the highest priority. */
export function ClusterMarker({ reportCount, highestPriority }: ClusterMarkerProps) {
  return (
    <MarkerFrame>
      <View style={[styles.ring, { borderColor: PRIORITY_FILLS[highestPriority] }]}>
        <View style={styles.disc}>
          <Text variant="label" color={INK.text} allowFontScaling={false}>
            {abbreviateCount(reportCount)}
          </Text>
        </View>
      </View>
    </MarkerFrame>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 3,
    backgroundColor: INK.text,
    boxShadow: MARKER_SHADOW,
  },
  disc: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: INK.background,
  },
});
