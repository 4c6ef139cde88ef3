import { useStore } from "zustand";

import type { ReportFilter, ReportSort, ReportSortKey } from "@/domain/report-filter";
import { countActiveCriteria } from "@/domain/report-filter";
import { RULES } from "@/generated/rules";
import { usePermission } from "@/hooks/use-current-member";
import { useKnownLocation } from "@/hooks/use-location";
import { useMemberSession } from "@/hooks/use-member-session";

export type ReportsTabView = {
  /** What the user chose. */
  filter: ReportFilter;
  /** `filter` within what the role lists. */
  effectiveFilter: ReportFilter;
  sort: ReportSort;
  isFiltered: boolean;
  /** A field worker's unfiltered view: their unfinished work by due date. */
  isAgenda: boolean;
  setFilter: (filter: ReportFilter) => void;
  setSortKey: (sortKey: ReportSortKey) => void;
};

export function useReportsTab(): ReportsTabView {
  const { reportListStore } = useMemberSession();
  const filter = useStore(reportListStore, (state) => state.filter);
  const chosenSortKey = useStore(reportListStore, (state) => state.sortKey);
  const isMine = !usePermission("list_all_reports");
  const origin = useKnownLocation();

  const sortKey = chosenSortKey ?? (isMine ? "due_date" : "newest");
  const isFiltered = Boolean(filter.search?.trim()) || countActiveCriteria(filter) > 0;
  const listsOwnUnfinishedWork = isMine && !isFiltered;

  function getSort(): ReportSort {
    if (sortKey !== "nearest") return { by: sortKey };
    return origin
      ? { by: "nearest", origin: { lat: origin.lat, lng: origin.lng } }
      : { by: "newest" };
  }

  return {
    filter,
    effectiveFilter: listsOwnUnfinishedWork
      ? { isMine, statuses: RULES.statusGroups.unfinished }
      : { ...filter, isMine },
    sort: getSort(),
    isFiltered,
    isAgenda: listsOwnUnfinishedWork && sortKey === "due_date",
    setFilter: (nextFilter) => reportListStore.setState({ filter: nextFilter }),
    setSortKey: (nextSortKey) => reportListStore.setState({ sortKey: nextSortKey }),
  };
}
