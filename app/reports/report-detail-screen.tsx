import { hasErrorCode } from "@/api/api-error";
import type { MemberScreenProps } from "@/app/navigation/routes";
import { ReportDetail } from "@/components/report-detail/report-detail";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { StackHeader } from "@/components/ui/header";
import { ScrollScreen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useReport } from "@/hooks/use-report";
import { useTranslation } from "@/hooks/use-translation";

export function ReportDetailScreen({ route, navigation }: MemberScreenProps<"ReportDetail">) {
  const t = useTranslation();
  const { role } = useCurrentMember().user;
  const { params } = route;
  const { report, error, retry } = useReport(
    "clientId" in params ? params.clientId : params.reportId,
  );
  // `role` in the key closes the sheets that were opened under the previous role.
  if (report) return <ReportDetail key={`${report.clientId}-${role}`} report={report} />;

  const isNotFound = hasErrorCode(error, "not_found");
  return (
    <ScrollScreen header={<StackHeader title={t("detail.title")} />}>
      {!error && <Skeleton />}
      {error && !isNotFound && <ErrorState error={error} onRetry={retry} />}
      {isNotFound && (
        <EmptyState
          icon="document-text-outline"
          tint="slate"
          title={t("detail.notFound.title")}
          description={t("detail.notFound.description")}
          action={{ label: t("detail.notFound.action"), onPress: navigation.goBack }}
        />
      )}
    </ScrollScreen>
  );
}
