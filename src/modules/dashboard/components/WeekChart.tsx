import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/content/Card";
import { Text } from "@/components/content/Text";
import { Chip } from "@/components/controls/Chip";
import { PeriodStepper } from "@/components/controls/PeriodStepper";
import { useToday } from "@/hooks/TodayProvider";
import { sumBy } from "@/lib/collections";
import { formatDuration } from "@/lib/duration";
import { getWeekday } from "@/lib/weekday";
import { preventWrapping } from "@/lib/wrapping";
import { spacing } from "@/theme/tokens";

import { formatWeekOffset, formatWeekRange, sumWeekByDate, type Week } from "../model/week";
import { useWeekOffsetStore } from "../store/weekOffsetStore";
import { WeekChartBar } from "./WeekChartBar";

/** Keeps the only short log of a week from filling the chart. */
const MINIMUM_SCALE_MINUTES = 60;

interface WeekChartProps {
  week: Week;
  /** Null sums every student. */
  studentId: string | null;
}

export function WeekChart({ week, studentId }: WeekChartProps): ReactElement {
  const today = useToday();
  const stepWeek = useWeekOffsetStore((state) => state.stepWeek);
  const resetWeek = useWeekOffsetStore((state) => state.resetWeek);
  const dateTotals = sumWeekByDate(week, studentId);
  const weekMinutes = sumBy(dateTotals, ({ totalMinutes }) => totalMinutes);
  const weekDuration = preventWrapping(formatDuration(weekMinutes));
  const scaleMinutes = Math.max(
    MINIMUM_SCALE_MINUTES,
    ...dateTotals.map(({ totalMinutes }) => totalMinutes),
  );

  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={`${formatWeekOffset(week.weekOffset)} · ${weekDuration}`}
        subtitle={`${formatWeekRange(week.range, today)} · minutes per day`}
        unitName="week"
        onStep={stepWeek}
      />
      <View style={styles.bars}>
        {weekMinutes === 0 && (
          <Text variant="secondary" isCentered isCompact style={styles.emptyMessage}>
            Time you log shows up here.
          </Text>
        )}
        {dateTotals.map(({ date, totalMinutes }) => (
          // Keyed by weekday, so that a bar animates from its height in the previous week.
          <WeekChartBar
            key={getWeekday(date)}
            date={date}
            totalMinutes={totalMinutes}
            heightRatio={totalMinutes / scaleMinutes}
            studentId={studentId}
          />
        ))}
      </View>
      {week.weekOffset !== 0 && (
        <View style={styles.resetChip}>
          <Chip role="button" label="This week" icon="today-outline" onPress={resetWeek} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  bars: { flexDirection: "row", marginHorizontal: -spacing.sm },
  emptyMessage: { position: "absolute", top: spacing.xxl, left: 0, right: 0 },
  resetChip: { alignItems: "center", marginBottom: -spacing.sm },
});
