import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/use-theme";

export function NoteQuote({ note, isWarning }: { note: string; isWarning?: boolean }) {
  const { colors } = useTheme();
  const tint = isWarning ? colors.tints.amber : { text: colors.text, background: colors.inset };
  return (
    <Text
      selectable
      variant="detail"
      color={tint.text}
      style={[styles.note, { backgroundColor: tint.background }]}
    >
      {note}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 12, paddingVertical: SPACING.list, borderRadius: RADII.button },
});
