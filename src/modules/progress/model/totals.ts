import { sumBy } from "@/lib/collections";
import type { LocalDate } from "@/lib/localDate";

export interface SubjectTotal {
  studentId: string;
  subjectId: string;
  typeId: string;
  totalMinutes: number;
  /** The part of totalMinutes logged with isAway = false. */
  homeMinutes: number;
}

export interface DailyTotal {
  studentId: string;
  date: LocalDate;
  totalMinutes: number;
}

/** A null typeId sums every type. */
export function sumTypeMinutes(
  subjectTotals: readonly SubjectTotal[],
  typeId: string | null,
  column: "totalMinutes" | "homeMinutes" = "totalMinutes",
): number {
  const matchingTotals = subjectTotals.filter(
    (total) => typeId === null || total.typeId === typeId,
  );
  return sumBy(matchingTotals, (total) => total[column]);
}

/** Without a minimumDayMinutes, any log makes a date a school day. */
export function getSchoolDayThreshold(minimumDayMinutes: number | null): number {
  return minimumDayMinutes ?? 1;
}

export function isSchoolDay(totalMinutes: number, minimumDayMinutes: number | null): boolean {
  return totalMinutes >= getSchoolDayThreshold(minimumDayMinutes);
}
