import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/content/Text";
import { Touchable } from "@/components/controls/Touchable";
import { useToday } from "@/hooks/TodayProvider";
import { getMaximumLogDate } from "@/modules/logs/model/activityLog";
import { openHistory } from "@/modules/logs/navigation/openHistory";
import type { AttendanceDay, AttendanceStatus } from "@/modules/progress/model/attendance";
import type { Student } from "@/modules/students/model/student";
import { makeStyles } from "@/theme/makeStyles";
import type { ColorName } from "@/theme/palettes";
import { radii, sizes } from "@/theme/tokens";

import { formatDayLabel } from "../model/calendarMonth";

const TEXT_COLORS: Record<AttendanceStatus, ColorName> = {
  schoolDay: "primary",
  belowMinimum: "primary",
  unlogged: "warning",
  dayOff: "secondaryText",
  empty: "secondaryText",
  outsideYear: "secondaryText",
};

interface CalendarDayProps {
  day: AttendanceDay;
  student: Student;
}

/** Opens the date's logs, or Log Day when it has none. A date that allows neither is plain text. */
export function CalendarDay({ day, student }: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { date, status } = day;
  const label = formatDayLabel(day, today);
  const hasLogs = day.totalMinutes > 0;
  const canLog =
    !student.isArchived && status !== "outsideYear" && date <= getMaximumLogDate(today);

  function openDate(): void {
    const params = { date, studentId: student.id };
    if (hasLogs) openHistory(params);
    else router.navigate({ pathname: "/logs/day", params });
  }

  const tile = (
    <View
      style={[
        styles.tile,
        status === "schoolDay" && styles.schoolDayTile,
        status === "belowMinimum" && styles.belowMinimumTile,
        status === "unlogged" && styles.unloggedTile,
      ]}
    >
      <Text
        variant={status === "schoolDay" || date === today ? "bodyBold" : "bodyMedium"}
        color={date === today ? "primary" : TEXT_COLORS[status]}
        isCompact
        style={status === "dayOff" && styles.dayOffText}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );

  return hasLogs || canLog ? (
    <Touchable role="button" label={label} onPress={openDate} style={styles.target}>
      {tile}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.target}>
      {tile}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Seven 44-point columns overflow the card on a screen narrower than 360.
  target: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
  tile: {
    flexGrow: 1,
    margin: 3,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  schoolDayTile: { backgroundColor: colors.tint },
  belowMinimumTile: { borderWidth: sizes.hairline, borderColor: colors.secondaryBar },
  unloggedTile: { borderWidth: sizes.hairline, borderStyle: "dashed", borderColor: colors.warning },
  dayOffText: { textDecorationLine: "line-through" },
}));
