import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Project } from "@/api/projects";
import { ProjectCard } from "@/components/projects/project-card";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { SearchField } from "@/components/ui/search-field";
import { SPACING } from "@/constants/layout";
import { PROJECT_STATUSES, type ProjectStatus } from "@/domain/project";
import { matchesSearch } from "@/domain/search-text";
import { useTranslation } from "@/hooks/use-translation";

const MIN_SEARCHABLE_COUNT = 10;

type ProjectListProps = {
  projects: Project[];
  onOpen: (project: Project) => void;
  onRefresh: () => Promise<unknown>;
};

export function ProjectList({ projects, onOpen, onRefresh }: ProjectListProps) {
  const t = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<ProjectStatus>("active");
  const [search, setSearch] = useState("");

  const getMatches = (status: ProjectStatus) =>
    projects.filter(
      (project) =>
        project.status === status && matchesSearch(`${project.name} ${project.code}`, search),
    );
  const emptyState = search.trim() ? (
    <EmptyState
      icon="search-outline"
      title={t("projects.empty.noMatch")}
      action={{ label: t("common.clearSearch"), onPress: () => setSearch("") }}
    />
  ) : (
    <EmptyState icon="briefcase-outline" title={t(`projects.empty.${selectedStatus}`)} />
  );

  return (
    <>
      {projects.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField placeholder={t("projects.search")} value={search} onChange={setSearch} />
      )}
      <View style={styles.fullWidth}>
        <ChipRow>
          {PROJECT_STATUSES.map((status) => (
            <Chip
              key={status}
              role="radio"
              label={`${t(`projects.status.${status}`)} ${getMatches(status).length}`}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipRow>
      </View>
      <FlashList
        key={selectedStatus}
        data={getMatches(selectedStatus)}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ProjectCard project={item} onPress={() => onOpen(item)} />
          </View>
        )}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.screen },
  item: { paddingBottom: SPACING.list },
});
