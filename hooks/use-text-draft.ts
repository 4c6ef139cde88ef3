import { useEffect, useEffectEvent, useState } from "react";

import { useDraft } from "@/hooks/use-draft";

export type TextDraft = {
  text: string;
  setText: (text: string) => void;
  /** Pass it to the command that saves the text, which then deletes the draft. */
  draftKey: string;
};

/** Typed text that survives leaving the screen and a killed app. `draftKey` must not change. */
export function useTextDraft(draftKey: string): TextDraft {
  const draft = useDraft<string>(draftKey);
  const [text, setText] = useState<string | null>(null);

  const loadText = useEffectEvent(draft.load);
  useEffect(() => {
    void loadText().then((storedText) => setText((typedText) => typedText ?? storedText));
  }, []);

  return {
    draftKey,
    text: text ?? "",
    setText(nextText) {
      setText(nextText);
      // On a full disk the text stays on screen, and saving it shows the error.
      (nextText ? draft.save(nextText) : draft.remove()).catch(() => {});
    },
  };
}
