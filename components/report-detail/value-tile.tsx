import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text, type Tone } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING } from "@/constants/layout";
import { useHasLargeFont } from "@/hooks/use-has-large-font";
import { createThemedStyles } from "@/hooks/use-theme";

type ValueTileProps = {
  label: string;
  value: string;
  tone?: Tone;
  /** Opens a sheet that changes the value. */
  onPress?: () => void;
};

export function ValueTile({ label, value, tone, onPress }: ValueTileProps) {
  const styles = useStyles();
  const tileStyle = [styles.tile, useHasLargeFont() && styles.fullLine];
  const content = (
    <>
      <View style={styles.labelRow}>
        <Text variant="meta" tone="textSecondary" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-down" size={16} tone="textSecondary" />}
      </View>
      <Text variant="rowTitle" tone={tone}>
        {value}
      </Text>
    </>
  );
  if (!onPress) return <View style={tileStyle}>{content}</View>;
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={() => onPress()} style={tileStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    // Two tiles stack on a 320 dp screen.
    flexBasis: 140,
    paddingHorizontal: 12,
    paddingVertical: SPACING.list,
    borderRadius: RADII.card,
    backgroundColor: colors.inset,
  },
  fullLine: { flexBasis: "100%" },
  labelRow: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
}));
