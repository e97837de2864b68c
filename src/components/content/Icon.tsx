import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeProvider";
import { iconSizes } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  /** A value of subjects.color. Takes precedence over color. */
  accentColor?: string;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({
  name,
  size = "medium",
  color = "primary",
  accentColor,
}: IconProps): ReactElement {
  const { colors, getAccent } = useTheme();
  const glyphColor = accentColor ? getAccent(accentColor).foreground : colors[color];
  return <Ionicons name={name} size={iconSizes[size]} color={glyphColor} aria-hidden />;
}
