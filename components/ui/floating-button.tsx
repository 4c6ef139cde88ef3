import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { FLOATING_SHADOW, PRIMARY_ACTION_HEIGHT, SPACING } from "@/constants/layout";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useTheme } from "@/hooks/use-theme";

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = PRIMARY_ACTION_HEIGHT + 2 * SPACING.section;

type FloatingButtonProps = { label: string; icon: IconName; onPress: () => void };

/** On a narrow screen only the icon shows, so that the button hides less of the list. */
export function FloatingButton({ label, icon, onPress }: FloatingButtonProps) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} size={24} color={colors.onPrimary} />
      {!isNarrow && (
        <Text variant="rowTitle" color={colors.onPrimary} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.section,
    bottom: SPACING.section,
    height: PRIMARY_ACTION_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 16,
    borderRadius: 14,
    boxShadow: FLOATING_SHADOW,
  },
  label: { marginLeft: 6, marginRight: 4 },
});
