import { addDays, type DateRange, intersectRanges, type LocalDate } from "@/lib/localDate";

export const RECENT_DAY_COUNT = 30;

/**
 * `recent` covers the last RECENT_DAY_COUNT days, from each student's first log on. `schoolYear`
 * starts with the active year, even before the first log.
 */
export type BackfillPeriod = "recent" | "schoolYear";

export interface UnloggedDay {
  studentId: string;
  date: LocalDate;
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
