import { useState } from "react";

import { getLifecycleAction, isForwardTransition, type LifecycleAction } from "@/domain/lifecycle";
import type { Report } from "@/domain/report";
import { getAllowedTransitions, type Transition } from "@/domain/report-access";
import { useCurrentMember } from "@/hooks/use-current-member";
import { useReportEdit } from "@/hooks/use-report-edit";
import { useToast } from "@/hooks/use-toast";
import { useTranslation } from "@/hooks/use-translation";

const ONE_TAP_ACTIONS: LifecycleAction[] = ["inspect", "start", "close"];

export type TransitionFlow = {
  /** The next step if the user may take it, and otherwise their way back. */
  mainTransition: Transition | undefined;
  otherTransition: Transition | undefined;
  /** Keeps the `from` that the user saw, also when a colleague changes the status meanwhile. */
  sheetTransition: Transition | null;
  startTransition: (transition: Transition) => void;
  finishTransition: (transition: Transition) => void;
  closeSheet: () => void;
};

export function useTransitionFlow(report: Report): TransitionFlow {
  const t = useTranslation();
  const { showSuccess, showError } = useToast();
  const edit = useReportEdit(report.clientId);
  const [sheetTransition, setSheetTransition] = useState<Transition | null>(null);
  const transitions = getAllowedTransitions(useCurrentMember().user, report);
  const mainTransition = transitions.find(isForwardTransition) ?? transitions[0];

  function finishTransition(transition: Transition): void {
    setSheetTransition(null);
    showSuccess(t(`detail.done.${getLifecycleAction(transition)}`));
  }

  function startTransition(transition: Transition): void {
    if (!ONE_TAP_ACTIONS.includes(getLifecycleAction(transition))) {
      setSheetTransition(transition);
      return;
    }
    edit.mutate(
      { transitions: [transition] },
      { onSuccess: () => finishTransition(transition), onError: showError },
    );
  }

  return {
    mainTransition,
    otherTransition: transitions.find((transition) => transition !== mainTransition),
    sheetTransition,
    startTransition,
    finishTransition,
    closeSheet: () => setSheetTransition(null),
  };
}
