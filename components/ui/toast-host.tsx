import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { DARK_COLORS, INK } from "@/constants/colors";
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";

function createToastRenderer(icon: IconName, iconColor: string, width: "narrow" | "wide" = "wide") {
  return function renderToast({ text1, isVisible, hide }: ToastConfigParams<unknown>) {
    if (!isVisible) return null;
    return (
      <Touchable role="alert" onPress={() => hide()} style={[styles.toast, styles[width]]}>
        <Icon name={icon} size={22} color={iconColor} />
        <Text variant="control" color={INK.text} style={styles.message}>
          {text1}
        </Text>
      </Touchable>
    );
  };
}

const TOAST_CONFIG: ToastConfig = {
  success: createToastRenderer("checkmark-circle", INK.accent, "narrow"),
  info: createToastRenderer("information-circle", DARK_COLORS.warning),
  error: createToastRenderer("alert-circle", DARK_COLORS.error),
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 12} />;
}

const styles = StyleSheet.create({
  toast: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.list,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.list,
    borderRadius: RADII.hero,
    backgroundColor: DARK_COLORS.inset,
    boxShadow: FLOATING_SHADOW,
  },
  // A short confirmation leaves the header's outer buttons reachable; a sentence needs the width.
  narrow: { marginHorizontal: SPACING.screen + TOUCH_TARGET + 4 },
  wide: { marginHorizontal: SPACING.screen },
  message: { flexShrink: 1 },
});
