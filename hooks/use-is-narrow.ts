import { useWindowDimensions } from "react-native";

import { NARROW_WIDTH } from "@/constants/layout";

/** True on a small phone, and where a large font leaves as little room for text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
