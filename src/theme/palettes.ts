export type ColorScheme = "light" | "dark";

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

const lightPalette = {
  primary: "#0A6E50",
  onPrimary: "#FFFFFF",
  tint: "#DCEDE4",
  gradientStart: "#D4E9DF",
  gradientMiddle: "#FFFFFF",
  background: "#FAFBFA",
  transparentBackground: "#FAFBFA00",
  surface: "#FFFFFF",
  translucentSurface: "#FFFFFFF7",
  border: "#DCE7E1",
  text: "#1F2937",
  secondaryText: "#56625C",
  secondaryBar: "#5A9F84",
  track: "#E8F0EC",
  inactiveControl: "#C3D0C9",
  warning: "#8A5200",
  warningBackground: "#FFF3DC",
  danger: "#B42323",
  dangerBackground: "#FDECEA",
  toast: "#17211D",
  onToast: "#FFFFFF",
  toastAction: "#7FD1AE",
  backdrop: "#0B100F73",
  cardShadow: "#0A6E500F",
  floatingShadow: "#17211D29",
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  primary: "#7FD1AE",
  onPrimary: "#06261B",
  tint: "#1B3229",
  gradientStart: "#12261F",
  gradientMiddle: "#141B19",
  background: "#0B100F",
  transparentBackground: "#0B100F00",
  surface: "#141B19",
  translucentSurface: "#141B19F7",
  border: "#27332E",
  text: "#E6ECE9",
  secondaryText: "#A2B0A9",
  secondaryBar: "#437F67",
  track: "#222D29",
  inactiveControl: "#46554E",
  warning: "#F0C070",
  warningBackground: "#352A14",
  danger: "#FF9A90",
  dangerBackground: "#3A1D1A",
  toast: "#2B3A34",
  onToast: "#FFFFFF",
  toastAction: "#7FD1AE",
  backdrop: "#000000A6",
  cardShadow: "#00000000",
  floatingShadow: "#00000066",
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };
