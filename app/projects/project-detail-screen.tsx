import type { MemberScreenProps } from "@/app/navigation/routes";
import { useOpenReportList } from "@/app/navigation/use-open-report-list";
import { ProjectMapCard } from "@/components/projects/project-map-card";
import { ProjectMembers } from "@/components/projects/project-members";
import { ProjectSummaryCard } from "@/components/projects/project-summary-card";
import { StatusCountsCard } from "@/components/projects/status-counts-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { QueryContent } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { usePermission } from "@/hooks/use-current-member";
import { useProjectsWithStatistics } from "@/hooks/use-projects";
import { useTranslation } from "@/hooks/use-translation";

export function ProjectDetailScreen({ navigation, route }: MemberScreenProps<"ProjectDetail">) {
  const { projectId } = route.params;
  const t = useTranslation();
  const openReportList = useOpenReportList();
  const canManage = usePermission("manage_projects");
  const query = useProjectsWithStatistics();
  const project = query.data?.find(({ id }) => id === projectId);

  function renderSections() {
    if (!project && query.isFetching) return <Skeleton />;
    if (!project)
      return <EmptyState icon="briefcase-outline" title={t("projects.detail.notFound")} />;
    return (
      <>
        <ProjectSummaryCard project={project} />
        <StatusCountsCard project={project} onOpen={openReportList} />
        <ProjectMapCard
          project={project}
          onOpen={() => navigation.navigate("ProjectMap", { projectId })}
        />
        <ProjectMembers project={project} />
      </>
    );
  }

  const header = (
    <StackHeader title={project?.code ?? t("projects.detail.title")} isBusy={query.isRefetching}>
      {project && canManage && (
        <IconButton
          icon="create-outline"
          label={t("projects.detail.edit")}
          onPress={() => navigation.navigate("ProjectEditor", { projectId })}
        />
      )}
    </StackHeader>
  );
  const footer = project && project.status !== "closed" && (
    <Button
      label={t("reports.newReport")}
      icon="add"
      onPress={() => navigation.navigate("ReportEditor", { projectId })}
    />
  );
  return (
    <ScrollScreen header={header} footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query}>{renderSections}</QueryContent>
    </ScrollScreen>
  );
}
