import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { PhotoLocation } from "@/domain/report";
import { usePhotoSource } from "@/hooks/use-photo-source";

type PhotoImageProps = {
  photo: PhotoLocation;
  /** Loads the full image over the thumbnail, which stays as the fallback offline. */
  isFullSize?: boolean;
  contentFit?: "cover" | "contain";
  /** Shows until the image covers it; an icon by default. */
  placeholder?: ReactNode;
  style: StyleProp<ViewStyle>;
};

export function PhotoImage({ photo, isFullSize, contentFit, placeholder, style }: PhotoImageProps) {
  const thumbnail = usePhotoSource(photo, "thumbnail");
  const full = usePhotoSource(isFullSize && !photo.localPath ? photo : null, "full");
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {placeholder ?? <Icon name="image-outline" size={28} tone="textSecondary" />}
      {[thumbnail, full].map(
        ({ source, onError }, index) =>
          source && (
            <Image
              key={index}
              source={source}
              onError={onError}
              contentFit={contentFit}
              accessibilityLabel=""
              cachePolicy="memory-disk"
              allowDownscaling={index === 0}
              style={StyleSheet.absoluteFill}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
