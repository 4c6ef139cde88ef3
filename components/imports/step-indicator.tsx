import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type StepIndicatorProps = { labels: string[]; currentIndex: number };

/** Numbered steps on a line. Only the current one is named, so the line fits any width. */
export function StepIndicator({ labels, currentIndex }: StepIndicatorProps) {
  const t = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const position = t("common.step", { number: currentIndex + 1, total: labels.length });
  return (
    <View
      accessible
      role="group"
      aria-label={`${position}: ${labels[currentIndex]}`}
      style={styles.row}
    >
      {labels.map((label, index) => {
        const isReached = index <= currentIndex;
        const isLast = index === labels.length - 1;
        return (
          <View key={label} style={[styles.step, !isLast && styles.growing]}>
            <View style={[styles.pill, index === currentIndex && styles.currentPill]}>
              <View style={[styles.disc, isReached && styles.reached]}>
                {index < currentIndex ? (
                  <Icon name="checkmark" size={16} color={colors.onPrimary} />
                ) : (
                  <Text
                    variant="metaStrong"
                    color={isReached ? colors.onPrimary : colors.tints.slate.text}
                    allowFontScaling={false}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              {index === currentIndex && (
                <Text variant="label" color={colors.onPrimaryTint} maxFontSizeMultiplier={1.3}>
                  {label}
                </Text>
              )}
            </View>
            {!isLast && <View style={[styles.line, index < currentIndex && styles.reached]} />}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", paddingHorizontal: SPACING.screen, paddingBottom: SPACING.card },
  step: { flexDirection: "row", alignItems: "center" },
  growing: { flexGrow: 1 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 4,
    borderRadius: RADII.pill,
  },
  currentPill: { paddingRight: 12, backgroundColor: colors.primaryTint },
  disc: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.tints.slate.background,
  },
  line: { flex: 1, height: 2, marginHorizontal: 2, backgroundColor: colors.tints.slate.background },
  reached: { backgroundColor: colors.primary },
}));
