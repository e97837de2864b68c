import { groupBy } from "@/lib/collections";
import { addDays, type DateRange, type LocalDate } from "@/lib/localDate";

import type { UnloggedDay } from "./backfill";

interface DayOffRange extends DateRange {
  /** Null is everyone. */
  studentId: string | null;
}

/**
 * A date that all studentCount students missed becomes a day off for everyone, and any other date
 * one for each student who missed it. Consecutive dates share a range.
 */
export function buildDayOffRanges(
  days: readonly UnloggedDay[],
  studentCount: number,
): DayOffRange[] {
  const studentDates = days.flatMap(({ date, studentIds }) =>
    (studentIds.length === studentCount ? [null] : studentIds).map((studentId) => ({
      studentId,
      date,
    })),
  );
  return [...groupBy(studentDates, ({ studentId }) => studentId)].flatMap(([studentId, group]) =>
    mergeConsecutiveDates(group.map(({ date }) => date)).map((range) => ({ ...range, studentId })),
  );
}

function mergeConsecutiveDates(dates: readonly LocalDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...dates].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.endDate, 1) === date) lastRange.endDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges;
}
