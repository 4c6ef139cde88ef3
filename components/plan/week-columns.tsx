import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { DAYS_PER_WEEK } from "@/domain/week-plan";

export const CELL_MARGIN = 2;

/** A row of seven days. A narrow phone gives up its side padding to keep the cells tappable. */
export function WeekColumns({ children }: { children: ReactNode }) {
  const spareWidth = useWindowDimensions().width - DAYS_PER_WEEK * TOUCH_TARGET;
  const paddingHorizontal = clamp(spareWidth / 2, 0, SPACING.screen - CELL_MARGIN);
  return <View style={[styles.row, { paddingHorizontal }]}>{children}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
