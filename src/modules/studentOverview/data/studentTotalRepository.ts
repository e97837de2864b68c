import type { Reader } from "@/database/database";
import { listSubjectTotals } from "@/modules/progress/data/totalsRepository";
import { sumTypeMinutes } from "@/modules/progress/model/totals";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { findActiveYear } from "@/modules/schoolYears/model/schoolYear";
import { listStudents } from "@/modules/students/data/studentRepository";

import type { StudentTotal } from "../model/studentTotal";

/** Sorted by name. Includes archived students. */
export async function listStudentTotals(reader: Reader): Promise<StudentTotal[]> {
  const students = await listStudents(reader);
  const activeYear = findActiveYear(await listSchoolYears(reader));
  if (!activeYear) return students.map((student) => ({ student, totalMinutes: null }));

  const studentIds = students.map(({ id }) => id);
  const subjectTotals = await listSubjectTotals(reader, studentIds, activeYear);
  return students.map((student) => {
    const ownTotals = subjectTotals.filter(({ studentId }) => studentId === student.id);
    return { student, totalMinutes: sumTypeMinutes(ownTotals, null) };
  });
}
