import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { useTheme } from "@/hooks/use-theme";

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
  const { primary, page: background, card, text, border } = colors;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, card, text, border },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </NavigationContainer>
  );
}
