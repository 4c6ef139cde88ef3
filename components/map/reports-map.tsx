import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { MarkerCard } from "@/components/map/marker-card";
import { MyLocationButton } from "@/components/map/my-location-button";
import { useReportMarkers } from "@/components/map/use-report-markers";
import { SPACING } from "@/constants/layout";
import type { MapHandle } from "@/device/map";
import { type Bounds, getRegionBounds } from "@/domain/geo";
import {
  getOrganisationRegion,
  getRegionAt,
  getRegionOfBounds,
  type MapRegion,
  scaleRegion,
} from "@/domain/map-region";
import type { ReportFilter } from "@/domain/report-filter";
import { listOverlappingMarkers, type ReportMarker } from "@/domain/report-map";
import type { Coordinates } from "@/domain/types";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useDevice } from "@/hooks/use-device";
import { useLocationPermission } from "@/hooks/use-location";
import { useReportExtent, useViewportReports } from "@/hooks/use-report-map";
import { useTheme } from "@/hooks/use-theme";

/** Reports just outside the view are loaded too, so that a short pan reveals no empty edge. */
const LOADED_AREA_FACTOR = 1.5;
const CELL_ZOOM_FACTOR = 1 / 3;

export type ReportsMapHandle = MapHandle & { showAllReports: () => void };

type ReportsMapProps = {
  ref?: Ref<ReportsMapHandle>;
  filter: ReportFilter;
  /** False gives a preview without gestures, card or buttons. */
  isInteractive?: boolean;
  /** Shown to the left of My location. */
  accessory?: ReactNode;
  /** Keeps the card above the home indicator, on a screen without a tab bar. */
  bottomInset?: number;
  /** Fills its parent by default. */
  style?: StyleProp<ViewStyle>;
  /** Further `Marker` elements, which are never clustered. */
  children?: ReactNode;
};

/** The clustered markers of the reports that match `filter`, with a card for the selected one. */
export function ReportsMap({ style = styles.fill, ...props }: ReportsMapProps) {
  const { colors } = useTheme();
  const extent = useReportExtent(props.filter);
  // A native map ignores a move before it is laid out, so it is mounted once its region is known.
  const [isMounted, setIsMounted] = useState(false);
  if (!isMounted && !extent.isPending) setIsMounted(true);

  return (
    <View style={[{ backgroundColor: colors.inset }, style]}>
      {isMounted && <MountedMap {...props} extent={extent.data ?? null} />}
    </View>
  );
}

function MountedMap({
  ref,
  filter,
  extent,
  isInteractive = true,
  ...props
}: ReportsMapProps & { extent: Bounds | null }) {
  const { MapView } = useDevice().map;
  const { organisation } = useCurrentMember();
  const { colorScheme } = useTheme();
  const isLocationPermitted = useLocationPermission() === "granted";
  // The location dot keeps the GPS running, also on a screen that is hidden.
  const isFocused = useIsFocused();
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(
    extent ? getRegionOfBounds(extent) : getOrganisationRegion(organisation),
  );
  const [region, setRegion] = useState(initialRegion);
  // The press handlers read this, so that a pan does not rebuild the element of every marker.
  const regionRef = useRef(initialRegion);
  const [selection, setSelection] = useState<{ clientId: string; position: Coordinates } | null>(
    null,
  );

  const reports = useViewportReports(
    filter,
    getRegionBounds(scaleRegion(region, LOADED_AREA_FACTOR)),
  ).data;
  const overlappingMarkers =
    selection && reports ? listOverlappingMarkers(reports.markers, selection.position) : [];
  const selectedIndex = overlappingMarkers.findIndex(
    ({ clientId }) => clientId === selection?.clientId,
  );

  const animateToRegion = (target: MapRegion) => mapRef.current?.animateToRegion(target);
  const showAllReports = () => extent && animateToRegion(getRegionOfBounds(extent));
  useImperativeHandle(ref, () => ({ animateToRegion, showAllReports }));

  // The map moves by itself only to its first reports, and to another choice of projects.
  const projectsKey = filter.projectIds?.join() ?? "";
  const fittedProjectsKey = useRef(extent && projectsKey);
  useEffect(() => {
    if (!extent || (isInteractive && fittedProjectsKey.current === projectsKey)) return;
    fittedProjectsKey.current = projectsKey;
    mapRef.current?.animateToRegion(getRegionOfBounds(extent));
  }, [extent, projectsKey, isInteractive]);

  function selectMarker({ clientId, lat, lng }: ReportMarker): void {
    setSelection({ clientId, position: { lat, lng } });
    const couldBeBehindCard = lat < regionRef.current.lat;
    if (couldBeBehindCard) animateToRegion({ ...regionRef.current, lat, lng });
  }

  const { markers, clustering } = useReportMarkers({
    reports,
    selectedClientId: selection?.clientId,
    onMarkerPress: selectMarker,
    onCellPress: ({ lat, lng }) =>
      animateToRegion(scaleRegion({ ...regionRef.current, lat, lng }, CELL_ZOOM_FACTOR)),
  });

  return (
    <>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        colorScheme={colorScheme}
        isInteractive={isInteractive}
        showsUserLocation={isInteractive && isFocused && isLocationPermitted}
        clustering={clustering}
        onRegionChange={(newRegion) => {
          regionRef.current = newRegion;
          setRegion(newRegion);
        }}
        onPress={() => setSelection(null)}
        style={StyleSheet.absoluteFill}
      >
        {markers}
        {props.children}
      </MapView>
      {isInteractive && (
        <View style={[styles.overlay, { bottom: props.bottomInset ?? 0 }]}>
          <View style={styles.buttons}>
            {props.accessory}
            <MyLocationButton onFix={(fix) => animateToRegion(getRegionAt(fix))} />
          </View>
          {selection && selectedIndex >= 0 && (
            <MarkerCard
              overlappingMarkers={overlappingMarkers}
              selectedIndex={selectedIndex}
              onSelect={(clientId) => setSelection({ ...selection, clientId })}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    gap: 12,
    padding: 12,
    pointerEvents: "box-none",
  },
  buttons: {
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: SPACING.inline,
    pointerEvents: "box-none",
  },
});
