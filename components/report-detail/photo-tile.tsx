import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { PhotoImage } from "@/components/photos/photo-image";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { INK } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import type { ReportPhoto } from "@/domain/report";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type PhotoTileProps = {
  photo: ReportPhoto;
  accessibilityLabel: string;
  caption?: string;
  isFullSize?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

export function PhotoTile({ photo, caption, accessibilityLabel, ...props }: PhotoTileProps) {
  const t = useTranslation();
  const styles = useStyles();
  const pendingSuffix = photo.isPending ? `, ${t("common.waitingToSync")}` : "";
  return (
    <Touchable
      aria-label={accessibilityLabel + pendingSuffix}
      onPress={() => props.onPress()}
      style={[styles.tile, props.style]}
    >
      <PhotoImage photo={photo} isFullSize={props.isFullSize} style={StyleSheet.absoluteFill} />
      {caption && (
        <View style={[styles.overlay, styles.caption]}>
          <Text variant="metaStrong" color={INK.text}>
            {caption}
          </Text>
        </View>
      )}
      {photo.isPending && (
        <View style={[styles.overlay, styles.pending]}>
          <Icon name="cloud-upload-outline" size={16} color={INK.text} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { overflow: "hidden", borderRadius: RADII.card, backgroundColor: colors.inset },
  overlay: { position: "absolute", borderRadius: RADII.pill, backgroundColor: INK.background },
  caption: {
    left: SPACING.inline,
    bottom: SPACING.inline,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  pending: { top: 6, right: 6, padding: 5 },
}));
