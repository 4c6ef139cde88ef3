import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Project } from "@/api/projects";
import type { MemberScreenProps } from "@/app/navigation/routes";
import { ProjectCard } from "@/components/projects/project-card";
import { ProjectMarker } from "@/components/projects/project-marker";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { QueryContent } from "@/components/ui/query-content";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/layout";
import { getRegionAround, getRegionOfBounds, MAP_SPANS } from "@/domain/map-region";
import { useDevice } from "@/hooks/use-device";
import { useProjects } from "@/hooks/use-projects";
import { useTheme } from "@/hooks/use-theme";
import { useTranslation } from "@/hooks/use-translation";

type ProjectsMapProps = { projects: Project[]; onOpen: (projectId: string) => void };

/** Marks each project at the centre of its reports' extent. */
function ProjectsMap({ projects, onOpen }: ProjectsMapProps) {
  const t = useTranslation();
  const { MapView, Marker } = useDevice().map;
  const { colorScheme } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedProject = projects.find(({ id }) => id === selectedId);
  const markers = projects.flatMap((project) =>
    project.extent ? [{ project, centre: getRegionOfBounds(project.extent) }] : [],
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
  return (
    <View style={styles.map}>
      <MapView
        initialRegion={getRegionAround(
          markers.map(({ centre }) => centre),
          MAP_SPANS.street,
        )}
        colorScheme={colorScheme}
        isInteractive
        onPress={() => setSelectedId(null)}
        style={StyleSheet.absoluteFill}
      >
        {markers.map(({ project, centre }) => {
          const isSelected = project.id === selectedId;
          return (
            <Marker
              // A native marker is a snapshot of its content; a new key redraws it.
              key={`${project.id}-${isSelected}`}
              coordinates={{ lat: centre.lat, lng: centre.lng }}
              accessibilityLabel={`${project.name}: ${project.progress}%`}
              zIndex={isSelected ? 1 : 0}
              onPress={() => setSelectedId(project.id)}
            >
              <ProjectMarker project={project} isSelected={isSelected} />
            </Marker>
          );
        })}
      </MapView>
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

export function ProjectsMapScreen({ navigation }: MemberScreenProps<"ProjectsMap">) {
  const t = useTranslation();
  const query = useProjects();
  return (
    <Screen>
      <StackHeader title={t("projects.map.title")} isBusy={query.isRefetching} />
      <View style={styles.content}>
        <QueryContent query={query}>
          {(projects) => (
            <ProjectsMap
              projects={projects.filter(({ status }) => status !== "closed")}
              onOpen={(projectId) => navigation.navigate("ProjectDetail", { projectId })}
            />
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.list, paddingHorizontal: SPACING.screen },
  map: { flex: 1, marginHorizontal: -SPACING.screen },
  overlay: { position: "absolute", left: 12, right: 12 },
});
