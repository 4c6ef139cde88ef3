import { useState } from "react";
import { Keyboard } from "react-native";

import type { MemberScreenProps } from "@/app/navigation/routes";
import { CrewGrid } from "@/components/plan/crew-grid";
import type { PressedCell } from "@/components/plan/crew-member-row";
import { DaySheet } from "@/components/plan/day-sheet";
import { PlanTray } from "@/components/plan/plan-tray";
import { QueueSheet } from "@/components/plan/queue-sheet";
import { StackHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { addDaysToDate, getWeekStart } from "@/domain/dates";
import { isUnfinished } from "@/domain/report-access";
import { DAYS_PER_WEEK } from "@/domain/week-plan";
import { useFormatters } from "@/hooks/use-formatters";
import { useReport } from "@/hooks/use-report";
import { useToday } from "@/hooks/use-today";
import { useTranslation } from "@/hooks/use-translation";
import { useCellLabel, useScheduleReport } from "@/hooks/use-week-plan";

/** A report and a cell, chosen in either order, schedule that report. */
export function WeekPlanScreen({ navigation }: MemberScreenProps<"WeekPlan">) {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const getCellLabel = useCellLabel();
  const scheduleReport = useScheduleReport();
  const [weekOffset, setWeekOffset] = useState(0);
  const [openCell, setOpenCell] = useState<PressedCell | null>(null);
  const [selectedClientId, setSelectedClientId] = useState<string | null>(null);

  const weekStart = addDaysToDate(getWeekStart(useToday()), weekOffset * DAYS_PER_WEEK);
  // Read live, so that the transitions start from the status that a colleague may just have set.
  const { report } = useReport(selectedClientId);
  const selectedReport = report && isUnfinished(report.status) ? report : null;
  const closeCell = () => setOpenCell(null);

  function handleCellPress(cell: PressedCell): void {
    Keyboard.dismiss();
    if (selectedReport) scheduleReport(selectedReport, cell);
    else setOpenCell(cell);
    setSelectedClientId(null);
  }

  return (
    <Screen>
      <StackHeader title={t("plan.week", { number: formatDate(weekStart, "I") })}>
        <IconButton
          icon="caret-back"
          label={t("plan.previousWeek")}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <IconButton
          icon="caret-forward"
          label={t("plan.nextWeek")}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </StackHeader>
      <CrewGrid
        weekStart={weekStart}
        hasSelection={selectedReport !== null}
        onCellPress={handleCellPress}
        onShowCurrentWeek={weekOffset === 0 ? undefined : () => setWeekOffset(0)}
      />
      <PlanTray selectedReport={selectedReport} onSelect={setSelectedClientId} />
      {openCell?.reportCount === 0 && (
        <QueueSheet
          title={getCellLabel(openCell)}
          onSelect={(chosenReport) => scheduleReport(chosenReport, openCell)}
          onClose={closeCell}
        />
      )}
      {openCell && openCell.reportCount > 0 && (
        <DaySheet
          cell={openCell}
          onOpen={(clientId) => {
            closeCell();
            navigation.navigate("ReportDetail", { clientId });
          }}
          onMove={(clientId) => {
            closeCell();
            setSelectedClientId(clientId);
          }}
          onClose={closeCell}
        />
      )}
    </Screen>
  );
}
