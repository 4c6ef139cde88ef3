import { StyleSheet, View } from "react-native";

import { MARKER_SHADOW, MarkerFrame } from "@/components/map/marker-frame";
import { getInitials } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { LIGHT_COLORS } from "@/constants/colors";
import { RADII } from "@/constants/layout";

/** The content of a map `Marker`: a member's initials and the age of their position. */
export function TeamMarker({ name, age }: { name: string; age: string }) {
  return (
    <MarkerFrame>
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
    </MarkerFrame>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 3,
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
