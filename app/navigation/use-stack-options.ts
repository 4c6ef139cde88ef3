import type { StackNavigationOptions } from "@react-navigation/stack";
import { useReducedMotion } from "react-native-reanimated";

export function useStackOptions(): StackNavigationOptions {
  const prefersReducedMotion = useReducedMotion();
  return {
    headerShown: false,
    // Without a bounded card, a list grows to its content and renders every row.
    cardStyle: { flex: 1 },
    ...(prefersReducedMotion && { animation: "none" }),
  };
}
