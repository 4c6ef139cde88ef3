import { AccessibilityInfo } from "react-native";
import Toast, { type ToastShowParams } from "react-native-toast-message";

import { useDevice } from "@/hooks/use-device";
import { useErrorMessage } from "@/hooks/use-error-message";

const VISIBILITY_MS = { success: 2500, info: 7000, error: 6000 };

export type Toasts = {
  showSuccess: (message: string) => void;
  /** For something that the user did not ask for but must know. */
  showNotice: (message: string) => void;
  showError: (error: unknown) => void;
};

let visibleToast: ToastShowParams | null = null;

/** Shows the visible toast again, in whichever host is now the topmost. */
export function restoreVisibleToast(): void {
  if (visibleToast) Toast.show(visibleToast);
}

export function useToast(): Toasts {
  const { system } = useDevice();
  const getErrorMessage = useErrorMessage();

  function showToast(type: keyof typeof VISIBILITY_MS, message: string): void {
    const toast: ToastShowParams = {
      type,
      text1: message,
      visibilityTime: VISIBILITY_MS[type],
      onHide() {
        if (visibleToast === toast) visibleToast = null;
      },
    };
    visibleToast = toast;
    Toast.show(toast);
    AccessibilityInfo.announceForAccessibility(message);
    system.playHaptic(type === "success" ? "success" : "error");
  }

  return {
    showSuccess: (message) => showToast("success", message),
    showNotice: (message) => showToast("info", message),
    showError: (error) => showToast("error", getErrorMessage(error)),
  };
}
