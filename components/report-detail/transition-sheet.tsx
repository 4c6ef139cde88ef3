import { AfterPhotos } from "@/components/report-detail/after-photos";
import { NoteSheet } from "@/components/report-detail/note-sheet";
import { PlanningSheet } from "@/components/report-detail/planning-sheet";
import { getLifecycleAction } from "@/domain/lifecycle";
import type { Report } from "@/domain/report";
import type { Transition } from "@/domain/report-access";
import type { ReportPhotoCapture } from "@/hooks/use-report-photo-capture";

type TransitionSheetProps = {
  report: Report;
  transition: Transition;
  capture: ReportPhotoCapture;
  onSaved: () => void;
  onClose: () => void;
};

/** The sheet for a transition that asks for input. */
export function TransitionSheet({ report, capture, ...props }: TransitionSheetProps) {
  const action = getLifecycleAction(props.transition);
  switch (action) {
    case "plan":
      return <PlanningSheet {...props} report={report} />;
    case "complete":
      return (
        <NoteSheet
          {...props}
          reportClientId={report.clientId}
          action={action}
          isBusy={capture.isCapturing}
        >
          <AfterPhotos report={report} capture={capture} />
        </NoteSheet>
      );
    case "reject":
    case "return":
    case "reopen":
      return <NoteSheet {...props} reportClientId={report.clientId} action={action} />;
    default:
      return null;
  }
}
