import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Project } from "@/api/projects";
import { ProjectCard } from "@/components/projects/project-card";
import { ProjectMarker } from "@/components/projects/project-marker";
import { Banner } from "@/components/ui/banner";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { SPACING } from "@/constants/layout";
import type { MapHandle } from "@/device/map";
import { getRegionAround, getRegionOfBounds, MAP_SPANS, scaleRegion } from "@/domain/map-region";
import { useDevice } from "@/hooks/use-device";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

// A marker with a code is wider than the pin that a region's own margin allows for.
const MARKER_MARGIN_FACTOR = 1.25;

type ProjectsMapProps = { projects: Project[]; onOpen: (projectId: string) => void };

/** Marks each project at the centre of its reports. The chips reach a marker that another hides. */
export function ProjectsMap({ projects, onOpen }: ProjectsMapProps) {
  const t = useTranslation();
  const { MapView, Marker } = useDevice().map;
  const { colorScheme } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedProject = projects.find(({ id }) => id === selectedId);
  const markers = projects.flatMap((project) =>
    project.extent ? [{ project, region: getRegionOfBounds(project.extent) }] : [],
  );
  const unlocatedCount = projects.length - markers.length;

  if (markers.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={t("projects.map.empty")}
        description={t("projects.map.emptyDescription")}
      />
    );
  }

  const centres = markers.map(({ region }) => region);
  return (
    <View style={styles.map}>
      <MapView
        ref={mapRef}
        initialRegion={scaleRegion(
          getRegionAround(centres, MAP_SPANS.street),
          MARKER_MARGIN_FACTOR,
        )}
        colorScheme={colorScheme}
        isInteractive
        onPress={() => setSelectedId(null)}
        style={StyleSheet.absoluteFill}
      >
        {markers.map(({ project, region }) => {
          const isSelected = project.id === selectedId;
          return (
            <Marker
              key={[project.id, project.code, project.status, isSelected, colorScheme].join()}
              coordinates={{ lat: region.lat, lng: region.lng }}
              accessibilityLabel={`${project.name}: ${project.progress}%`}
              zIndex={isSelected ? 1 : 0}
              onPress={() => setSelectedId(project.id)}
            >
              <ProjectMarker project={project} isSelected={isSelected} />
            </Marker>
          );
        })}
      </MapView>
      <ChipRow>
        {markers.map(({ project, region }) => (
          <Chip
            key={project.id}
            role="radio"
            label={project.code}
            isSelected={project.id === selectedId}
            onPress={() => {
              setSelectedId(project.id);
              mapRef.current?.animateToRegion(region);
            }}
          />
        ))}
      </ChipRow>
      <View style={[styles.overlay, { bottom: bottom + SPACING.section }]}>
        {selectedProject && (
          <ProjectCard project={selectedProject} onPress={() => onOpen(selectedProject.id)} />
        )}
        {!selectedProject && unlocatedCount > 0 && (
          <Banner
            icon="information-circle-outline"
            tint="blue"
            message={t("projects.map.unlocated", { count: unlocatedCount })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: -SPACING.screen, paddingTop: 12 },
  overlay: { position: "absolute", left: 12, right: 12 },
});
