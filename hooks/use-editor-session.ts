import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { hasUserInput, type ReportDraft, type ReportFormValues } from "@/domain/report-form";
import { useDraft } from "@/hooks/use-draft";
import type { ReportForm } from "@/hooks/use-report-form";

export type DraftState = "empty" | "stored" | "failed";

export type EditorSession = {
  draftState: DraftState;
  /** Runs `write`, which must delete the draft, then closes the editor. A repeat is ignored. */
  finish: (write: () => Promise<unknown>) => Promise<void>;
  hasWriteFailed: boolean;
  /** Set while the user is asked whether to discard their input. */
  discardPrompt: { onConfirm: () => void; onCancel: () => void } | null;
};

/** Stores the form as a draft on each change, and guards every way out of the editor. */
export function useEditorSession(
  form: ReportForm,
  draftKey: string,
  openedDraft: ReportDraft,
): EditorSession {
  const navigation = useNavigation();
  const draftStorage = useDraft<ReportDraft>(draftKey);
  const [draftState, setDraftState] = useState<DraftState>(
    hasUserInput(openedDraft) ? "stored" : "empty",
  );
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because a second tap or a GPS fix can arrive before the next render.
  const isClosingRef = useRef(false);

  const storeDraft = useEffectEvent((values: ReportFormValues) => {
    if (isClosingRef.current) return;
    const draft = { initialValues: openedDraft.initialValues, values };
    if (hasUserInput(draft)) {
      draftStorage.save(draft).then(
        () => setDraftState("stored"),
        () => setDraftState("failed"),
      );
    } else {
      void Promise.allSettled([draftStorage.remove()]).then(() => setDraftState("empty"));
    }
  });

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [form],
  );

  usePreventRemove(draftState !== "empty", ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  async function finish(write: () => Promise<unknown>): Promise<void> {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    try {
      await write();
      navigation.goBack();
    } catch {
      isClosingRef.current = false;
      setHasWriteFailed(true);
    }
  }

  async function discardDraft(action: NavigationAction): Promise<void> {
    isClosingRef.current = true;
    setBlockedAction(null);
    // A full disk must not lock the user in; the draft is then offered again.
    await Promise.allSettled([draftStorage.remove()]);
    navigation.dispatch(action);
  }

  return {
    draftState,
    finish,
    hasWriteFailed,
    discardPrompt: blockedAction && {
      onConfirm: () => void discardDraft(blockedAction),
      onCancel: () => setBlockedAction(null),
    },
  };
}
