import { eq } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { goals, schoolDayGoals } from "@/database/schema";

import type { Goal } from "../model/goal";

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
