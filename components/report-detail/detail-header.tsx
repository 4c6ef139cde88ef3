import { useNavigation } from "@react-navigation/native";

import { formatReportNumber } from "@/components/reports/report-labels";
import { StackHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import type { Report } from "@/domain/report";
import { canEditReport } from "@/domain/report-access";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useOutboxState } from "@/hooks/use-sync-status";
import { useTranslation } from "@/hooks/use-translation";

export function DetailHeader({ report }: { report: Report }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { user } = useCurrentMember();
  const isSending = useOutboxState((state) => state.isSending);
  return (
    <StackHeader
      title={formatReportNumber(t, report.number)}
      isBusy={isSending && report.syncState === "pending"}
    >
      {canEditReport(user, report) && (
        <IconButton
          icon="create-outline"
          label={t("detail.edit")}
          onPress={() => navigation.navigate("ReportEditor", { clientId: report.clientId })}
        />
      )}
    </StackHeader>
  );
}
