import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import type { TintName } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import { useTheme } from "@/hooks/use-theme";

export function Badge({ label, tint }: { label: string; tint: TintName }) {
  const { text, background } = useTheme().colors.tints[tint];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="metaStrong" color={text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.pill },
});
