import { StyleSheet, View } from "react-native";

import { INK, PRIORITY_FILLS } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import { getRegionAround, MAP_SPANS } from "@/domain/map-region";
import type { Schemas } from "@/domain/types";
import { useDevice } from "@/hooks/use-device";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

/** Shows where `reports`, of which there is at least one, lie. */
export function PreviewMap({ reports }: { reports: Schemas["PreviewReport"][] }) {
  const t = useTranslation();
  const { MapView, Marker } = useDevice().map;
  const { colorScheme, colors } = useTheme();
  const region = getRegionAround(reports, MAP_SPANS.street);
  return (
    <View
      accessible
      role="img"
      aria-label={t("imports.preview.map")}
      style={[styles.frame, { borderColor: colors.border }]}
    >
      <MapView
        key={`${region.lat} ${region.lng}`}
        initialRegion={region}
        colorScheme={colorScheme}
        isInteractive={false}
        style={styles.map}
      >
        {reports.map(({ rowNumber, lat, lng, title, priority }) => (
          <Marker key={rowNumber} coordinates={{ lat, lng }} accessibilityLabel={title}>
            <View style={[styles.dot, { backgroundColor: PRIORITY_FILLS[priority] }]} />
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.card, borderWidth: 1 },
  map: { height: 220 },
  dot: { width: 14, height: 14, borderRadius: RADII.pill, borderWidth: 2, borderColor: INK.text },
});
