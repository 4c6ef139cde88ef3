import { useNavigation } from "@react-navigation/native";

import type { Dashboard, DashboardEvent } from "@/api/dashboard";
import { useOpenReportList } from "@/app/navigation/use-open-report-list";
import { ActivityCard } from "@/components/dashboard/activity-card";
import { CategoryCard } from "@/components/dashboard/category-card";
import { CounterTiles } from "@/components/dashboard/counter-tiles";
import { NextTaskCard } from "@/components/dashboard/next-task-card";
import { ProjectProgressCard } from "@/components/dashboard/project-progress-card";
import { TrendCard } from "@/components/dashboard/trend-card";
import type { NextTask } from "@/domain/next-task";
import { usePermission } from "@/hooks/use-current-member";

export function DashboardSections({ dashboard }: { dashboard: Dashboard }) {
  const navigation = useNavigation();
  const openReportList = useOpenReportList();
  const canViewProjects = usePermission("view_projects_tab");
  const canViewTeam = usePermission("view_team");

  function openTask({ kind, filter }: NextTask, title: string): void {
    if (kind === "plan") navigation.navigate("WeekPlan");
    else openReportList(filter, title);
  }

  function openProject({ id, name }: { id: string; name: string }): void {
    if (canViewProjects) navigation.navigate("ProjectDetail", { projectId: id });
    else openReportList({ projectIds: [id] }, name);
  }

  function getEventOpener({ type, targetId, projectName }: DashboardEvent) {
    switch (type) {
      case "project_created":
        return () => openProject({ id: targetId, name: projectName ?? "" });
      case "member_joined":
        return canViewTeam
          ? () => navigation.navigate("MemberProfile", { memberId: targetId })
          : undefined;
      default:
        return () => navigation.navigate("ReportDetail", { reportId: targetId });
    }
  }

  const openProjectsTab = () => navigation.navigate("Tabs", { screen: "Projects" });
  return (
    <>
      <NextTaskCard dashboard={dashboard} onOpen={openTask} />
      <CounterTiles counters={dashboard.counters} onOpen={openReportList} />
      <TrendCard days={dashboard.days} />
      <CategoryCard categories={dashboard.categories} />
      <ProjectProgressCard
        projects={dashboard.projects}
        onOpen={openProject}
        onSeeAll={canViewProjects ? openProjectsTab : undefined}
      />
      <ActivityCard events={dashboard.events} getOpener={getEventOpener} />
    </>
  );
}
