import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import type { MapClustering, MapViewProps } from "@/device/map";
import { Marker } from "@/device/native/map-marker";
import { MapView } from "@/device/native/map-view";
import type { Priority } from "@/domain/types";

// Only the native views are replaced: react-native-map-clustering runs as it does on a phone.
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "NativeMap",
  Marker: "NativeMarker",
}));

const CLUSTERING: MapClustering = {
  getLabel: ({ markerCount, highestPriority }) => `${markerCount} ${highestPriority}`,
  renderCluster: ({ markerCount }) => <Text>{markerCount}</Text>,
};

function createMarker(label: string, lat: number, clusterPriority?: Priority) {
  return (
    <Marker
      key={label}
      accessibilityLabel={label}
      coordinates={{ lat, lng: 5 }}
      clusterPriority={clusterPriority}
    >
      <Text>{label}</Text>
    </Marker>
  );
}

function renderMap(props: Partial<MapViewProps>): void {
  const initialRegion = { lat: 52, lng: 5, latDelta: 0.1, lngDelta: 0.1 };
  render(
    <MapView
      initialRegion={initialRegion}
      colorScheme="light"
      isInteractive
      clustering={CLUSTERING}
      {...props}
    />,
  );
}

function listMarkerLabels(): string[] {
  return screen
    .getAllByLabelText(/./)
    .map((marker) => marker.props.accessibilityLabel)
    .sort();
}

test("merges nearby markers into a cluster with their highest priority", () => {
  renderMap({
    children: [
      createMarker("a", 52, "low"),
      createMarker("b", 52.0001, "urgent"),
      createMarker("far", 52.04, "low"),
    ],
  });

  expect(listMarkerLabels()).toEqual(["2 urgent", "far"]);
});

test("never clusters a marker without a priority", () => {
  renderMap({ children: [createMarker("report", 52, "low"), createMarker("member", 52)] });

  expect(listMarkerLabels()).toEqual(["member", "report"]);
});

test("splits a cluster when the map zooms in", () => {
  renderMap({ children: [createMarker("a", 52, "low"), createMarker("b", 52.00001, "low")] });

  fireEvent(screen.root, "regionChangeComplete", {
    latitude: 52,
    longitude: 5,
    latitudeDelta: 0.00045,
    longitudeDelta: 0.00045,
  });

  expect(listMarkerLabels()).toEqual(["a", "b"]);
});

test("does not report a press on a marker as a press on the map", () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireEvent.press(screen.root, {
    nativeEvent: { action: "marker-press", coordinate: { latitude: 52, longitude: 5 } },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test("reports where a dragged marker was dropped", () => {
  const onDragEnd = jest.fn();
  const pin = (
    <Marker accessibilityLabel="pin" coordinates={{ lat: 52, lng: 5 }} onDragEnd={onDragEnd}>
      <Text>pin</Text>
    </Marker>
  );
  renderMap({ clustering: undefined, children: pin });

  fireEvent(screen.getByLabelText("pin"), "dragEnd", {
    nativeEvent: { coordinate: { latitude: 53, longitude: 6 } },
  });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 53, lng: 6 });
});
