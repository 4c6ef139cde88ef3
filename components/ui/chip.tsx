import type { ReactNode } from "react";
import { ScrollView, type StyleProp, View, type ViewStyle } from "react-native";

import { Field } from "@/components/ui/field";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** A `button` opens something; a `checkbox` or `radio` announces `isSelected`. */
  role?: "button" | "checkbox" | "radio";
  icon?: IconName;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function Chip({ label, isSelected = false, role = "button", ...props }: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => props.onPress()}
      style={[styles.chip, isSelected && styles.selected, props.style]}
    >
      {props.icon && <Icon name={props.icon} size={16} color={color} />}
      <Text
        variant="control"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.7}
        style={styles.label}
      >
        {label}
      </Text>
      {props.trailingIcon && <Icon name={props.trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** One scrolling line of chips. It spans the screen and brings its own side padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** A form field of wrapping chips. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View style={styles.group}>{children}</View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: 280,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
  // The padding leaves room for a button's badge.
  row: { flexGrow: 0, flexShrink: 0, marginTop: -6 },
  rowContent: { gap: SPACING.inline, paddingTop: 6, paddingHorizontal: SPACING.screen },
}));
