import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { PRIMARY_ACTION_HEIGHT, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type TransferProgressProps = { label: string; percent: number; onCancel?: () => void };

/** Takes the place of a screen's primary action while that action runs. */
export function TransferProgress({ label, percent, onCancel }: TransferProgressProps) {
  const t = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <View style={styles.progress}>
        <Text aria-live="polite" variant="control">
          {label}
        </Text>
        <ProgressBar percent={percent} label={label} />
      </View>
      {onCancel && (
        <Button label={t("common.cancel")} variant="plain" isCompact onPress={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.list,
    minHeight: PRIMARY_ACTION_HEIGHT,
  },
  progress: { flex: 1, gap: SPACING.inline },
});
