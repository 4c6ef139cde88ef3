import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.4;

/** True when the phone's font is so large that side-by-side text must stack. */
export function useHasLargeFont(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
