import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { formatReportNumber, useDueLabel } from "@/components/reports/report-labels";
import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/hero-card";
import { SPACING } from "@/constants/layout";
import { getDistanceM } from "@/domain/geo";
import { useDirections } from "@/hooks/use-directions";
import { useFormatters } from "@/hooks/use-formatters";
import { useKnownLocation } from "@/hooks/use-location";
import { useNextJob } from "@/hooks/use-next-job";
import { useTranslation } from "@/hooks/use-translation";

export function NextJobCard() {
  const t = useTranslation();
  const navigation = useNavigation();
  const openDirections = useDirections();
  const { formatDistance } = useFormatters();
  const origin = useKnownLocation();
  const getDueLabel = useDueLabel();
  const report = useNextJob();
  if (!report) return null;

  const details = [
    formatReportNumber(t, report.number),
    t(`common.priority.${report.priority}`),
    getDueLabel(report)?.text,
    origin && t("common.distanceAway", { distance: formatDistance(getDistanceM(origin, report)) }),
    report.syncState === "pending" && t("common.waitingToSync"),
  ];
  return (
    <HeroCard
      overline={t(`reports.agenda.${report.status === "in_progress" ? "currentJob" : "nextJob"}`)}
      title={report.title}
      description={details.filter(Boolean).join(" · ")}
    >
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          icon="navigate-outline"
          label={t("common.navigate")}
          onPress={() => openDirections(report)}
          style={styles.button}
        />
        <Button
          isCompact
          label={t("reports.agenda.openJob")}
          onPress={() => navigation.navigate("ReportDetail", { clientId: report.clientId })}
          style={styles.button}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.inline },
  button: { flexGrow: 1 },
});
