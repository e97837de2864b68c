import type { Reader } from "@/database/database";
import { findSchoolYear } from "@/modules/schoolYears/data/schoolYearRepository";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import { listStudents } from "@/modules/students/data/studentRepository";
import type { Student } from "@/modules/students/model/student";
import { listSubjectTypes } from "@/modules/subjects/data/subjectTypeRepository";
import type { SubjectType } from "@/modules/subjects/model/subject";

import type { Goal } from "../model/goal";
import { listGoals } from "./goalRepository";

export interface GoalsEditorData {
  schoolYear: SchoolYear;
  goals: Goal[];
  /** Includes archived students, whose overrides a save must keep. */
  students: Student[];
  subjectTypes: SubjectType[];
}

export async function loadGoalsEditorData(
  reader: Reader,
  schoolYearId: string,
): Promise<GoalsEditorData | null> {
  const schoolYear = await findSchoolYear(reader, schoolYearId);
  if (!schoolYear) return null;

  return {
    schoolYear,
    goals: await listGoals(reader, schoolYearId),
    students: await listStudents(reader),
    subjectTypes: await listSubjectTypes(reader),
  };
}
