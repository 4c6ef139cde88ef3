import { type ReactNode, useEffect } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { ModalToastHost } from "@/components/ui/toast-host";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

const DISMISS_DISTANCE = 80;
const SLIDE = { duration: 200 };

type SheetProps = {
  title: string;
  description?: string;
  onClose: () => void;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
};

/**
 * A bottom sheet, open while mounted. To open a second one above it, render that one among its
 * children: iOS cannot present two sibling modals.
 */
export function Sheet({ title, description, onClose, footer, children }: SheetProps) {
  const t = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + SPACING.screen }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.section }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <Text role="heading" variant="heading" style={styles.title}>
                    {title}
                  </Text>
                  <Touchable aria-label={t("common.close")} onPress={onClose} style={styles.close}>
                    <Icon name="close" size={22} tone="textSecondary" />
                  </Touchable>
                </View>
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {description && <Text tone="textSecondary">{description}</Text>}
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <ModalToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  header: { paddingTop: SPACING.inline, paddingLeft: SPACING.screen, paddingRight: SPACING.inline },
  handle: {
    alignSelf: "center",
    width: 42,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.tints.slate.background,
  },
  titleRow: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingVertical: SPACING.inline },
  close: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  content: { gap: 12, paddingHorizontal: SPACING.screen, paddingVertical: 2 },
  footer: { gap: SPACING.list, paddingHorizontal: SPACING.screen, paddingTop: SPACING.card },
}));
