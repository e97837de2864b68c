import dayjs from "dayjs";

import { formatLongDate } from "@/lib/dateFormat";
import { formatDuration } from "@/lib/duration";
import { type DateRange, getMonthRange, type LocalDate } from "@/lib/localDate";
import { formatCount } from "@/lib/numberFormat";
import { getWeekday, listWeekdays, type Weekday } from "@/lib/weekday";
import { joinQuantities } from "@/lib/wrapping";
import type { AttendanceDay, AttendanceStatus } from "@/modules/progress/model/attendance";

const STATUS_LABELS: Record<AttendanceStatus, string> = {
  schoolDay: "school day",
  belowMinimum: "under the minimum",
  unlogged: "not logged",
  dayOff: "day off",
  empty: "no logs",
  outsideYear: "outside the school year",
};

/** The month of today, or the nearest month of schoolYear when today lies outside it. */
export function getInitialMonth({ startDate, endDate }: DateRange, today: LocalDate): DateRange {
  if (today < startDate) return getMonthRange(startDate);
  return getMonthRange(today > endDate ? endDate : today);
}

/** Splits consecutive days into rows of seven cells. Null pads the first and the last row. */
export function splitIntoWeeks<Day extends { date: LocalDate }>(
  days: readonly Day[],
  weekStart: Weekday,
): (Day | null)[][] {
  const [firstDay] = days;
  if (!firstDay) return [];

  const weekdays = listWeekdays(weekStart);
  const paddingCount = weekdays.indexOf(getWeekday(firstDay.date));
  return Array.from({ length: Math.ceil((paddingCount + days.length) / 7) }, (_, rowIndex) =>
    weekdays.map(
      (_weekday, columnIndex) => days[rowIndex * 7 + columnIndex - paddingCount] ?? null,
    ),
  );
}

/** Example: "January". Appends the year when it differs from the year of today. */
export function formatMonthTitle({ startDate }: DateRange, today: LocalDate): string {
  const month = dayjs(startDate);
  return month.format(month.isSame(today, "year") ? "MMMM" : "MMMM YYYY");
}

/** Example: "13 school days · 2 under 4 h · 1 not logged · 9 off". It wraps only between counts. */
export function formatMonthSummary(
  days: readonly AttendanceDay[],
  minimumDayMinutes: number | null,
): string {
  function countDaysWith(status: AttendanceStatus): number {
    return days.filter((day) => day.status === status).length;
  }

  const otherCounts = [
    {
      count: countDaysWith("belowMinimum"),
      label: `under ${formatDuration(minimumDayMinutes ?? 0)}`,
    },
    { count: countDaysWith("unlogged"), label: "not logged" },
    { count: countDaysWith("dayOff"), label: "off" },
  ];
  return joinQuantities([
    formatCount(countDaysWith("schoolDay"), "school day"),
    ...otherCounts.filter(({ count }) => count > 0).map(({ count, label }) => `${count} ${label}`),
  ]);
}

/** Example: "Thursday, January 7: school day, 4 h 30 min". */
export function formatDayLabel(
  { date, status, totalMinutes }: AttendanceDay,
  today: LocalDate,
): string {
  const duration = totalMinutes > 0 ? `, ${formatDuration(totalMinutes)}` : "";
  return `${formatLongDate(date, today)}: ${STATUS_LABELS[status]}${duration}`;
}
