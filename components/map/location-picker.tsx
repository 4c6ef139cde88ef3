import { useRef, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";

import { MyLocationButton } from "@/components/map/my-location-button";
import { ReportMarker } from "@/components/map/report-marker";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { StackHeader } from "@/components/ui/header";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { ModalToastHost } from "@/components/ui/toast-host";
import { FLOATING_SHADOW } from "@/constants/layout";
import type { LocationFix } from "@/device/location";
import type { MapHandle } from "@/device/map";
import { formatCoordinates } from "@/domain/geo";
import { getOrganisationRegion, getRegionAt } from "@/domain/map-region";
import type { PinLocation } from "@/domain/report-form";
import type { Coordinates, Priority } from "@/domain/types";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useDevice } from "@/hooks/use-device";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type LocationPickerProps = {
  title?: string;
  /** Null opens at the organisation's map centre, without a pin. */
  initialLocation: (Coordinates & { accuracyM?: number | null }) | null;
  priority?: Priority;
  /** The visible span in degrees; see `MAP_SPANS`. */
  span?: number;
  /** Followed by `onClose`. */
  onConfirm: (location: PinLocation) => void;
  onClose: () => void;
};

/** A full-screen map on which the user places one pin; open while mounted. */
export function LocationPicker({ initialLocation, onClose, ...props }: LocationPickerProps) {
  const t = useTranslation();
  const { MapView, Marker } = useDevice().map;
  const { organisation } = useCurrentMember();
  const { colorScheme } = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const [pin, setPin] = useState(initialLocation);
  const title = props.title ?? t("map.picker.title");

  function moveToFix(fix: LocationFix): void {
    setPin(fix);
    mapRef.current?.animateToRegion(getRegionAt(fix, props.span));
  }

  function confirmPin(): void {
    if (!pin) return;
    props.onConfirm({ lat: pin.lat, lng: pin.lng, accuracyM: pin.accuracyM ?? null });
    onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen>
        <StackHeader title={title} isModal onBack={onClose} />
        <View style={styles.mapArea}>
          <MapView
            ref={mapRef}
            initialRegion={
              initialLocation
                ? getRegionAt(initialLocation, props.span)
                : getOrganisationRegion(organisation)
            }
            colorScheme={colorScheme}
            isInteractive
            onPress={setPin}
            style={StyleSheet.absoluteFill}
          >
            {pin && (
              <Marker coordinates={pin} accessibilityLabel={t("map.pin")} onDragEnd={setPin}>
                <ReportMarker priority={props.priority} size="large" />
              </Marker>
            )}
          </MapView>
          <Banner
            icon="hand-left-outline"
            tint="blue"
            message={t(pin ? "map.picker.moveHint" : "map.picker.placeHint")}
            style={styles.hint}
          />
          <View style={styles.locationButton}>
            <MyLocationButton onFix={moveToFix} />
          </View>
        </View>
        <ScreenFooter>
          <Text variant="detail" tone="textSecondary" style={styles.coordinates}>
            {pin ? formatCoordinates(pin) : t("map.picker.noPin")}
          </Text>
          <Button
            label={t("map.picker.confirm")}
            icon="checkmark"
            isDisabled={!pin}
            onPress={confirmPin}
          />
        </ScreenFooter>
      </Screen>
      <ModalToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  mapArea: { flex: 1 },
  hint: { margin: 12, boxShadow: FLOATING_SHADOW, pointerEvents: "none" },
  locationButton: { position: "absolute", right: 12, bottom: 12 },
  coordinates: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
