import { useNavigation } from "@react-navigation/native";

import { HomeActions } from "@/components/home-actions";
import { FilterButton } from "@/components/report-filters/filter-button";
import { FilterChips } from "@/components/report-filters/filter-chips";
import { ListEmptyState } from "@/components/report-list/list-empty-state";
import { ListHeader } from "@/components/report-list/list-header";
import type { ListAction } from "@/components/report-list/list-summary";
import { NextJobCard } from "@/components/report-list/next-job-card";
import { ReportList } from "@/components/report-list/report-list";
import { SortButton } from "@/components/report-list/sort-button";
import { SelectionFooter, SelectionHeader } from "@/components/triage/selection-bars";
import { FloatingButton } from "@/components/ui/floating-button";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { getAgendaSection } from "@/domain/agenda";
import type { ReportSummary } from "@/domain/report";
import { usePermission } from "@/hooks/use-current-member";
import { useKnownLocation } from "@/hooks/use-location";
import { useReportList } from "@/hooks/use-report-list";
import { useReportSelection } from "@/hooks/use-report-selection";
import { useReportsTab } from "@/hooks/use-reports-tab";
import { useToday } from "@/hooks/use-today";
import { useTranslation } from "@/hooks/use-translation";

export function ReportsScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const location = useKnownLocation();
  const isFirstTab = !usePermission("view_dashboard");
  const listsOwnWork = !usePermission("list_all_reports");
  const canTriage = usePermission("schedule_reports");
  const hasWeekPlan = usePermission("view_week_plan");
  const { filter, effectiveFilter, sort, isFiltered, isAgenda, setFilter, setSortKey } =
    useReportsTab();
  const list = useReportList(effectiveFilter, sort);
  const selection = useReportSelection();

  const clearFilters = () => setFilter({});
  const getSectionTitle = (report: ReportSummary) =>
    t(`reports.agenda.${getAgendaSection(report, today)}`);

  const actions: ListAction[] = [
    {
      label: t("common.clearFilters"),
      isVisible: isFiltered && list.totalCount > 0,
      onPress: clearFilters,
    },
    {
      label: t("common.more.weekPlan"),
      isVisible: hasWeekPlan && !isFiltered && !selection.isActive,
      onPress: () => navigation.navigate("WeekPlan"),
    },
    {
      label: t("reports.agenda.showFinished"),
      isVisible: listsOwnWork && !isFiltered,
      onPress: () => setFilter({ statuses: ["completed", "closed", "rejected"] }),
    },
    {
      label: t("bulk.select"),
      isVisible: canTriage && list.totalCount > 0 && !selection.isActive,
      onPress: () => selection.replace([]),
    },
  ];

  const listButtons = (
    <>
      <SortButton sortKey={sort.by} onChange={setSortKey} />
      <FilterButton filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen>
      {selection.isActive ? (
        <SelectionHeader
          selection={selection}
          filter={effectiveFilter}
          sort={sort}
          totalCount={list.totalCount}
        />
      ) : (
        <TabHeader title={t("common.tab.reports")}>
          {isFirstTab ? <HomeActions /> : listButtons}
        </TabHeader>
      )}
      <ReportList
        list={list}
        header={
          <ListHeader
            list={list}
            hero={listsOwnWork && !isFiltered && <NextJobCard />}
            search={filter.search ?? ""}
            onSearch={(search) => setFilter({ ...filter, search })}
            chips={
              <FilterChips
                filter={filter}
                onChange={setFilter}
                leading={isFirstTab && listButtons}
              />
            }
            actions={actions}
          />
        }
        emptyState={
          <ListEmptyState
            isFiltered={isFiltered}
            isAgenda={listsOwnWork}
            onClearFilters={clearFilters}
          />
        }
        origin={sort.by === "nearest" || listsOwnWork ? location : null}
        selection={canTriage ? selection : undefined}
        getSectionTitle={isAgenda ? getSectionTitle : undefined}
      />
      {selection.isActive ? (
        <SelectionFooter selection={selection} />
      ) : (
        <FloatingButton
          icon="add"
          label={t("reports.newReport")}
          onPress={() => navigation.navigate("ReportEditor")}
        />
      )}
    </Screen>
  );
}
