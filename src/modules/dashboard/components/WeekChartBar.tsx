import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from "react-native-reanimated";
import { Rect, Svg } from "react-native-svg";

import { Text } from "@/components/content/Text";
import { Touchable } from "@/components/controls/Touchable";
import { useToday } from "@/hooks/TodayProvider";
import { formatLongDate } from "@/lib/dateFormat";
import { formatCount, formatNumber } from "@/lib/numberFormat";
import { getWeekday, WEEKDAY_NAMES } from "@/lib/weekday";
import { openHistory } from "@/modules/logs/navigation/openHistory";
import { useTheme } from "@/theme/ThemeProvider";
import { springConfig } from "@/theme/tokens";

import type { DateTotal } from "../model/week";

const BAR_WIDTH = 26;
const BAR_RADIUS = 8;
const MINIMUM_BAR_HEIGHT = 4;
const MAXIMUM_BAR_HEIGHT = 74;

/** An overshoot would be clipped at the top and could make the height negative. */
const BAR_SPRING_CONFIG = { ...springConfig, overshootClamping: true };

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface WeekChartBarProps extends DateTotal {
  /** From 0 to 1. */
  heightRatio: number;
  /** Filters the History that a press opens. Null shows every student. */
  studentId: string | null;
}

export function WeekChartBar({
  date,
  totalMinutes,
  heightRatio,
  studentId,
}: WeekChartBarProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const textColor = date === today ? "primary" : "secondaryText";
  const barColor = date === today ? colors.primary : colors.secondaryBar;

  const targetHeight = Math.max(MINIMUM_BAR_HEIGHT, heightRatio * MAXIMUM_BAR_HEIGHT);
  const height = useDerivedValue(() => withSpring(targetHeight, BAR_SPRING_CONFIG));
  const rectProps = useAnimatedProps(() => ({
    y: MAXIMUM_BAR_HEIGHT - height.get(),
    height: height.get(),
  }));
  const valuePosition = useAnimatedStyle(() => ({
    transform: [{ translateY: MAXIMUM_BAR_HEIGHT - height.get() }],
  }));

  return (
    <View style={styles.column}>
      <Touchable
        role="button"
        label={`${formatLongDate(date, today)}: ${formatCount(totalMinutes, "minute")}`}
        onPress={() => openHistory({ date, studentId })}
        style={styles.target}
      >
        <Animated.View style={valuePosition}>
          <Text variant="caption" color={textColor} isCompact numberOfLines={1}>
            {/* The no-break space keeps the chart's height constant in a week without logs. */}
            {totalMinutes > 0 ? formatNumber(totalMinutes) : "\u00A0"}
          </Text>
        </Animated.View>
        <Svg width={BAR_WIDTH} height={MAXIMUM_BAR_HEIGHT}>
          <AnimatedRect
            width={BAR_WIDTH}
            rx={Math.min(BAR_RADIUS, targetHeight / 2)}
            fill={totalMinutes > 0 ? barColor : colors.track}
            animatedProps={rectProps}
          />
        </Svg>
      </Touchable>
      <Text aria-hidden variant="caption" color={textColor} isCompact isCentered>
        {WEEKDAY_NAMES[getWeekday(date)].slice(0, 3)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6 },
  // Seven 44-point columns overflow the card on a screen narrower than 360.
  target: { minWidth: 0, alignItems: "center", gap: 2 },
});
