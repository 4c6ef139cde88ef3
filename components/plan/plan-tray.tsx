import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { QueueCardContent } from "@/components/plan/queue-card-content";
import { QueueSheet } from "@/components/plan/queue-sheet";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";
import type { Report } from "@/domain/report";
import { PLAN_QUEUES } from "@/domain/week-plan";
import { useFormatters } from "@/hooks/use-formatters";
import { useReportCount, useReportSummaries } from "@/hooks/use-report-list";
import { useOutboxState } from "@/hooks/use-sync-status";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

const MAX_CARD_COUNT = 12;
const CARD_HEIGHT = 58;

type PlanTrayProps = {
  selectedReport: Report | null;
  onSelect: (clientId: string | null) => void;
};

/** The most urgent unplanned reports, or the one that waits for a tap on a day. */
export function PlanTray({ selectedReport, onSelect }: PlanTrayProps) {
  const t = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.list;
  const reports = useReportSummaries(
    PLAN_QUEUES.unplanned,
    { by: "priority" },
    MAX_CARD_COUNT,
  ).data;
  const reportCount = useReportCount(PLAN_QUEUES.unplanned).data ?? 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const hasSynced = useOutboxState((state) => state.lastSyncedAt !== null);

  // Before the first download, an empty queue does not mean that everything is planned.
  if (!hasSynced && reportCount === 0) return null;
  if (selectedReport) {
    return (
      <View style={[styles.tray, { paddingBottom }]}>
        <View style={styles.titleRow}>
          <Text role="alert" variant="rowTitle" tone="primary" style={styles.title}>
            {t("plan.chooseCell")}
          </Text>
        </View>
        <View style={[styles.cards, styles.selection]}>
          <View style={[styles.card, styles.selectedCard]}>
            <QueueCardContent report={selectedReport} />
          </View>
          <IconButton
            icon="close"
            label={t("plan.cancelSelection")}
            onPress={() => onSelect(null)}
          />
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.tray, { paddingBottom }]}>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.titleRow}>
        <Text variant="rowTitle" style={styles.title}>
          {t("plan.queue.unplanned")} · {formatNumber(reportCount)}
        </Text>
        <Text variant="control" tone="primary">
          {t("plan.allReports")}
        </Text>
        <Icon name="chevron-up" size={16} tone="primary" />
      </Touchable>
      {reports?.length === 0 ? (
        <Text variant="detail" tone="textSecondary" style={styles.cards}>
          {t("plan.queueEmpty.unplanned")}
        </Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        >
          {reports?.map((report) => (
            <Touchable
              key={report.clientId}
              onPress={() => onSelect(report.clientId)}
              style={styles.card}
            >
              <QueueCardContent report={report} />
            </Touchable>
          ))}
        </ScrollView>
      )}
      {isSheetOpen && (
        <QueueSheet
          title={t("plan.chooseReport")}
          onSelect={({ clientId }) => onSelect(clientId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tray: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  titleRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: SPACING.screen,
  },
  title: { flex: 1 },
  cards: { gap: SPACING.inline, paddingHorizontal: SPACING.screen },
  selection: { flexDirection: "row", alignItems: "center" },
  card: {
    width: 232,
    minHeight: CARD_HEIGHT,
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  selectedCard: { flex: 1, borderWidth: 2, borderColor: colors.primary },
}));
