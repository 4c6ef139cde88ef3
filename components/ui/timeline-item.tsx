import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { TintName } from "@/constants/colors";
import { TOUCH_TARGET } from "@/constants/layout";

type TimelineItemProps = {
  icon: IconName;
  tint: TintName;
  time: string;
  onPress?: () => void;
  /** `Text` elements that describe the event. */
  children: ReactNode;
};

export function TimelineItem({ icon, tint, time, onPress, children }: TimelineItemProps) {
  const content = (
    <>
      <IconTile icon={icon} tint={tint} size={30} isRound />
      <View style={styles.texts}>
        {children}
        <Text variant="meta" tone="textSecondary">
          {time}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.item}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.item, styles.pressable]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: 12 },
  pressable: { minHeight: TOUCH_TARGET },
  texts: { flex: 1, gap: 2 },
});
