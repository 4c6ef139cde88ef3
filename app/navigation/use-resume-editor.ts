import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { usePermission } from "@/hooks/use-current-member";
import { useDraft } from "@/hooks/use-draft";
import { getEditorDraftKey } from "@/hooks/use-editor-draft";

/** Reopens the editor at launch when the app was killed during a new report. */
export function useResumeEditor(): void {
  const navigation = useNavigation();
  const draftStorage = useDraft(getEditorDraftKey(null));
  const canContribute = usePermission("contribute");

  const resumeEditor = useEffectEvent(async () => {
    const hasDraft = (await draftStorage.load()) !== null;
    // A push that launched the app has already opened its report, and goes first.
    if (hasDraft && canContribute && navigation.isFocused()) navigation.navigate("ReportEditor");
  });

  useEffect(() => void resumeEditor(), []);
}
