import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Colors } from "@/constants/colors";
import { PRIMARY_ACTION_HEIGHT, RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useHasLargeFont } from "@/hooks/use-has-large-font";
import { useTheme } from "@/hooks/use-theme";

type ButtonVariant = "primary" | "secondary" | "destructive" | "secondaryDestructive" | "plain";

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** 48 high instead of 56, for a button inside a card. */
  isCompact?: boolean;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function getVariantColors(colors: Colors, variant: ButtonVariant) {
  return {
    primary: { fill: colors.primary, border: colors.primary, content: colors.onPrimary },
    secondary: { fill: colors.card, border: colors.inputBorder, content: colors.text },
    destructive: { fill: colors.error, border: colors.error, content: colors.onError },
    secondaryDestructive: { fill: colors.card, border: colors.inputBorder, content: colors.error },
    plain: { fill: "transparent", border: "transparent", content: colors.primary },
  }[variant];
}

export function Button({ label, variant = "primary", icon, isLoading, ...props }: ButtonProps) {
  const { fill, border, content } = getVariantColors(useTheme().colors, variant);
  const hasLargeFont = useHasLargeFont();
  const minHeight = props.isCompact ? TOUCH_TARGET : PRIMARY_ACTION_HEIGHT;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled || isLoading}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        { minHeight, backgroundColor: fill, borderColor: border },
        props.style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={content} />
      ) : (
        icon && !hasLargeFont && <Icon name={icon} color={content} />
      )}
      <Text variant="rowTitle" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.inline,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
