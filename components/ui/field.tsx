import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/use-theme";

export type FieldProps = { label: string; hint?: string; error?: string };

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="control" tone="error">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="detail" tone="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The box that text inputs and pickers share. */
export const useInputBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.list,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
