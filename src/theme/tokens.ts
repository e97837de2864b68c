import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16, dialog: 20, pill: 999 } as const;

export const sizes = {
  hairline: 1,
  tile: 36,
  touchTarget: 44,
  input: 48,
  button: 52,
  tabBar: 56,
  row: 58,
  dialogWidth: 320,
  contentWidth: 600,
} as const;

export const iconSizes = { small: 16, medium: 20, large: 26, hero: 30 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

/** Limits on the system font scale. `compact` applies to text in a fixed grid or bar. */
export const fontScaleLimits = { standard: 2, compact: 1.2 } as const;

export const springConfig = { duration: 260, dampingRatio: 0.9 } as const;

export const typography = {
  largeTitle: { fontFamily: "Figtree_700Bold", fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: "Figtree_700Bold", fontSize: 20, lineHeight: 26 },
  section: { fontFamily: "Figtree_700Bold", fontSize: 17, lineHeight: 22 },
  bodyBold: { fontFamily: "Figtree_700Bold", fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: "Figtree_600SemiBold", fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: "Figtree_500Medium", fontSize: 15, lineHeight: 20 },
  body: { fontFamily: "Figtree_400Regular", fontSize: 15, lineHeight: 22 },
  label: { fontFamily: "Figtree_600SemiBold", fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: "Figtree_500Medium", fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: "Figtree_600SemiBold", fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
