import type { TableRow } from "@/database/tables";
import type { GradeLevel } from "@/lib/gradeLevel";
import type { LocalDate } from "@/lib/localDate";
import { findActiveYear, type SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import type { Student } from "./student";

export type StudentGrade = TableRow<"studentGrades">;

export function findStoredGrade(
  storedGrades: readonly StudentGrade[],
  studentId: string,
  schoolYearId: string | null,
): StudentGrade | null {
  const storedGrade = storedGrades.find(
    (grade) => grade.studentId === studentId && grade.schoolYearId === schoolYearId,
  );
  return storedGrade ?? null;
}

/** Returns the grade stored for schoolYearId, or the current grade when there is none. */
export function getGradeForYear(
  student: Pick<Student, "id" | "gradeLevel">,
  schoolYearId: string | null,
  storedGrades: readonly StudentGrade[],
): GradeLevel {
  return findStoredGrade(storedGrades, student.id, schoolYearId)?.gradeLevel ?? student.gradeLevel;
}

/** The years that keep the old grade after a change: those that ended or precede the active year. */
export function listPastYears(schoolYears: readonly SchoolYear[], today: LocalDate): SchoolYear[] {
  const activeYear = findActiveYear(schoolYears);
  return schoolYears.filter(
    ({ endDate }) => endDate < today || (activeYear !== null && endDate < activeYear.startDate),
  );
}
