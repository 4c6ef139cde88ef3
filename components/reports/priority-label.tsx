import { StyleSheet, View } from "react-native";

import { PRIORITY_ICONS } from "@/components/reports/report-appearance";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Priority } from "@/domain/types";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type PriorityLabelProps = { priority: Priority; isGlyphOnly?: boolean };

export function PriorityLabel({ priority, isGlyphOnly }: PriorityLabelProps) {
  const t = useTranslation();
  const color = useTheme().colors.priorityText[priority];
  const label = t(`common.priority.${priority}`);
  if (isGlyphOnly) {
    return (
      <View role="img" aria-label={label} style={styles.label}>
        <Icon name={PRIORITY_ICONS[priority]} size={18} color={color} />
      </View>
    );
  }
  return (
    <View style={styles.label}>
      <Icon name={PRIORITY_ICONS[priority]} size={14} color={color} />
      <Text variant="metaStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: "row", alignItems: "center", gap: 2 } });
