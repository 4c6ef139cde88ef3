import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/banner";
import { FLOATING_SHADOW } from "@/constants/layout";
import { countActiveCriteria, type ReportFilter } from "@/domain/report-filter";
import { usePermission } from "@/hooks/use-current-member";
import { useFormatters } from "@/hooks/use-formatters";
import { useReportCount } from "@/hooks/use-report-list";
import { useOutboxState, useRefresh } from "@/hooks/use-sync-status";
import { useTranslation } from "@/hooks/use-translation";

type MapNoticeProps = { filter: ReportFilter; onClearFilter: () => void };

/** Says why the map is empty, incomplete or out of date. */
export function MapNotice({ filter, onClearFilter }: MapNoticeProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();
  const refresh = useRefresh();
  const canCreateReport = usePermission("contribute");
  const isEmpty = useReportCount(filter).data === 0;
  const isOnline = useOutboxState((state) => state.isOnline);
  const hasPullFailed = useOutboxState((state) => state.pullErrorCode !== null);
  const isBackfilling = useOutboxState((state) => state.backfill !== null);
  const lastSyncedAt = useOutboxState((state) => state.lastSyncedAt);
  const time = lastSyncedAt && formatInstant(lastSyncedAt);

  if (isEmpty && countActiveCriteria(filter) > 0) {
    return (
      <Banner
        icon="funnel-outline"
        tint="slate"
        message={t("map.noMatch")}
        onPress={onClearFilter}
        style={styles.notice}
      />
    );
  }
  if (!isOnline) {
    const message = time ? t("common.offlineSince", { time }) : t("common.offlineTitle");
    return <Banner icon="cloud-offline-outline" message={message} style={styles.notice} />;
  }
  if (hasPullFailed) {
    const message = time ? t("common.refreshFailed", { time }) : t("common.loadFailed");
    return <Banner icon="refresh" message={message} onPress={refresh} style={styles.notice} />;
  }
  if (!time || isBackfilling) {
    return (
      <Banner
        icon="cloud-download-outline"
        tint="blue"
        message={t("map.loading")}
        style={styles.notice}
      />
    );
  }
  if (!isEmpty) return null;
  return (
    <Banner
      icon="map-outline"
      tint="blue"
      message={t(canCreateReport ? "map.emptyCreate" : "map.empty")}
      onPress={canCreateReport ? () => navigation.navigate("ReportEditor") : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: 12, boxShadow: FLOATING_SHADOW } });
