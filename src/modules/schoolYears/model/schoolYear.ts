import { z } from "zod";

import type { TableRow } from "@/database/tables";
import { addMonths, isInRange, type LocalDate, localDateSchema } from "@/lib/localDate";
import { nameSchema } from "@/lib/names";

const MAXIMUM_MONTH_COUNT = 24;
/** Date arithmetic reads the years 0 to 99 as 1900 to 1999, which would defeat the length limit. */
const MINIMUM_START_DATE = "1900-01-01";

export type SchoolYear = TableRow<"schoolYears">;

/** Every issue with the range has the path endDate, where the form shows it. */
export const schoolYearInputSchema = z
  .object({ name: nameSchema, startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate }) => startDate >= MINIMUM_START_DATE, {
    path: ["endDate"],
    message: "Choose a start date in 1900 or later.",
  })
  .refine(({ startDate, endDate }) => endDate > startDate, {
    path: ["endDate"],
    message: "The end date must be after the start date.",
  })
  .refine(({ startDate, endDate }) => endDate < addMonths(startDate, MAXIMUM_MONTH_COUNT), {
    path: ["endDate"],
    message: `A school year can be up to ${MAXIMUM_MONTH_COUNT} months long.`,
  });

export type SchoolYearInput = z.infer<typeof schoolYearInputSchema>;

export function findActiveYear(schoolYears: readonly SchoolYear[]): SchoolYear | null {
  return schoolYears.find((schoolYear) => schoolYear.isActive) ?? null;
}

export function findYearContaining(
  schoolYears: readonly SchoolYear[],
  date: LocalDate,
): SchoolYear | null {
  return schoolYears.find((schoolYear) => isInRange(date, schoolYear)) ?? null;
}

/** False for a year that has ended, because a grade change no longer applies to such a year. */
export function canOfferPromotion(schoolYear: SchoolYear, today: LocalDate): boolean {
  return schoolYear.isPromotionPending && today <= schoolYear.endDate;
}
