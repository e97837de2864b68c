import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/content/Card";
import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { PeriodStepper } from "@/components/controls/PeriodStepper";
import { useToday } from "@/hooks/TodayProvider";
import { addMonths, getMonthRange, listDates } from "@/lib/localDate";
import { listWeekdays, WEEKDAY_NAMES } from "@/lib/weekday";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { type Attendance, getAttendanceDay } from "@/modules/progress/model/attendance";
import type { Student } from "@/modules/students/model/student";
import { spacing } from "@/theme/tokens";

import {
  formatMonthSummary,
  formatMonthTitle,
  getInitialMonth,
  splitIntoWeeks,
} from "../model/calendarMonth";
import { CalendarDay } from "./CalendarDay";

interface AttendanceCalendarProps {
  student: Student;
  attendance: Attendance;
  canBackfill: boolean;
}

/** One month of attendance.schoolYear at a time. */
export function AttendanceCalendar({
  student,
  attendance,
  canBackfill,
}: AttendanceCalendarProps): ReactElement {
  const { schoolYear } = attendance;
  const today = useToday();
  const weekStart = usePreference("weekStart");
  const [month, setMonth] = useState(() => getInitialMonth(schoolYear, today));
  const days = listDates(month).map((date) => getAttendanceDay(attendance, date));

  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={formatMonthTitle(month, today)}
        subtitle={formatMonthSummary(days, schoolYear.minimumDayMinutes)}
        unitName="month"
        canStepBack={month.startDate > schoolYear.startDate}
        canStepForward={month.endDate < schoolYear.endDate}
        onStep={(offset) => setMonth(getMonthRange(addMonths(month.startDate, offset)))}
      />
      <View style={styles.grid}>
        <View aria-hidden style={styles.row}>
          {listWeekdays(weekStart).map((weekday) => (
            <Text key={weekday} variant="secondary" isCentered isCompact style={styles.cell}>
              {WEEKDAY_NAMES[weekday].charAt(0)}
            </Text>
          ))}
        </View>
        <View>
          {splitIntoWeeks(days, weekStart).map((week, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {week.map((day, columnIndex) =>
                day ? (
                  <CalendarDay key={columnIndex} day={day} student={student} />
                ) : (
                  <View key={columnIndex} style={styles.cell} />
                ),
              )}
            </View>
          ))}
        </View>
      </View>
      {canBackfill && (
        <Button
          label="Catch up on earlier days"
          variant="text"
          onPress={() =>
            router.navigate({ pathname: "/logs/backfill", params: { studentId: student.id } })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  grid: { gap: spacing.xs, marginHorizontal: -spacing.sm },
  row: { flexDirection: "row" },
  cell: { flex: 1 },
});
