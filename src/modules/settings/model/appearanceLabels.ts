import type { Appearance } from "@/theme/palettes";

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: "Match this phone",
  light: "Light",
  dark: "Dark",
};
