import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { useDevice } from "@/hooks/use-device";
import type { LocationFailure } from "@/hooks/use-location";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

/** `failure` is null while a fix may still arrive. */
type MissingLocationProps = { failure: LocationFailure | null; onPick: () => void };

export function MissingLocation({ failure, onPick }: MissingLocationProps) {
  const t = useTranslation();
  const { system } = useDevice();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        {failure ? (
          <Icon name="location-outline" size={22} tone="warning" />
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
        <Text variant="detail" style={styles.message}>
          {t(`editor.location.${failure ?? "locating"}`)}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t("editor.location.pick")}
          icon="map-outline"
          variant={failure ? "primary" : "secondary"}
          isCompact
          onPress={onPick}
          style={styles.action}
        />
        {failure === "denied" && (
          <Button
            label={t("common.openSettings")}
            variant="secondary"
            isCompact
            onPress={system.openSettings}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the map that replaces it, so that the fields below stay in place.
  container: { minHeight: 112, justifyContent: "center", gap: SPACING.list, padding: 12 },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.inline },
  message: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
  action: { flexGrow: 1 },
});
