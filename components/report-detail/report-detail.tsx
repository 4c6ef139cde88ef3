import { useState } from "react";

import { ActionBar } from "@/components/report-detail/action-bar";
import { AddPhotoSheet } from "@/components/report-detail/add-photo-sheet";
import { CommentComposer } from "@/components/report-detail/comment-composer";
import { CommentThread } from "@/components/report-detail/comment-thread";
import { DetailHeader } from "@/components/report-detail/detail-header";
import { HistoryCard } from "@/components/report-detail/history-card";
import { LifecycleProgress } from "@/components/report-detail/lifecycle-progress";
import { LocationCard } from "@/components/report-detail/location-card";
import { PhotoSection } from "@/components/report-detail/photo-section";
import { ReportHeading } from "@/components/report-detail/report-heading";
import { ReportReferences } from "@/components/report-detail/report-references";
import { ScheduleTiles } from "@/components/report-detail/schedule-tiles";
import { SyncNotices } from "@/components/report-detail/sync-notices";
import { TransitionButton } from "@/components/report-detail/transition-button";
import { TransitionSheet } from "@/components/report-detail/transition-sheet";
import { useThreadScroll } from "@/components/report-detail/use-thread-scroll";
import { useTransitionFlow } from "@/components/report-detail/use-transition-flow";
import { ScrollScreen } from "@/components/ui/screen";
import type { Report } from "@/domain/report";
import { usePermission } from "@/hooks/use-current-member";
import { useMarkReportRead } from "@/hooks/use-inbox";
import { useReportPhotoCapture } from "@/hooks/use-report-photo-capture";
import { useRefresh } from "@/hooks/use-sync-status";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

export function ReportDetail({ report }: { report: Report }) {
  const t = useTranslation();
  const canContribute = usePermission("contribute");
  const refresh = useRefresh();
  const { showSuccess } = useToast();
  const flow = useTransitionFlow(report);
  const capture = useReportPhotoCapture(report);
  const [isComposing, setIsComposing] = useState(false);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const { scrollRef, revealSentComment, handleThreadLayout } = useThreadScroll(isComposing);
  const { otherTransition, sheetTransition } = flow;
  useMarkReportRead(report.id);

  const footer = isComposing ? (
    <CommentComposer
      reportClientId={report.clientId}
      onSent={() => {
        setIsComposing(false);
        revealSentComment();
      }}
      onClose={() => setIsComposing(false)}
    />
  ) : (
    <ActionBar
      flow={flow}
      commentCount={report.comments.length}
      onAddPhoto={() => setIsAddingPhoto(true)}
      onWriteComment={() => setIsComposing(true)}
    />
  );

  return (
    <>
      <ScrollScreen
        header={<DetailHeader report={report} />}
        footer={canContribute && footer}
        onRefresh={refresh}
        scrollRef={scrollRef}
      >
        <SyncNotices report={report} />
        <PhotoSection report={report} />
        <ReportHeading report={report} />
        <LifecycleProgress report={report} />
        <ScheduleTiles report={report} />
        <LocationCard report={report} />
        {otherTransition && (
          <TransitionButton transition={otherTransition} isCompact onPress={flow.startTransition} />
        )}
        <ReportReferences report={report} />
        <HistoryCard report={report} />
        <CommentThread report={report} onLayout={handleThreadLayout} />
      </ScrollScreen>
      {isAddingPhoto && (
        <AddPhotoSheet
          report={report}
          capture={capture}
          onAdded={(count) => {
            setIsAddingPhoto(false);
            showSuccess(t("detail.photos.added", { count }));
          }}
          onClose={() => setIsAddingPhoto(false)}
        />
      )}
      {sheetTransition && (
        <TransitionSheet
          report={report}
          transition={sheetTransition}
          capture={capture}
          onSaved={() => flow.finishTransition(sheetTransition)}
          onClose={flow.closeSheet}
        />
      )}
    </>
  );
}
