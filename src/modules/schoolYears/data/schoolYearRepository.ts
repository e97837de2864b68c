import { desc } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { schoolYears } from "@/database/schema";
import { formatDateRange } from "@/lib/dateFormat";
import { ValidationError } from "@/lib/errors";
import { type DateRange, intersectRanges } from "@/lib/localDate";

import { type SchoolYear, type SchoolYearInput, schoolYearInputSchema } from "../model/schoolYear";

/** Newest first. */
export function listSchoolYears(reader: Reader): Promise<SchoolYear[]> {
  return reader.select().from(schoolYears).orderBy(desc(schoolYears.startDate));
}

/** The first year becomes active. Adding another never changes the active year. */
export async function createSchoolYear(
  transaction: Transaction,
  input: SchoolYearInput,
): Promise<SchoolYear> {
  const values = schoolYearInputSchema.parse(input);
  const otherYears = await listSchoolYears(transaction);
  assertNoOverlap(values, otherYears);

  const [latestYear] = otherYears;
  const schoolYear: SchoolYear = {
    ...values,
    id: transaction.generateId(),
    isActive: latestYear === undefined,
    minimumDayMinutes: null,
    isPromotionPending: latestYear !== undefined && values.startDate > latestYear.endDate,
  };
  await transaction.insert(schoolYears).values(schoolYear);
  return schoolYear;
}

function assertNoOverlap(range: DateRange, otherYears: readonly SchoolYear[]): void {
  const overlappingYear = otherYears.find((otherYear) => intersectRanges(range, otherYear));
  if (!overlappingYear) return;
  throw new ValidationError(
    `Range ${range.startDate}..${range.endDate} overlaps school year ${overlappingYear.id}`,
    {
      userMessage: `These dates overlap ${overlappingYear.name} (${formatDateRange(overlappingYear)}).`,
      fieldName: "endDate",
    },
  );
}
