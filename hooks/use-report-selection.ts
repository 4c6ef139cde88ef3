import { useIsFocused } from "@react-navigation/native";
import omit from "lodash/omit";
import { useState } from "react";

import type { ReportSummary } from "@/domain/report";
import { useAndroidBack } from "@/hooks/use-android-back";
import { usePermission } from "@/hooks/use-current-member";

export type ReportSelection = {
  isActive: boolean;
  /** The reports as the user saw them when selecting. */
  reports: ReportSummary[];
  isSelected: (report: ReportSummary) => boolean;
  toggle: (report: ReportSummary) => void;
  /** Starts selecting, or replaces the selection. */
  replace: (reports: ReportSummary[]) => void;
  stop: () => void;
};

export function useReportSelection(): ReportSelection {
  const [reportsById, setReportsById] = useState<Record<string, ReportSummary> | null>(null);
  const canTriage = usePermission("schedule_reports");
  const isActive = canTriage && reportsById !== null;

  const isFocused = useIsFocused();
  const stop = () => setReportsById(null);
  useAndroidBack(isActive && isFocused ? stop : null);

  return {
    isActive,
    reports: Object.values(reportsById ?? {}),
    isSelected: (report) => reportsById?.[report.clientId] !== undefined,
    toggle: (report) =>
      setReportsById((current) =>
        current?.[report.clientId]
          ? omit(current, report.clientId)
          : { ...current, [report.clientId]: report },
      ),
    replace: (reports) =>
      setReportsById(Object.fromEntries(reports.map((report) => [report.clientId, report]))),
    stop,
  };
}
