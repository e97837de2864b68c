import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { useTheme } from "@/theme/ThemeProvider";

import { LOGO_GEOMETRY } from "./logoGeometry";

export function Logo({ size }: { size: number }): ReactElement {
  const { primary, secondaryBar } = useTheme().colors;
  const { ringRadius, ringStrokeWidth, stemStrokeWidth, arcPath, stemPath } = LOGO_GEOMETRY;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        <Circle
          cx={50}
          cy={50}
          r={ringRadius}
          stroke={primary}
          strokeOpacity={0.18}
          strokeWidth={ringStrokeWidth}
        />
        <Path d={arcPath} stroke={primary} strokeWidth={ringStrokeWidth} strokeLinecap="round" />
        <Path d={LOGO_GEOMETRY.smallLeafPath} fill={secondaryBar} />
        <Path d={LOGO_GEOMETRY.largeLeafPath} fill={primary} />
        <Path d={stemPath} stroke={primary} strokeWidth={stemStrokeWidth} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
