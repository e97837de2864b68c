import dayjs from "dayjs";

import { sumBy } from "@/lib/collections";
import { type DateRange, listDates, type LocalDate } from "@/lib/localDate";
import type { DailyTotal } from "@/modules/progress/model/totals";

export interface Week {
  /** 0 is the week that contains today, and -1 is the week before it. */
  weekOffset: number;
  range: DateRange;
  /** Excludes archived students. */
  dailyTotals: DailyTotal[];
}

export interface DateTotal {
  date: LocalDate;
  totalMinutes: number;
}

/** One total for each of the seven dates. A null studentId sums every student. */
export function sumWeekByDate({ range, dailyTotals }: Week, studentId: string | null): DateTotal[] {
  const studentTotals = dailyTotals.filter(
    (total) => studentId === null || total.studentId === studentId,
  );
  return listDates(range).map((date) => ({
    date,
    totalMinutes: sumBy(studentTotals, (total) => (total.date === date ? total.totalMinutes : 0)),
  }));
}

export function formatWeekOffset(weekOffset: number): string {
  if (weekOffset === 0) return "This week";
  if (weekOffset === -1) return "Last week";
  if (weekOffset === 1) return "Next week";
  return weekOffset < 0 ? `${-weekOffset} weeks ago` : `In ${weekOffset} weeks`;
}

/** Examples: "Jan 4 – 10", "Dec 28 – Jan 3", and outside the year of today "Dec 7 – 13, 2026". */
export function formatWeekRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  const start = dayjs(startDate);
  const end = dayjs(endDate);
  const endFormat = end.isSame(start, "month") ? "D" : "MMM D";
  const yearSuffix = end.isSame(today, "year") ? "" : `, ${end.year()}`;
  return `${start.format("MMM D")} – ${end.format(endFormat)}${yearSuffix}`;
}
