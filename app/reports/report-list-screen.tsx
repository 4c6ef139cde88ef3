import { useState } from "react";

import type { MemberScreenProps } from "@/app/navigation/routes";
import { ListHeader } from "@/components/report-list/list-header";
import { ReportList } from "@/components/report-list/report-list";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useReportList } from "@/hooks/use-report-list";
import { useTranslation } from "@/hooks/use-translation";

/** The reports behind a counter or a project's count. */
export function ReportListScreen({ route }: MemberScreenProps<"ReportList">) {
  const t = useTranslation();
  const [search, setSearch] = useState("");
  const list = useReportList({ ...route.params.filter, search }, { by: "newest" });
  const clearAction = { label: t("common.clearSearch"), onPress: () => setSearch("") };
  return (
    <Screen>
      <StackHeader title={route.params.title} />
      <ReportList
        list={list}
        header={<ListHeader list={list} search={search} onSearch={setSearch} />}
        emptyState={
          <EmptyState
            icon="search"
            tint="slate"
            title={t("reports.noMatchTitle")}
            action={search ? clearAction : undefined}
          />
        }
      />
    </Screen>
  );
}
