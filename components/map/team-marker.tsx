import { StyleSheet, View } from "react-native";

import { MARKER_SHADOW } from "@/components/map/marker-frame";
import { getInitials } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { LIGHT_COLORS } from "@/constants/colors";
import { RADII } from "@/constants/layout";

export const TEAM_MARKER_HEIGHT = 50;

/** A member's initials and the age of their position, standing above the job that they are at. */
export function TeamMarker({ name, age }: { name: string; age: string }) {
  return (
    <View aria-hidden collapsable={false} style={styles.frame}>
      <View style={styles.pill}>
        <View style={styles.initials}>
          <Text variant="metaStrong" color={LIGHT_COLORS.onPrimary} allowFontScaling={false}>
            {getInitials(name)}
          </Text>
        </View>
        <Text variant="metaStrong" color={LIGHT_COLORS.text} allowFontScaling={false}>
          {age}
        </Text>
      </View>
      <View style={styles.pointer} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: TEAM_MARKER_HEIGHT,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  pointer: {
    borderTopWidth: 10,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderColor: "transparent",
    borderTopColor: LIGHT_COLORS.primary,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 2,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.primary,
    paddingRight: 10,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.card,
    boxShadow: MARKER_SHADOW,
  },
  initials: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.primary,
  },
});
