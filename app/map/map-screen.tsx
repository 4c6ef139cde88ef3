import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapNotice } from "@/app/map/map-notice";
import { TeamSheet } from "@/app/map/team-sheet";
import { useTeamMarkers } from "@/app/map/use-team-markers";
import { ReportsMap, type ReportsMapHandle } from "@/components/map/reports-map";
import { FilterSheet } from "@/components/report-filters/filter-sheet";
import { Chip } from "@/components/ui/chip";
import { FLOATING_SHADOW, SPACING } from "@/constants/layout";
import { getRegionAt } from "@/domain/map-region";
import { countActiveCriteria, type ReportFilter } from "@/domain/report-filter";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useSharingState, useTeamPositions } from "@/hooks/use-positions";
import { useReportCount } from "@/hooks/use-report-list";
import { useTranslation } from "@/hooks/use-translation";

export function MapScreen() {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const { organisation } = useCurrentMember();
  const mapRef = useRef<ReportsMapHandle>(null);
  const [filter, setFilter] = useState<ReportFilter>({});
  const [openSheet, setOpenSheet] = useState<"filter" | "team" | null>(null);
  const [focusedUserId, setFocusedUserId] = useState<string | null>(null);
  const reportCount = useReportCount(filter).data;
  const criterionCount = countActiveCriteria(filter);
  const positions = useTeamPositions();
  const sharingState = useSharingState();

  /** Null lists everyone. */
  function openTeamSheet(userId: string | null): void {
    setFocusedUserId(userId);
    setOpenSheet("team");
  }
  const teamMarkers = useTeamMarkers(positions, ({ userId }) => openTeamSheet(userId));

  const sharingChip = sharingState !== "off" && (
    <Chip
      icon={sharingState === "on" ? "radio-outline" : "warning-outline"}
      label={t(sharingState === "on" ? "map.sharing.shared" : "map.sharing.notShared")}
      onPress={() => openTeamSheet(null)}
      style={styles.chip}
    />
  );

  return (
    <View style={styles.screen}>
      <ReportsMap ref={mapRef} filter={filter} accessory={sharingChip}>
        {teamMarkers}
      </ReportsMap>
      <View style={[styles.overlay, { top: insets.top }]}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <Chip
            icon="options-outline"
            label={
              criterionCount > 0
                ? t("map.activeFilters", { count: criterionCount })
                : t("reports.filter.title")
            }
            isSelected={criterionCount > 0}
            onPress={() => setOpenSheet("filter")}
            style={styles.chip}
          />
          {reportCount !== undefined && reportCount > 0 && (
            <Chip
              label={t("reports.count", { count: reportCount })}
              onPress={() => mapRef.current?.showAllReports()}
              style={styles.chip}
            />
          )}
          {organisation.locationSharing && (
            <Chip
              icon="people-outline"
              label={t("map.team.count", { count: positions.length })}
              onPress={() => openTeamSheet(null)}
              style={styles.chip}
            />
          )}
        </ScrollView>
        <MapNotice filter={filter} onClearFilter={() => setFilter({})} />
      </View>
      {openSheet === "filter" && (
        <FilterSheet
          dimensionKeys={["project", "status", "priority"]}
          filter={filter}
          onChange={setFilter}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "team" && (
        <TeamSheet
          positions={positions.filter(({ userId }) => !focusedUserId || userId === focusedUserId)}
          onSelect={(position) => mapRef.current?.animateToRegion(getRegionAt(position))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  chips: { gap: SPACING.inline, padding: 12, paddingBottom: SPACING.section },
  chip: { flexShrink: 1, paddingHorizontal: 11, boxShadow: FLOATING_SHADOW },
});
