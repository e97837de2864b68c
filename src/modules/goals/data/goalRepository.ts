import { eq } from "drizzle-orm";

import { insertRows } from "@/database/bulk";
import type { Reader, Transaction } from "@/database/database";
import { goals, schoolDayGoals } from "@/database/schema";
import { setMinimumDayMinutes } from "@/modules/schoolYears/data/schoolYearRepository";

import type { Goal, YearGoals } from "../model/goal";

/** The defaults and overrides of one school year, for every metric. */
export async function listGoals(reader: Reader, schoolYearId: string): Promise<Goal[]> {
  const minuteRows = await reader.select().from(goals).where(eq(goals.schoolYearId, schoolYearId));
  const dayRows = await reader
    .select()
    .from(schoolDayGoals)
    .where(eq(schoolDayGoals.schoolYearId, schoolYearId));

  return [
    ...minuteRows.map(({ studentId, typeId, isHomeOnly, targetMinutes }): Goal => ({
      metric: isHomeOnly ? "homeMinutes" : "minutes",
      typeId,
      studentId,
      targetValue: targetMinutes,
    })),
    ...dayRows.map(({ studentId, targetDays }): Goal => ({
      metric: "schoolDays",
      typeId: null,
      studentId,
      targetValue: targetDays,
    })),
  ];
}

/** Replaces every default and override of the year, and its minimum for a school day. */
export async function replaceGoals(
  transaction: Transaction,
  schoolYearId: string,
  yearGoals: YearGoals,
): Promise<void> {
  const minuteRows = yearGoals.goals
    .filter(({ metric }) => metric !== "schoolDays")
    .map(({ metric, studentId, typeId, targetValue }) => ({
      id: transaction.generateId(),
      schoolYearId,
      studentId,
      typeId,
      isHomeOnly: metric === "homeMinutes",
      targetMinutes: targetValue,
    }));
  const dayRows = yearGoals.goals
    .filter(({ metric }) => metric === "schoolDays")
    .map(({ studentId, targetValue }) => ({
      id: transaction.generateId(),
      schoolYearId,
      studentId,
      targetDays: targetValue,
    }));

  await setMinimumDayMinutes(transaction, schoolYearId, yearGoals.minimumDayMinutes);
  await transaction.delete(goals).where(eq(goals.schoolYearId, schoolYearId));
  await transaction.delete(schoolDayGoals).where(eq(schoolDayGoals.schoolYearId, schoolYearId));
  await insertRows(transaction, goals, minuteRows);
  await insertRows(transaction, schoolDayGoals, dayRows);
}
