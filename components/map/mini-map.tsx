import { useEffect, useRef } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { ReportMarker } from "@/components/map/report-marker";
import type { MapHandle } from "@/device/map";
import { getRegionAt, MAP_SPANS } from "@/domain/map-region";
import type { Coordinates, Priority } from "@/domain/types";
import { useDevice } from "@/hooks/use-device";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type MiniMapProps = {
  coordinates: Coordinates;
  priority?: Priority;
  /** The visible span in degrees; see `MAP_SPANS`. */
  span?: number;
  /** 112 high by default. */
  style?: StyleProp<ViewStyle>;
};

/** A map that stays centred on one pin. It ignores touches, so a parent can be pressable. */
export function MiniMap({
  coordinates: { lat, lng },
  priority,
  span = MAP_SPANS.street,
  style,
}: MiniMapProps) {
  const t = useTranslation();
  const { MapView, Marker } = useDevice().map;
  const { colorScheme } = useTheme();
  const mapRef = useRef<MapHandle>(null);

  useEffect(
    () => mapRef.current?.animateToRegion(getRegionAt({ lat, lng }, span)),
    [lat, lng, span],
  );

  return (
    <MapView
      ref={mapRef}
      initialRegion={getRegionAt({ lat, lng }, span)}
      colorScheme={colorScheme}
      isInteractive={false}
      style={[styles.map, style]}
    >
      <Marker key={priority} coordinates={{ lat, lng }} accessibilityLabel={t("map.pin")}>
        <ReportMarker priority={priority} size="medium" />
      </Marker>
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: 112 } });
