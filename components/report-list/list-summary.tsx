import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useTranslation } from "@/hooks/use-translation";

export type ListAction = { label: string; isVisible: boolean; onPress: () => void };

/** The number of matching reports, and the list's text actions. */
export function ListSummary({ count, actions }: { count: number; actions: ListAction[] }) {
  const t = useTranslation();
  const visibleActions = actions.filter((action) => action.isVisible);
  if (count === 0 && visibleActions.length === 0) return null;
  return (
    <View style={styles.summary}>
      <Text variant="control" tone="textSecondary" aria-live="polite" style={styles.count}>
        {count > 0 && t("reports.count", { count })}
      </Text>
      {visibleActions.map(({ label, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={styles.action}>
          <Text variant="control" tone="primary">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: 12,
    marginVertical: -SPACING.list,
    paddingHorizontal: SPACING.screen,
  },
  count: { flexGrow: 1 },
  action: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
