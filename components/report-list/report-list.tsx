import { useIsFocused, useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { ReportRow } from "@/components/reports/report-row";
import { ErrorState } from "@/components/ui/error-state";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-button";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import type { ReportSummary } from "@/domain/report";
import type { Coordinates } from "@/domain/types";
import type { ReportList as ReportListData } from "@/hooks/use-report-list";
import type { ReportSelection } from "@/hooks/use-report-selection";
import { useOutboxState, useRefresh } from "@/hooks/use-sync-status";

type ReportListProps = {
  list: ReportListData;
  /** Scrolls with the rows, and brings its own side padding. */
  header?: ReactElement;
  emptyState: ReactElement;
  origin?: Coordinates | null;
  selection?: ReportSelection;
  /** Starts a titled section wherever the title differs from the previous row's. */
  getSectionTitle?: (report: ReportSummary) => string;
};

export function ReportList({
  list,
  origin,
  selection,
  getSectionTitle,
  ...props
}: ReportListProps) {
  const navigation = useNavigation();
  const refresh = useRefresh();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<ReportSummary>>(null);
  useScrollToTop(listRef);

  const openReport = ({ clientId }: ReportSummary) =>
    navigation.navigate("ReportDetail", { clientId });

  function renderRow({ item: report, index }: { item: ReportSummary; index: number }) {
    const previousReport = list.reports[index - 1];
    const sectionTitle = getSectionTitle?.(report);
    const startsSection = !previousReport || getSectionTitle?.(previousReport) !== sectionTitle;
    return (
      <View style={styles.item}>
        {sectionTitle && startsSection && (
          <Text role="heading" variant="heading" style={styles.sectionTitle}>
            {sectionTitle}
          </Text>
        )}
        <ReportRow
          report={report}
          origin={origin}
          isSelected={selection?.isActive ? selection.isSelected(report) : undefined}
          onPress={selection?.isActive ? selection.toggle : openReport}
          onLongPress={selection?.toggle}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={list.reports}
      renderItem={renderRow}
      keyExtractor={(report) => report.clientId}
      // A hidden list can measure its rows as 0 px high, and would then load every page.
      onEndReached={isFocused ? list.loadNext : undefined}
      onEndReachedThreshold={2}
      // Anchoring would keep a new report above the top edge, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      ListHeaderComponent={props.header}
      ListEmptyComponent={<ListPlaceholder list={list} emptyState={props.emptyState} />}
      contentContainerStyle={styles.content}
    />
  );
}

/** An empty list is only "empty" once the first download has told the phone so. */
function ListPlaceholder({ list, emptyState }: Pick<ReportListProps, "list" | "emptyState">) {
  const refresh = useRefresh();
  const hasSynced = useOutboxState((state) => state.lastSyncedAt !== null);
  const pullErrorCode = useOutboxState((state) => state.pullErrorCode);
  const error = list.error ?? (hasSynced ? null : pullErrorCode);

  function renderState() {
    if (error) return <ErrorState error={error} onRetry={refresh} />;
    return list.isLoading || !hasSynced ? <Skeleton /> : emptyState;
  }
  return <View style={styles.item}>{renderState()}</View>;
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.list },
  sectionTitle: { marginTop: 4, marginBottom: SPACING.inline },
});
