import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Member } from "@/api/members";
import { ReportRow } from "@/components/reports/report-row";
import { useReportOptions } from "@/components/reports/use-report-options";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { OptionSheet } from "@/components/ui/option-sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/layout";
import { getUnfinishedWorkFilter, useReassignReports } from "@/hooks/use-reassignment";
import { useReportCount, useReportSummaries } from "@/hooks/use-report-list";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

const PREVIEW_COUNT = 3;

/** The member's unfinished reports that are due first, and the way to all of them. */
export function AssignedReports({ member }: { member: Member }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { showSuccess, showError } = useToast();
  const { selectableAssignees } = useReportOptions();
  const unfinishedFilter = getUnfinishedWorkFilter(member.id);
  const assignedFilter = { assigneeIds: [member.id] };
  const reports = useReportSummaries(unfinishedFilter, { by: "due_date" }, PREVIEW_COUNT);
  const unfinishedCount = useReportCount(unfinishedFilter).data ?? 0;
  const assignedCount = useReportCount(assignedFilter).data ?? 0;
  const reassignReports = useReassignReports(member.id);
  const [isReassigning, setIsReassigning] = useState(false);

  function reassignTo(assigneeId: string | null): void {
    reassignReports.mutate(assigneeId, {
      onSuccess: (count) => showSuccess(t("team.reassign.done", { count })),
      onError: showError,
    });
  }

  function openAllReports(): void {
    navigation.navigate("ReportList", { title: member.displayName, filter: assignedFilter });
  }

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" tone="textSecondary">
        {t("team.work.title")} · {unfinishedCount}
      </Text>
      {reports.isPending && <Skeleton rowCount={1} />}
      {reports.data?.map((report) => (
        <ReportRow
          key={report.clientId}
          report={report}
          onPress={({ clientId }) => navigation.navigate("ReportDetail", { clientId })}
        />
      ))}
      <ListGroup>
        {reports.data?.length === 0 && (
          <ListRow icon="checkmark-done" tint="slate" title={t("team.work.empty")} />
        )}
        {assignedCount > 0 && (
          <ListRow
            icon="list-outline"
            tint="blue"
            title={t("team.work.all")}
            value={String(assignedCount)}
            onPress={openAllReports}
          />
        )}
        {unfinishedCount > 0 && (
          <ListRow
            icon="swap-horizontal"
            tint="violet"
            title={t("team.reassign.action")}
            onPress={() => setIsReassigning(true)}
          />
        )}
      </ListGroup>
      {isReassigning && (
        <OptionSheet
          title={t("team.reassign.title", { count: unfinishedCount })}
          options={selectableAssignees.filter(({ value }) => value !== member.id)}
          value={undefined}
          onSelect={reassignTo}
          onClose={() => setIsReassigning(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.inline } });
