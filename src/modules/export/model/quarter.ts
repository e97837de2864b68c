import { z } from "zod";

import type { TableRow } from "@/database/tables";
import { isRangeOrdered } from "@/lib/dateOrder";
import {
  addDays,
  countDays,
  type DateRange,
  type LocalDate,
  localDateSchema,
} from "@/lib/localDate";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

const QUARTER_COUNT = 4;

export type Quarter = TableRow<"quarters">;

export const quarterDatesSchema = z.object({ boundaryDates: z.array(localDateSchema) });

/**
 * Splits schoolYear after each of boundaryDates, the end dates of quarters 1 to 3, so the result
 * has no gap or overlap. Returns null unless that gives four quarters of at least one day.
 */
export function splitIntoQuarters(
  schoolYear: SchoolYear,
  boundaryDates: readonly LocalDate[],
): Quarter[] | null {
  const quarters = [...boundaryDates, schoolYear.endDate].map((endDate, index): Quarter => {
    const previousEndDate = boundaryDates[index - 1];
    const startDate = previousEndDate ? addDays(previousEndDate, 1) : schoolYear.startDate;
    return { schoolYearId: schoolYear.id, quarterNumber: index + 1, startDate, endDate };
  });
  const isValid = quarters.length === QUARTER_COUNT && quarters.every(isRangeOrdered);
  return isValid ? quarters : null;
}

export function listBoundaryDates(quarters: readonly Quarter[]): LocalDate[] {
  return quarters.slice(0, -1).map(({ endDate }) => endDate);
}

/**
 * Uses the boundaries of storedQuarters, which are in date order, while they lie inside schoolYear,
 * and equal parts otherwise. Returns an empty array for a year shorter than four days.
 */
export function listQuarters(
  schoolYear: SchoolYear,
  storedQuarters: readonly Quarter[],
): Quarter[] {
  const editedQuarters = storedQuarters.filter(
    ({ schoolYearId }) => schoolYearId === schoolYear.id,
  );
  return (
    splitIntoQuarters(schoolYear, listBoundaryDates(editedQuarters)) ??
    splitIntoQuarters(schoolYear, listEqualBoundaryDates(schoolYear)) ??
    []
  );
}

export function isEqualSplit(range: DateRange, boundaryDates: readonly LocalDate[]): boolean {
  return listEqualBoundaryDates(range).every((date, index) => date === boundaryDates[index]);
}

export function listEqualBoundaryDates(range: DateRange): LocalDate[] {
  const dayCount = countDays(range);
  return Array.from({ length: QUARTER_COUNT - 1 }, (_, index) =>
    addDays(range.startDate, Math.round((dayCount * (index + 1)) / QUARTER_COUNT) - 1),
  );
}
