import { z } from "zod";

import type { TableRow } from "@/database/tables";
import { isInRange, type LocalDate, localDateSchema } from "@/lib/localDate";
import { nameSchema } from "@/lib/names";

export type SchoolYear = TableRow<"schoolYears">;

export const schoolYearInputSchema = z
  .object({ name: nameSchema, startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => endDate > startDate, {
    path: ["endDate"],
    message: "The end date must be after the start date.",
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
