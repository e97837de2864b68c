import type { ColorScheme } from "./palettes";

export interface Accent {
  foreground: string;
  background: string;
}

type AccentDefinition = { name: string } & Record<ColorScheme, Accent>;

const ACCENTS: readonly [AccentDefinition, ...AccentDefinition[]] = [
  {
    name: "Blue",
    light: { foreground: "#2B5797", background: "#E8F1FF" },
    dark: { foreground: "#9CC0F5", background: "#1A2940" },
  },
  {
    name: "Rose",
    light: { foreground: "#B02F5A", background: "#FDEEF2" },
    dark: { foreground: "#F5A3BD", background: "#3A1C27" },
  },
  {
    name: "Teal",
    light: { foreground: "#00705E", background: "#E2F5F0" },
    dark: { foreground: "#77D6C2", background: "#12312B" },
  },
  {
    name: "Amber",
    light: { foreground: "#8F5600", background: "#FFF3DC" },
    dark: { foreground: "#F0C070", background: "#352A14" },
  },
  {
    name: "Violet",
    light: { foreground: "#5B4FA2", background: "#F0EEFA" },
    dark: { foreground: "#BFB4F5", background: "#272245" },
  },
  {
    name: "Cyan",
    light: { foreground: "#006C78", background: "#E4F6F8" },
    dark: { foreground: "#7DD3DF", background: "#122F34" },
  },
  {
    name: "Olive",
    light: { foreground: "#556B14", background: "#F0F5DF" },
    dark: { foreground: "#BFD47F", background: "#272F15" },
  },
  {
    name: "Slate",
    light: { foreground: "#3E5463", background: "#EDF1F5" },
    dark: { foreground: "#B3C5D3", background: "#222C34" },
  },
];

/** The selectable subject colors. `color`, the light foreground, is the value in subjects.color. */
export const ACCENT_OPTIONS = ACCENTS.map(({ name, light }) => ({ name, color: light.foreground }));

/** Wraps around, so every non-negative integer index has a color. */
export function getAccentColorAt(index: number): string {
  return (ACCENTS[index % ACCENTS.length] ?? ACCENTS[0]).light.foreground;
}

/** An unknown storedColor resolves to the first accent. */
export function resolveAccent(storedColor: string, colorScheme: ColorScheme): Accent {
  const definition = ACCENTS.find(({ light }) => light.foreground === storedColor) ?? ACCENTS[0];
  return definition[colorScheme];
}
