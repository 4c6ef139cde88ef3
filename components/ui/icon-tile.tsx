import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import type { TintName } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import { useTheme } from "@/hooks/use-theme";

type IconTileProps = { icon: IconName; tint?: TintName; size?: number; isRound?: boolean };

export function IconTile({ icon, tint = "emerald", size = 38, isRound }: IconTileProps) {
  const { text, background } = useTheme().colors.tints[tint];
  const borderRadius = isRound ? RADII.pill : RADII.button;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
