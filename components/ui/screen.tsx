import { type ReactNode, type Ref, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/use-theme";

/** The page below the status bar, for a screen that brings its own list. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

type ScreenFooterProps = { onHeightChange?: (height: number) => void; children: ReactNode };

/** The primary action: fixed at the bottom, above the home indicator and the keyboard. */
export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottom + 12 }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

type ScrollScreenProps = {
  header: ReactNode;
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
};

/** A header, padded scrolling sections that keep the focused field visible, and a footer. */
export function ScrollScreen({
  header,
  footer,
  onRefresh,
  scrollRef,
  children,
}: ScrollScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.screen + (footer ? 0 : bottom);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.screen}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: SPACING.card, paddingHorizontal: SPACING.screen, paddingTop: 2 },
  footer: {
    gap: SPACING.list,
    paddingHorizontal: SPACING.screen,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
