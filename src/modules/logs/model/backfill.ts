import { groupBy, sumBy } from "@/lib/collections";
import { addDays, type DateRange, intersectRanges, type LocalDate } from "@/lib/localDate";
import { getWeekday } from "@/lib/weekday";
import type { ScheduleItem } from "@/modules/schedules/model/scheduleItem";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";

import type { LogInput } from "./activityLog";

export const RECENT_DAY_COUNT = 30;

/**
 * All periods lie in the active year. `sinceFirstLog` starts at each student's first log, `recent`
 * is its last RECENT_DAY_COUNT days, and `schoolYear` also has the dates before the first log.
 */
export type BackfillPeriod = "recent" | "sinceFirstLog" | "schoolYear";

export interface BackfillFilter {
  period: BackfillPeriod;
  /** Null is every student who is not archived. */
  studentId: string | null;
}

export interface UnloggedDay {
  date: LocalDate;
  /** The students for whom date is unlogged. */
  studentIds: string[];
}

export interface BackfillDay extends UnloggedDay {
  scheduledMinutes: number;
}

export interface Backfill {
  /** The active year. */
  schoolYear: SchoolYear | null;
  /** Every student who is not archived, whatever the filter. */
  students: Student[];
  /** The items of the students that the filter selects. */
  scheduleItems: ScheduleItem[];
  /** False when the selected students have no first log, so only `schoolYear` can have days. */
  hasLogs: boolean;
  /** Newest first. */
  days: BackfillDay[];
}

/** Returns null when period has no past date in schoolYear. */
export function getBackfillRange(
  period: BackfillPeriod,
  schoolYear: DateRange,
  today: LocalDate,
): DateRange | null {
  const startDate = period === "recent" ? addDays(today, -RECENT_DAY_COUNT) : schoolYear.startDate;
  return intersectRanges(schoolYear, { startDate, endDate: addDays(today, -1) });
}

/** Newest first. */
export function groupStudentsByDate(
  studentDates: readonly { studentId: string; date: LocalDate }[],
): UnloggedDay[] {
  return [...groupBy(studentDates, ({ date }) => date)]
    .map(([date, group]) => ({ date, studentIds: group.map(({ studentId }) => studentId) }))
    .sort((first, second) => (first.date < second.date ? 1 : -1));
}

function listDayItems(
  { date, studentIds }: UnloggedDay,
  scheduleItems: readonly ScheduleItem[],
): ScheduleItem[] {
  const weekday = getWeekday(date);
  const weekdayItems = scheduleItems.filter((item) => item.weekday === weekday);
  return studentIds.flatMap((studentId) =>
    weekdayItems.filter((item) => item.studentId === studentId),
  );
}

export function sumScheduledMinutes(
  day: UnloggedDay,
  scheduleItems: readonly ScheduleItem[],
): number {
  return sumBy(listDayItems(day, scheduleItems), (item) => item.durationMinutes);
}

export function buildDayLogInputs(
  day: UnloggedDay,
  scheduleItems: readonly ScheduleItem[],
): LogInput[] {
  return listDayItems(day, scheduleItems).map(
    ({ studentId, subjectId, durationMinutes, isAway }) => ({
      studentId,
      subjectId,
      date: day.date,
      durationMinutes,
      note: null,
      source: "schedule",
      isAway,
    }),
  );
}
