import { GRADE_LEVELS, type GradeLevel } from "@/lib/gradeLevel";
import { toLocalDate } from "@/lib/localDate";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";
import { findStoredGrade, type StudentGrade } from "@/modules/students/model/studentGrade";

/** The next grade, or "archive" after grade 12. */
type PromotionOutcome = GradeLevel | "archive";

export interface PromotionCandidate {
  student: Student;
  outcome: PromotionOutcome;
  /** True when student.gradeLevel was entered after the previous year, so it needs no promotion. */
  isGradeCurrent: boolean;
}

export interface Promotion {
  schoolYear: SchoolYear;
  candidates: PromotionCandidate[];
}

/** Returns null for the grade "Other", which has no successor. */
export function getPromotionOutcome(gradeLevel: GradeLevel): PromotionOutcome | null {
  if (gradeLevel === "12") return "archive";
  return GRADE_LEVELS[GRADE_LEVELS.indexOf(gradeLevel) + 1] ?? null;
}

/** Omits archived students and students with no outcome. */
export function listPromotionCandidates(
  students: readonly Student[],
  previousYear: SchoolYear | null,
  storedGrades: readonly StudentGrade[],
): PromotionCandidate[] {
  return students.flatMap((student) => {
    const outcome = getPromotionOutcome(student.gradeLevel);
    if (student.isArchived || outcome === null) return [];

    const isGradeCurrent =
      previousYear !== null && isGradeEnteredAfter(student, previousYear, storedGrades);
    return [{ student, outcome, isGradeCurrent }];
  });
}

function isGradeEnteredAfter(
  student: Student,
  schoolYear: SchoolYear,
  storedGrades: readonly StudentGrade[],
): boolean {
  const storedGrade = findStoredGrade(storedGrades, student.id, schoolYear.id);
  // The stored grade takes precedence, because Import creates a student today with a past grade.
  if (storedGrade) return storedGrade.gradeLevel !== student.gradeLevel;
  return toLocalDate(new Date(student.createdAt)) > schoolYear.endDate;
}
