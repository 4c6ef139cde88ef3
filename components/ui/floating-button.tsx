import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { FLOATING_SHADOW, PRIMARY_ACTION_HEIGHT, SPACING } from "@/constants/layout";

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = PRIMARY_ACTION_HEIGHT + 2 * SPACING.section;

type FloatingButtonProps = { label: string; icon: IconName; onPress: () => void };

export function FloatingButton(props: FloatingButtonProps) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.section,
    bottom: SPACING.section,
    paddingHorizontal: 18,
    borderRadius: 14,
    boxShadow: FLOATING_SHADOW,
  },
});
