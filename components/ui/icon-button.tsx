import { ActivityIndicator, type StyleProp, View, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text, type Tone } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, TOUCH_TARGET } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

const MAX_BADGE_COUNT = 99;

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  badgeCount?: number;
  badgeTone?: "error" | "warning" | "primary";
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({ badgeCount = 0, badgeTone = "error", ...props }: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={props.label}
      aria-busy={props.isLoading}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, props.style]}
    >
      {props.isLoading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={props.icon} size={22} tone={props.tone} />
      )}
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors[badgeTone] }]}>
          <Text variant="metaStrong" color={colors.onError} maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  badge: {
    position: "absolute",
    top: -6,
    right: -5,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
}));
