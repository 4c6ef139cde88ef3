import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Gives Android's back button to `onBack` instead of the navigator, unless it is null. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
