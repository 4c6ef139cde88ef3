import { StyleSheet, View } from "react-native";

import { MiniMap } from "@/components/map/mini-map";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { formatCoordinates, getDistanceM } from "@/domain/geo";
import type { Report } from "@/domain/report";
import { useDirections } from "@/hooks/use-directions";
import { useFormatters } from "@/hooks/use-formatters";
import { useKnownLocation } from "@/hooks/use-location";
import { useTranslation } from "@/hooks/use-translation";

export function LocationCard({ report }: { report: Report }) {
  const t = useTranslation();
  const openDirections = useDirections();
  const { formatDistance } = useFormatters();
  const ownLocation = useKnownLocation();

  const distance = ownLocation && formatDistance(getDistanceM(ownLocation, report));
  const summary = [
    distance && t("common.distanceAway", { distance }),
    report.accuracyM !== null && `±${formatDistance(report.accuracyM)}`,
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Card style={styles.card}>
      <MiniMap coordinates={report} priority={report.priority} />
      <View style={styles.footer}>
        <View style={styles.texts}>
          {summary !== "" && <Text variant="control">{summary}</Text>}
          <Text selectable variant="meta" tone="textSecondary">
            {formatCoordinates(report)}
          </Text>
        </View>
        <Button
          label={t("common.navigate")}
          icon="navigate"
          variant="plain"
          isCompact
          onPress={() => openDirections(report)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: SPACING.card,
  },
  texts: { flexGrow: 1, paddingVertical: SPACING.inline },
});
