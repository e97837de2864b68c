import type { ReactElement } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/theme/ThemeProvider";

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  label: string;
  /** Read by screen readers after the value. */
  hint?: string;
  /** The fill is capped at 100; the announced value is not. */
  percent: number;
  color?: "primary" | "secondaryBar";
}

export function ProgressBar({
  label,
  hint,
  percent,
  color = "primary",
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const filledPercent = Number.isNaN(percent) ? 0 : Math.min(percent, 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      accessibilityHint={hint}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filledPercent}
      aria-valuetext={`${percent}%`}
    >
      <Bar
        progress={filledPercent / 100}
        animated={!isMotionReduced}
        useNativeDriver
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors.track}
      />
    </View>
  );
}
