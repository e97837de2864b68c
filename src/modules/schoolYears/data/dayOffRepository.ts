import { eq } from "drizzle-orm";

import { insertRows, isInList } from "@/database/bulk";
import type { Reader, Transaction } from "@/database/database";
import { daysOff } from "@/database/schema";

import type { DayOff } from "../model/dayOff";

export function listDaysOff(reader: Reader, schoolYearId: string): Promise<DayOff[]> {
  return reader
    .select()
    .from(daysOff)
    .where(eq(daysOff.schoolYearId, schoolYearId))
    .orderBy(daysOff.startDate);
}

export async function createDaysOff(
  transaction: Transaction,
  inputs: readonly Omit<DayOff, "id">[],
): Promise<DayOff[]> {
  const rows = inputs.map((input) => ({ ...input, id: transaction.generateId() }));
  await insertRows(transaction, daysOff, rows);
  return rows;
}

export async function deleteDaysOff(
  transaction: Transaction,
  dayOffIds: readonly string[],
): Promise<void> {
  await transaction.delete(daysOff).where(isInList(daysOff.id, dayOffIds));
}
