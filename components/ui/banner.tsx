import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { TintName } from "@/constants/colors";
import { RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/use-theme";

type BannerProps = {
  icon: IconName;
  message: string;
  /** Amber warns, red is an error and is announced, blue informs. */
  tint?: TintName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Banner({ icon, message, tint = "amber", onPress, style }: BannerProps) {
  const { text, background } = useTheme().colors.tints[tint];
  const bannerStyle = [styles.banner, { backgroundColor: background }, style];
  const content = (
    <>
      <Icon name={icon} size={18} color={text} />
      <Text variant="control" color={text} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size={16} color={text} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
    </Touchable>
  ) : (
    <View role={tint === "red" ? "alert" : undefined} style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.inline,
    paddingHorizontal: 12,
    paddingVertical: SPACING.inline,
    borderRadius: RADII.button,
  },
  message: { flex: 1 },
});
