import { type RefObject, useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

type ThreadScroll = {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Scrolls to the end now, and again when the thread has grown by the sent comment. */
  revealSentComment: () => void;
  handleThreadLayout: () => void;
};

/** Keeps the end of the comment thread in view while the user writes. */
export function useThreadScroll(isComposing: boolean): ThreadScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isAwaitingCommentRef = useRef(false);

  useEffect(() => {
    if (!isComposing) return;
    const scrollToEnd = () => scrollRef.current?.scrollToEnd();
    scrollToEnd();
    const subscription = Keyboard.addListener("keyboardDidShow", scrollToEnd);
    return () => subscription.remove();
  }, [isComposing]);

  return {
    scrollRef,
    revealSentComment() {
      isAwaitingCommentRef.current = true;
      scrollRef.current?.scrollToEnd();
    },
    handleThreadLayout() {
      if (isAwaitingCommentRef.current) scrollRef.current?.scrollToEnd();
      isAwaitingCommentRef.current = false;
    },
  };
}
