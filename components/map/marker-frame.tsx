import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TOUCH_TARGET } from "@/constants/layout";

export const MARKER_SHADOW = "0 1px 4px rgba(15, 23, 42, 0.4)";

/** Gives a marker a full touch target, and room for the shadow that Android would clip. */
export function MarkerFrame({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden collapsable={false} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 4,
    alignItems: "center",
    justifyContent: "center",
  },
});
