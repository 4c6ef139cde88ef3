import { View } from "react-native";

import { MiniMap } from "@/components/map/mini-map";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING } from "@/constants/layout";
import { isInaccurate } from "@/domain/gps-pin";
import type { PinLocation } from "@/domain/report-form";
import type { Priority } from "@/domain/types";
import { useFormatters } from "@/hooks/use-formatters";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type PinPreviewProps = { location: PinLocation; priority: Priority; onPress: () => void };

export function PinPreview({ location, priority, onPress }: PinPreviewProps) {
  const t = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const { accuracyM } = location;
  const accuracy =
    accuracyM === null ? t("editor.location.manual") : `±${formatDistance(accuracyM)}`;
  const tone = isInaccurate(location) ? "warning" : "primary";

  return (
    <Touchable aria-label={t("editor.location.adjustLabel", { accuracy })} onPress={onPress}>
      <MiniMap coordinates={location} priority={priority} />
      <View style={styles.labels}>
        <View style={styles.pill}>
          <Icon name={accuracyM === null ? "pin" : "locate-outline"} size={14} tone={tone} />
          <Text variant="metaStrong" tone={tone} maxFontSizeMultiplier={1.3}>
            {accuracy}
          </Text>
        </View>
        <View style={styles.pill}>
          <Icon name="expand-outline" size={14} />
          <Text variant="metaStrong" maxFontSizeMultiplier={1.3}>
            {t("editor.location.adjust")}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // At the top, because the map provider's attribution must stay visible at the bottom.
  labels: {
    position: "absolute",
    top: SPACING.inline,
    left: SPACING.inline,
    right: SPACING.inline,
    flexDirection: "row",
    justifyContent: "space-between",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
}));
