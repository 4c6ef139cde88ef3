import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { DraftState } from "@/hooks/use-editor-session";
import { useTranslation } from "@/hooks/use-translation";

const APPEARANCE = {
  stored: { icon: "checkmark", tone: "textSecondary", label: "editor.draftKept" },
  failed: { icon: "alert-circle-outline", tone: "error", label: "editor.draftNotKept" },
} as const;

export function DraftIndicator({ state }: { state: DraftState }) {
  const t = useTranslation();
  if (state === "empty") return null;
  const { icon, tone, label } = APPEARANCE[state];
  return (
    <View style={styles.indicator}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="meta" tone={tone} maxFontSizeMultiplier={1.3}>
        {t(label)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: "row", alignItems: "center", gap: 3 },
});
