import { eq } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { quarters } from "@/database/schema";
import { ValidationError } from "@/lib/errors";
import type { LocalDate } from "@/lib/localDate";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import { isEqualSplit, type Quarter, splitIntoQuarters } from "../model/quarter";

export function listStoredQuarters(reader: Reader): Promise<Quarter[]> {
  return reader.select().from(quarters).orderBy(quarters.startDate);
}

/** boundaryDates are the end dates of quarters 1 to 3. */
export async function saveQuarters(
  transaction: Transaction,
  schoolYear: SchoolYear,
  boundaryDates: readonly LocalDate[],
): Promise<void> {
  const rows = splitIntoQuarters(schoolYear, boundaryDates);
  if (!rows) {
    throw new ValidationError(
      `boundaryDates ${boundaryDates.join(", ")} do not split school year ${schoolYear.id} into four quarters`,
      { userMessage: "Each quarter must end after the one before it." },
    );
  }
  await transaction.delete(quarters).where(eq(quarters.schoolYearId, schoolYear.id));
  // Equal quarters have no rows, so they stay equal when the dates of the year change.
  if (!isEqualSplit(schoolYear, boundaryDates)) await transaction.insert(quarters).values(rows);
}
