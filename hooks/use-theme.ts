import { StyleSheet, useColorScheme } from "react-native";

import { type Colors, DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";
import { usePreferencesStore } from "@/store/preferences.store";

export type Theme = { colorScheme: "light" | "dark"; colors: Colors };

const LIGHT_THEME: Theme = { colorScheme: "light", colors: LIGHT_COLORS };
const DARK_THEME: Theme = { colorScheme: "dark", colors: DARK_COLORS };

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  const colorScheme = preference === "system" ? systemScheme : preference;
  return colorScheme === "dark" ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet for each scheme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
