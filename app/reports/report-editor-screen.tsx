import type { MemberScreenProps } from "@/app/navigation/routes";
import { ReportEditor } from "@/components/editor/report-editor";
import { ErrorState } from "@/components/ui/error-state";
import { StackHeader } from "@/components/ui/header";
import { ScrollScreen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import type { Report } from "@/domain/report";
import { useEditorDraft } from "@/hooks/use-editor-draft";
import { useReport } from "@/hooks/use-report";
import { useTranslation } from "@/hooks/use-translation";

type PendingEditorProps = { isNew: boolean; error: Error | null; onRetry: () => void };

function PendingEditor({ isNew, error, onRetry }: PendingEditorProps) {
  const t = useTranslation();
  const title = t(isNew ? "editor.newTitle" : "editor.editTitle");
  return (
    <ScrollScreen header={<StackHeader title={title} isModal />}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton />}
    </ScrollScreen>
  );
}

function DraftLoader({ report, projectId }: { report: Report | null; projectId?: string }) {
  const { data: draft, error, refetch } = useEditorDraft(report, projectId ?? null);
  if (!draft) return <PendingEditor isNew={!report} error={error} onRetry={refetch} />;
  return <ReportEditor report={report} draft={draft} />;
}

export function ReportEditorScreen({ route }: MemberScreenProps<"ReportEditor">) {
  const { clientId = null, projectId } = route.params ?? {};
  const { report, error, retry } = useReport(clientId);
  if (clientId && !report) return <PendingEditor isNew={false} error={error} onRetry={retry} />;
  return <DraftLoader key={clientId} report={report} projectId={projectId} />;
}
