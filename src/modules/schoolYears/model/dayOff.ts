import { z } from "zod";

import type { TableRow } from "@/database/tables";
import { DATE_ORDER_ERROR_MESSAGE, isRangeOrdered } from "@/lib/dateOrder";
import { type DateRange, isInRange, type LocalDate, localDateSchema } from "@/lib/localDate";
import { nameSchema } from "@/lib/names";

export type DayOff = TableRow<"daysOff">;

/** A blank name becomes null. */
export const dayOffInputSchema = z
  .object({
    name: z
      .string()
      .transform((name) => name.trim() || null)
      .pipe(nameSchema.nullable()),
    studentId: z.string().nullable(),
    startDate: localDateSchema,
    endDate: localDateSchema,
  })
  .refine(isRangeOrdered, { path: ["endDate"], message: DATE_ORDER_ERROR_MESSAGE });

export function isWithinYear({ startDate, endDate }: DateRange, schoolYear: DateRange): boolean {
  return isInRange(startDate, schoolYear) && isInRange(endDate, schoolYear);
}

/** When startDate moves, endDate follows it if range was one day or endDate would precede it. */
export function adjustEndDate(range: DateRange, nextRange: DateRange): DateRange {
  const { startDate, endDate } = nextRange;
  if (startDate === range.startDate) return nextRange;
  const isSingleDay = range.startDate === range.endDate || endDate < startDate;
  return isSingleDay ? { startDate, endDate: startDate } : nextRange;
}

/** Keeps the ranges for everyone and the ranges for studentId. */
export function filterDaysOffForStudent(daysOff: readonly DayOff[], studentId: string): DayOff[] {
  return daysOff.filter((dayOff) => dayOff.studentId === null || dayOff.studentId === studentId);
}

export function findDayOff(studentDaysOff: readonly DayOff[], date: LocalDate): DayOff | null {
  return studentDaysOff.find((dayOff) => isInRange(date, dayOff)) ?? null;
}
