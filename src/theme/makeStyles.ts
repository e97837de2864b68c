import { StyleSheet } from "react-native";

import { type Theme, THEMES, useTheme } from "./ThemeProvider";

/** Builds one stylesheet per color scheme and returns a hook that selects the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesheets[useTheme().colorScheme];
  };
}
