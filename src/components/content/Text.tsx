import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import type { ColorName } from "@/theme/palettes";
import { fontScaleLimits, type TextVariant, typography } from "@/theme/tokens";
import { useTextColorStyles } from "@/theme/useTextColorStyles";

const SECONDARY_VARIANTS: readonly TextVariant[] = ["label", "secondary", "caption"];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to secondaryText for label, secondary and caption, and to text otherwise. */
  color?: ColorName;
  isCentered?: boolean;
  /** Limits font scaling, for text in a fixed grid such as a chart, a calendar or the tab bar. */
  isCompact?: boolean;
}

export function Text({
  variant = "body",
  color,
  isCentered,
  isCompact,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useTextColorStyles();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? "secondaryText" : "text";

  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? fontScaleLimits.compact : fontScaleLimits.standard}
      testID={isCompact ? "compactText" : undefined}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        colorStyles[color ?? defaultColor],
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { minWidth: 0, flexShrink: 0, fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
