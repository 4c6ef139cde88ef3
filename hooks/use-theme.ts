import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { type Colors, DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";

export type Theme = { colorScheme: "light" | "dark"; colors: Colors };

export const THEMES: Record<Theme["colorScheme"], Theme> = {
  light: { colorScheme: "light", colors: LIGHT_COLORS },
  dark: { colorScheme: "dark", colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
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
