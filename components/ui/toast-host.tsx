import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { DARK_COLORS, INK } from "@/constants/colors";
import { FLOATING_SHADOW, PRIMARY_ACTION_HEIGHT, RADII, SPACING } from "@/constants/layout";
import { restoreVisibleToast } from "@/hooks/use-toast";

/** The toast floats below the header, whose buttons stay reachable. */
const HEADER_CLEARANCE = 76;

function createToastRenderer(icon: IconName, iconColor: string) {
  return function renderToast({ text1, isVisible, hide }: ToastConfigParams<unknown>) {
    if (!isVisible) return null;
    return (
      <Touchable role="alert" onPress={() => hide()} style={styles.toast}>
        <Icon name={icon} size={22} color={iconColor} />
        <Text variant="control" color={INK.text} maxFontSizeMultiplier={1.5} style={styles.message}>
          {text1}
        </Text>
      </Touchable>
    );
  };
}

const TOAST_CONFIG: ToastConfig = {
  success: createToastRenderer("checkmark-circle", INK.accent),
  info: createToastRenderer("information-circle", DARK_COLORS.warning),
  error: createToastRenderer("alert-circle", DARK_COLORS.error),
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}

/** A native modal covers the app's host, so it needs its own. A toast outlives the modal. */
export function ModalToastHost() {
  useEffect(() => restoreVisibleToast, []);
  return <ToastHost />;
}

const styles = StyleSheet.create({
  toast: {
    minHeight: PRIMARY_ACTION_HEIGHT,
    alignSelf: "stretch",
    marginHorizontal: SPACING.screen,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.list,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.list,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: DARK_COLORS.inputBorder,
    backgroundColor: DARK_COLORS.inset,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
});
