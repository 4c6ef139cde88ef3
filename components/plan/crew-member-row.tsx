import { StyleSheet, View } from "react-native";

import { DayCell } from "@/components/plan/day-cell";
import { WeekColumns } from "@/components/plan/week-columns";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import type { IsoDate } from "@/domain/types";
import type { CrewRow, PlanCell } from "@/domain/week-plan";
import { useToday } from "@/hooks/use-today";
import { useTranslation } from "@/hooks/use-translation";
import { useCellLabel } from "@/hooks/use-week-plan";

/** `canSchedule` is false in the past, and in a row that is not assignable. */
export type PressedCell = PlanCell & { reportCount: number; canSchedule: boolean };

type CrewMemberRowProps = {
  row: CrewRow;
  name: string;
  days: IsoDate[];
  hasSelection: boolean;
  onCellPress: (cell: PressedCell) => void;
};

export function CrewMemberRow({ row, name, days, hasSelection, onCellPress }: CrewMemberRowProps) {
  const t = useTranslation();
  const today = useToday();
  const getCellLabel = useCellLabel();
  const describeLoad = (count: number) =>
    count ? t("plan.jobCount", { count }) : t("plan.noJobs");

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="label"
          tone={row.isAssignable ? "text" : "warning"}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="meta" tone="textSecondary">
          {describeLoad(row.totalCount)}
        </Text>
      </View>
      <WeekColumns>
        {days.map((day, index) => {
          const cell = {
            assigneeId: row.assigneeId,
            day,
            reportCount: row.dayCounts[index] ?? 0,
            canSchedule: row.isAssignable && day >= today,
          };
          return (
            <DayCell
              key={index}
              label={`${getCellLabel(cell)}: ${describeLoad(cell.reportCount)}`}
              reportCount={cell.reportCount}
              isTarget={hasSelection && cell.canSchedule}
              isDisabled={!cell.canSchedule && (hasSelection || cell.reportCount === 0)}
              onPress={() => onCellPress(cell)}
            />
          );
        })}
      </WeekColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingBottom: SPACING.list },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.inline,
    paddingHorizontal: SPACING.screen,
  },
  name: { flex: 1 },
});
