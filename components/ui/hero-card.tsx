import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { INK } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/use-theme";

type HeroCardProps = {
  overline: string;
  title: string;
  description?: string;
  /** The card's buttons. */
  children?: ReactNode;
};

/** The dark card that names the user's next task. A screen has one at most. */
export function HeroCard({ overline, title, description, children }: HeroCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.band} />
      <Text variant="overline" color={INK.accent}>
        {overline}
      </Text>
      <Text role="heading" variant="subtitle" color={INK.text} numberOfLines={3}>
        {title}
      </Text>
      {description && (
        <Text variant="detail" color={INK.textSecondary}>
          {description}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 4,
    padding: 18,
    overflow: "hidden",
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: INK.background,
  },
  band: {
    position: "absolute",
    top: 58,
    left: -40,
    right: -40,
    height: 58,
    backgroundColor: INK.band,
    transform: [{ rotate: "-12deg" }],
  },
  actions: { gap: SPACING.inline, marginTop: SPACING.list },
}));
