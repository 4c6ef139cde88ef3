import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/use-theme";

type CardProps = {
  title?: string;
  /** A link beside the title, such as "See all". */
  action?: { label: string; onPress: () => void };
  /** Makes the whole card a button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ title, action, onPress, accessibilityLabel, style, children }: CardProps) {
  const styles = useStyles();
  const content = (
    <>
      {title && (
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {action && (
            <Touchable onPress={() => action.onPress()} style={styles.action}>
              <Text variant="control" tone="primary">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.list,
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.inline },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    marginVertical: -12,
    alignItems: "flex-end",
    justifyContent: "center",
  },
}));
