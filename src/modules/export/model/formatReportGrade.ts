import { formatGradeLevel } from "@/lib/gradeLevel";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";
import { getGradeForYear, type StudentGrade } from "@/modules/students/model/studentGrade";

/** Examples: "Grade 3", or "Grade 3 (2025-26), Grade 4 (2026-27)" when the grade changed. */
export function formatReportGrade(
  student: Student,
  schoolYears: readonly SchoolYear[],
  storedGrades: readonly StudentGrade[],
): string {
  function formatGrade(schoolYear: SchoolYear | undefined): string {
    return formatGradeLevel(getGradeForYear(student, schoolYear?.id ?? null, storedGrades));
  }

  if (new Set(schoolYears.map(formatGrade)).size <= 1) return formatGrade(schoolYears[0]);
  return schoolYears.map((year) => `${formatGrade(year)} (${year.name})`).join(", ");
}
