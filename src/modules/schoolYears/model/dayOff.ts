import type { TableRow } from "@/database/tables";
import { isInRange, type LocalDate } from "@/lib/localDate";

export type DayOff = TableRow<"daysOff">;

/** Keeps the ranges for everyone and the ranges for studentId. */
export function filterDaysOffForStudent(daysOff: readonly DayOff[], studentId: string): DayOff[] {
  return daysOff.filter((dayOff) => dayOff.studentId === null || dayOff.studentId === studentId);
}

export function findDayOff(studentDaysOff: readonly DayOff[], date: LocalDate): DayOff | null {
  return studentDaysOff.find((dayOff) => isInRange(date, dayOff)) ?? null;
}
