import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useDevice } from "@/hooks/use-device";
import { ThemeContext, THEMES } from "@/hooks/use-theme";
import { usePreferencesStore } from "@/store/preferences.store";

/** Applies the chosen theme to the app's components and to the native controls. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { system } = useDevice();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const preference = usePreferencesStore((state) => state.theme);
  useEffect(() => system.setTheme(preference), [system, preference]);

  const theme = THEMES[preference === "system" ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
