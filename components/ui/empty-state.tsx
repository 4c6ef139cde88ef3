import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { TintName } from "@/constants/colors";
import { SPACING } from "@/constants/layout";

type EmptyStateProps = {
  icon: IconName;
  tint?: TintName;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
};

/** For empty, no-match, error and permission states: what happened, and the next action. */
export function EmptyState({ icon, tint, title, description, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tint={tint} size={64} isRound />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {description && (
        <Text tone="textSecondary" style={styles.description}>
          {description}
        </Text>
      )}
      {action && <Button {...action} isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: 32,
  },
  title: { marginTop: SPACING.inline, textAlign: "center" },
  description: { maxWidth: 300, textAlign: "center" },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
