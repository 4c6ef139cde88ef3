import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { PriorityLabel } from "@/components/reports/priority-label";
import { StatusBadge } from "@/components/reports/status-badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { FLOATING_SHADOW, RADII, SPACING } from "@/constants/layout";
import { getDistanceM } from "@/domain/geo";
import type { ReportMarker } from "@/domain/report-map";
import { useDevice } from "@/hooks/use-device";
import { useFormatters } from "@/hooks/use-formatters";
import { useKnownLocation } from "@/hooks/use-location";
import { useProjectNames } from "@/hooks/use-projects";
import { useReport } from "@/hooks/use-report";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

type MarkerCardProps = {
  /** The selected marker and those hidden behind it, which the card steps through. */
  markersAtSpot: ReportMarker[];
  selectedIndex: number;
  onSelect: (clientId: string) => void;
};

export function MarkerCard({ markersAtSpot, selectedIndex, onSelect }: MarkerCardProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { system } = useDevice();
  const { showError } = useToast();
  const { formatDistance } = useFormatters();
  const getProjectName = useProjectNames();
  const ownLocation = useKnownLocation();
  const { report } = useReport(markersAtSpot[selectedIndex]?.clientId ?? null);
  const nextMarker = markersAtSpot[(selectedIndex + 1) % markersAtSpot.length];
  if (!report) return null;

  const distance = ownLocation && formatDistance(getDistanceM(ownLocation, report));
  const details = [
    getProjectName(report.projectId),
    distance && t("common.distanceAway", { distance }),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <View style={styles.labels}>
            <Text variant="metaStrong" tone="textSecondary">
              {report.number === null ? t("common.draft") : `#${report.number}`}
            </Text>
            <PriorityLabel priority={report.priority} />
            <View style={styles.status}>
              <StatusBadge status={report.status} />
            </View>
          </View>
          <Text role="heading" variant="rowTitle" numberOfLines={2}>
            {report.title}
          </Text>
          <Text variant="meta" tone="textSecondary" numberOfLines={1}>
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label={t("common.navigate")}
          icon="navigate-outline"
          variant="secondary"
          isCompact
          onPress={() => system.openDirections(report, report.title).catch(showError)}
          style={styles.button}
        />
        <Button
          label={t("map.openReport")}
          isCompact
          onPress={() => navigation.navigate("ReportDetail", { clientId: report.clientId })}
          style={styles.button}
        />
      </View>
      {nextMarker && markersAtSpot.length > 1 && (
        <Button
          label={t("map.nextAtSpot", { position: selectedIndex + 1, total: markersAtSpot.length })}
          icon="layers-outline"
          variant="plain"
          isCompact
          onPress={() => onSelect(nextMarker.clientId)}
          style={styles.next}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, borderRadius: RADII.hero, boxShadow: FLOATING_SHADOW },
  row: { flexDirection: "row", gap: SPACING.list },
  texts: { flex: 1, gap: 2 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.inline,
  },
  status: { marginLeft: "auto" },
  button: { flexGrow: 1, flexBasis: "auto", flexShrink: 1, paddingHorizontal: SPACING.inline },
  next: { marginVertical: -SPACING.inline },
});
