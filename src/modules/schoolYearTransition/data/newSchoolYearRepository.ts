import type { Reader, Transaction } from "@/database/database";
import { goals, schoolDayGoals } from "@/database/schema";
import { listGoals, replaceGoals } from "@/modules/goals/data/goalRepository";
import { createSchoolYear, listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import type { SchoolYear, SchoolYearInput } from "@/modules/schoolYears/model/schoolYear";

export interface ExistingYears {
  schoolYears: SchoolYear[];
  yearsWithGoals: SchoolYear[];
}

export async function loadExistingYears(reader: Reader): Promise<ExistingYears> {
  const schoolYears = await listSchoolYears(reader);
  const goalRows = [
    ...(await reader.selectDistinct({ id: goals.schoolYearId }).from(goals)),
    ...(await reader.selectDistinct({ id: schoolDayGoals.schoolYearId }).from(schoolDayGoals)),
  ];
  const yearIdsWithGoals = new Set(goalRows.map(({ id }) => id));
  return { schoolYears, yearsWithGoals: schoolYears.filter(({ id }) => yearIdsWithGoals.has(id)) };
}

/** Copies the goals and the school-day minimum of sourceYear, unless sourceYear is null. */
export async function createSchoolYearWithGoals(
  transaction: Transaction,
  input: SchoolYearInput,
  sourceYear: SchoolYear | null,
): Promise<void> {
  const schoolYear = await createSchoolYear(transaction, input);
  if (!sourceYear) return;

  await replaceGoals(transaction, schoolYear.id, {
    goals: await listGoals(transaction, sourceYear.id),
    minimumDayMinutes: sourceYear.minimumDayMinutes,
  });
}
