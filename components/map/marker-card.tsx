import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ReportSummaryView } from "@/components/reports/report-summary-view";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FLOATING_SHADOW, RADII, SPACING } from "@/constants/layout";
import type { ReportMarker } from "@/domain/report-map";
import { useDirections } from "@/hooks/use-directions";
import { useKnownLocation } from "@/hooks/use-location";
import { useReport } from "@/hooks/use-report";
import { useTranslation } from "@/hooks/use-translation";

type MarkerCardProps = {
  /** The selected marker and those hidden behind it, which the card steps through. */
  overlappingMarkers: ReportMarker[];
  selectedIndex: number;
  onSelect: (clientId: string) => void;
};

export function MarkerCard({ overlappingMarkers, selectedIndex, onSelect }: MarkerCardProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const openDirections = useDirections();
  const ownLocation = useKnownLocation();
  const { report } = useReport(overlappingMarkers[selectedIndex]?.clientId ?? null);
  const nextMarker = overlappingMarkers[(selectedIndex + 1) % overlappingMarkers.length];
  if (!report) return null;

  return (
    <Card style={styles.card}>
      <ReportSummaryView
        report={{ ...report, thumbnail: report.photos[0] ?? null }}
        origin={ownLocation}
      />
      <View style={styles.row}>
        <Button
          label={t("common.navigate")}
          icon="navigate-outline"
          variant="secondary"
          isCompact
          onPress={() => openDirections(report)}
          style={styles.button}
        />
        <Button
          label={t("map.openReport")}
          isCompact
          onPress={() => navigation.navigate("ReportDetail", { clientId: report.clientId })}
          style={styles.button}
        />
      </View>
      {nextMarker && overlappingMarkers.length > 1 && (
        <Button
          label={t("map.nextAtSpot", {
            position: selectedIndex + 1,
            total: overlappingMarkers.length,
          })}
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
  button: { flexGrow: 1, flexBasis: "auto", flexShrink: 1, paddingHorizontal: SPACING.inline },
  next: { marginVertical: -SPACING.inline },
});
