import upperFirst from "lodash/upperFirst";

import type { Dashboard } from "@/api/dashboard";
import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/hero-card";
import { getNextTask, type NextTask } from "@/domain/next-task";
import { useCurrentMember, usePermission } from "@/hooks/use-current-member";
import { useFormatters } from "@/hooks/use-formatters";
import { useTranslation } from "@/hooks/use-translation";

type NextTaskCardProps = {
  dashboard: Dashboard;
  onOpen: (task: NextTask, title: string) => void;
};

export function NextTaskCard({ dashboard, onOpen }: NextTaskCardProps) {
  const t = useTranslation();
  const { formatAge } = useFormatters();
  const canAct = usePermission("schedule_reports");
  const task = getNextTask(useCurrentMember().user.role, dashboard);

  function describeTriage(): string {
    const { urgentNewCount, oldestNewCreatedAt } = dashboard.backlog;
    return [
      urgentNewCount > 0 && t("dashboard.task.triage.urgent", { count: urgentNewCount }),
      oldestNewCreatedAt &&
        t("dashboard.task.triage.oldest", { age: formatAge(oldestNewCreatedAt) }),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  if (!task) {
    const { completedThisWeekCount } = dashboard.counters;
    return (
      <HeroCard
        overline={t("dashboard.task.none.overline")}
        title={t("dashboard.task.none.title")}
        description={t("dashboard.task.none.description", { count: completedThisWeekCount })}
      />
    );
  }

  const { kind, reportCount } = task;
  const title = t(`dashboard.task.${kind}.title`, { count: reportCount });
  return (
    <HeroCard
      overline={t(canAct ? "dashboard.task.overline" : "dashboard.task.viewerOverline")}
      title={title}
      description={
        kind === "triage" ? upperFirst(describeTriage()) : t(`dashboard.task.${kind}.description`)
      }
    >
      <Button
        label={t(`dashboard.task.${kind}.action`)}
        icon="arrow-forward"
        isCompact
        onPress={() => onOpen(task, title)}
      />
    </HeroCard>
  );
}
