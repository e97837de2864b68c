import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, type ReactElement, type ReactNode, use, useEffect } from "react";
import { useColorScheme } from "react-native";

import { type Accent, resolveAccent } from "./accents";
import { type Appearance, type ColorScheme, type Palette, PALETTES } from "./palettes";

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  shadows: { card: string; floating: string };
  /** Maps a value of subjects.color to its pair in this color scheme. */
  getAccent: (storedColor: string) => Accent;
}

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = PALETTES[colorScheme];
  return {
    colorScheme,
    colors,
    shadows: {
      card: `0 4px 12px ${colors.cardShadow}`,
      floating: `0 6px 16px ${colors.floatingShadow}`,
    },
    getAccent: (storedColor) => resolveAccent(storedColor, colorScheme),
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme("light"),
  dark: createTheme("dark"),
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[appearance === "system" ? systemColorScheme : appearance];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
