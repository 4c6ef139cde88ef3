import { Image } from "expo-image";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { PhotoSize } from "@/api/reports";
import { Icon } from "@/components/ui/icon";
import { RADII } from "@/constants/layout";
import type { PhotoLocation } from "@/domain/report";
import { usePhotoSource } from "@/hooks/use-photo-source";
import { createThemedStyles } from "@/hooks/use-theme";

type PhotoTileProps = { photo: PhotoLocation; size: PhotoSize; style: StyleProp<ViewStyle> };

/** A photo, or a placeholder while it cannot be loaded. */
export function PhotoTile({ photo, size, style }: PhotoTileProps) {
  const styles = useStyles();
  const { source, onError } = usePhotoSource(photo, size);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source ? (
        <Image
          source={source}
          onError={onError}
          contentFit={size === "thumbnail" ? "cover" : "contain"}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={28} tone="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
}));
