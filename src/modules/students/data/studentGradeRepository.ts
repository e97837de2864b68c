import type { Reader, Transaction } from "@/database/database";
import { studentGrades } from "@/database/schema";
import { getToday } from "@/lib/localDate";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";

import type { Student } from "../model/student";
import { listPastYears, type StudentGrade } from "../model/studentGrade";

export function listStudentGrades(reader: Reader): Promise<StudentGrade[]> {
  return reader.select().from(studentGrades);
}

/** Inserts the grade, or replaces the one stored for that student and school year. */
export async function setStudentGrade(
  transaction: Transaction,
  studentGrade: StudentGrade,
): Promise<void> {
  await transaction
    .insert(studentGrades)
    .values(studentGrade)
    .onConflictDoUpdate({
      target: [studentGrades.studentId, studentGrades.schoolYearId],
      set: { gradeLevel: studentGrade.gradeLevel },
    });
}

/** Stores student.gradeLevel for each past year that has no grade for that student yet. */
export async function preservePastGrades(
  transaction: Transaction,
  student: Student,
): Promise<void> {
  const pastYears = listPastYears(await listSchoolYears(transaction), getToday());
  if (pastYears.length === 0) return;

  const rows = pastYears.map(({ id }) => ({
    studentId: student.id,
    schoolYearId: id,
    gradeLevel: student.gradeLevel,
  }));
  await transaction.insert(studentGrades).values(rows).onConflictDoNothing();
}
