import { FlashList } from "@shopify/flash-list";
import sumBy from "lodash/sumBy";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CrewMemberRow, type PressedCell } from "@/components/plan/crew-member-row";
import { DayHeader } from "@/components/plan/day-header";
import { SyncBanner } from "@/components/sync/sync-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { SearchField } from "@/components/ui/search-field";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { matchesSearch } from "@/domain/search-text";
import type { IsoDate } from "@/domain/types";
import { buildCrewRows, listWeekDays } from "@/domain/week-plan";
import { useFormatters } from "@/hooks/use-formatters";
import { useAssignableMembers, useAssigneeNames, useMembers } from "@/hooks/use-members";
import { useRefresh } from "@/hooks/use-sync-status";
import { useTranslation } from "@/hooks/use-translation";
import { useWorkload } from "@/hooks/use-week-plan";

const MIN_SEARCHABLE_COUNT = 9;

type CrewGridProps = {
  weekStart: IsoDate;
  hasSelection: boolean;
  onCellPress: (cell: PressedCell) => void;
  /** Absent while the current week is shown. */
  onShowCurrentWeek?: () => void;
};

/** One row of seven days for each person. */
export function CrewGrid({ weekStart, onShowCurrentWeek, ...rowProps }: CrewGridProps) {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const refresh = useRefresh();
  const getAssigneeName = useAssigneeNames();
  const assignableMembers = useAssignableMembers();
  const members = useMembers();
  const workload = useWorkload(weekStart);
  const [search, setSearch] = useState("");

  if (!members.data || !workload.data) {
    const failedQuery = [members, workload].find(({ data, error }) => !data && error);
    return (
      <View style={styles.placeholder}>
        {failedQuery ? (
          <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />
        ) : (
          <Skeleton rowCount={2} />
        )}
      </View>
    );
  }

  const days = listWeekDays(weekStart);
  const rows = buildCrewRows(assignableMembers, workload.data, days);
  const period = `${formatDate(weekStart)} – ${formatDate(days.at(-1) ?? weekStart)}`;

  const listHeader = (
    <View style={styles.listHeader}>
      <SyncBanner />
      <View style={styles.periodRow}>
        <Text variant="meta" tone="textSecondary" style={styles.period}>
          {period} · {t("plan.jobCount", { count: sumBy(rows, "totalCount") })}
        </Text>
        {onShowCurrentWeek && (
          <Touchable onPress={onShowCurrentWeek} style={styles.link}>
            <Text variant="control" tone="primary">
              {t("plan.thisWeek")}
            </Text>
          </Touchable>
        )}
      </View>
      {assignableMembers.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField placeholder={t("plan.searchCrew")} value={search} onChange={setSearch} />
      )}
    </View>
  );
  return (
    <>
      <DayHeader days={days} />
      <FlashList
        data={rows.filter((row) => matchesSearch(getAssigneeName(row.assigneeId), search))}
        keyExtractor={(row) => String(row.assigneeId)}
        renderItem={({ item }) => (
          <CrewMemberRow
            row={item}
            name={getAssigneeName(item.assigneeId)}
            days={days}
            {...rowProps}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title={t("plan.noCrewMatch")}
            action={{ label: t("common.clearSearch"), onPress: () => setSearch("") }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<PullToRefresh onRefresh={refresh} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, paddingHorizontal: SPACING.screen },
  listHeader: {
    gap: SPACING.inline,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.inline,
  },
  periodRow: {
    minHeight: TOUCH_TARGET - 2 * SPACING.inline,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.inline,
  },
  period: { flex: 1 },
  link: { minHeight: TOUCH_TARGET, marginVertical: -SPACING.inline, justifyContent: "center" },
});
