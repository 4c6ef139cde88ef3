import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { INK } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useIsOnline } from "@/hooks/use-is-online";
import { useTranslation } from "@/hooks/use-translation";

export function GalleryPlaceholder() {
  const t = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.placeholder}>
      <Icon
        name={isOnline ? "image-outline" : "cloud-offline-outline"}
        size={32}
        color={INK.textSecondary}
      />
      {!isOnline && (
        <Text color={INK.textSecondary} style={styles.message}>
          {t("detail.photos.offline")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: "center", gap: SPACING.inline, padding: SPACING.screen },
  message: { textAlign: "center" },
});
