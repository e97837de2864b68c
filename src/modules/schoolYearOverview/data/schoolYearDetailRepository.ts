import { eq } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { quarters } from "@/database/schema";
import { listGoals } from "@/modules/goals/data/goalRepository";
import { listDaysOff } from "@/modules/schoolYears/data/dayOffRepository";
import { findSchoolYear } from "@/modules/schoolYears/data/schoolYearRepository";
import { listStudents } from "@/modules/students/data/studentRepository";

import type { SchoolYearDetail } from "../model/schoolYearDetail";

export async function loadSchoolYearDetail(
  reader: Reader,
  schoolYearId: string,
): Promise<SchoolYearDetail | null> {
  const schoolYear = await findSchoolYear(reader, schoolYearId);
  if (!schoolYear) return null;

  const quarterCount = await reader.$count(quarters, eq(quarters.schoolYearId, schoolYearId));
  return {
    schoolYear,
    goals: await listGoals(reader, schoolYearId),
    daysOff: await listDaysOff(reader, schoolYearId),
    students: await listStudents(reader),
    hasEditedQuarters: quarterCount > 0,
  };
}
