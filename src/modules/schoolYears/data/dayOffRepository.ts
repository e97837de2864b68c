import { and, eq, getTableColumns, gte, lte } from "drizzle-orm";

import { insertRows, isInList } from "@/database/bulk";
import type { Reader, Transaction } from "@/database/database";
import { daysOff, schoolYears } from "@/database/schema";
import { formatDateRange } from "@/lib/dateFormat";
import { ValidationError } from "@/lib/errors";
import type { LocalDate } from "@/lib/localDate";

import { type DayOff, isWithinYear } from "../model/dayOff";
import { getSchoolYear } from "./schoolYearRepository";

export function listDaysOff(reader: Reader, schoolYearId: string): Promise<DayOff[]> {
  return reader
    .select()
    .from(daysOff)
    .where(eq(daysOff.schoolYearId, schoolYearId))
    .orderBy(daysOff.startDate);
}

/** A day off applies only within its school year, whose dates may have changed since it was saved. */
export function listDaysOffOnDate(reader: Reader, date: LocalDate): Promise<DayOff[]> {
  return reader
    .select(getTableColumns(daysOff))
    .from(daysOff)
    .innerJoin(schoolYears, eq(daysOff.schoolYearId, schoolYears.id))
    .where(
      and(
        lte(daysOff.startDate, date),
        gte(daysOff.endDate, date),
        lte(schoolYears.startDate, date),
        gte(schoolYears.endDate, date),
      ),
    );
}

export async function createDaysOff(
  transaction: Transaction,
  inputs: readonly Omit<DayOff, "id">[],
): Promise<DayOff[]> {
  const rows = inputs.map((input) => ({ ...input, id: transaction.generateId() }));
  await insertRows(transaction, daysOff, rows);
  return rows;
}

/** Updates the row with id dayOffId, or inserts one when dayOffId is null. */
export async function saveDayOff(
  transaction: Transaction,
  dayOffId: string | null,
  values: Omit<DayOff, "id">,
): Promise<void> {
  const schoolYear = await getSchoolYear(transaction, values.schoolYearId);
  if (!isWithinYear(values, schoolYear)) {
    throw new ValidationError(
      `Range ${values.startDate}..${values.endDate} is outside school year ${schoolYear.id}`,
      {
        userMessage: `Choose dates within ${schoolYear.name} (${formatDateRange(schoolYear)}).`,
        fieldName: "endDate",
      },
    );
  }

  await transaction
    .insert(daysOff)
    .values({ ...values, id: dayOffId ?? transaction.generateId() })
    .onConflictDoUpdate({ target: daysOff.id, set: values });
}

export async function deleteDaysOff(
  transaction: Transaction,
  dayOffIds: readonly string[],
): Promise<void> {
  await transaction.delete(daysOff).where(isInList(daysOff.id, dayOffIds));
}
