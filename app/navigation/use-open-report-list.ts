import { useNavigation } from "@react-navigation/native";

import type { ReportFilter } from "@/domain/report-filter";
import { usePermission } from "@/hooks/use-current-member";
import { useMemberSession } from "@/hooks/use-member-session";

/**
 * Returns a function that shows the reports matching `filter`. From a tab it opens the Reports tab.
 * From a stack screen, or for a role without that tab, it pushes a list named `title`, so that
 * Back returns to where the user was.
 */
export function useOpenReportList(): (filter: ReportFilter, title: string) => void {
  const navigation = useNavigation();
  const { reportListStore } = useMemberSession();
  const hasReportsTab = usePermission("view_reports_tab");

  return (filter, title) => {
    if (hasReportsTab && navigation.getState()?.type === "tab") {
      reportListStore.setState({ filter });
      navigation.navigate("Tabs", { screen: "Reports" });
    } else {
      navigation.navigate("ReportList", { filter, title });
    }
  };
}
