import type { LocalDate } from "@/lib/localDate";
import type { Attendance } from "@/modules/progress/model/attendance";
import type { StudentProgress } from "@/modules/progress/model/studentProgress";
import type { SubjectTotal } from "@/modules/progress/model/totals";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";
import {
  getGradeForYear,
  listPastYears,
  type StudentGrade,
} from "@/modules/students/model/studentGrade";
import type { Subject } from "@/modules/subjects/model/subject";

export interface StudentDetail {
  student: Student;
  yearGrades: YearGrade[];
  /** The sum of the weekly schedule, without archived subjects. */
  scheduledMinutes: number;
  scheduledDayCount: number;
  /** Null when there is no school year. */
  activeYear: StudentYear | null;
}

export interface StudentYear {
  schoolYear: SchoolYear;
  progress: StudentProgress;
  attendance: Attendance;
  loggedSubjects: LoggedSubject[];
  hasGoalOverrides: boolean;
  /** True when a past scheduled date has no log, even one before the student's first log. */
  canBackfill: boolean;
}

export interface YearGrade extends StudentGrade {
  schoolYearName: string;
}

interface LoggedSubject extends Subject {
  totalMinutes: number;
}

/** The years whose grade no longer follows student.gradeLevel: past years and those with a row. */
export function listYearGrades(
  student: Student,
  schoolYears: readonly SchoolYear[],
  storedGrades: readonly StudentGrade[],
  today: LocalDate,
): YearGrade[] {
  const schoolYearIds = new Set([
    ...listPastYears(schoolYears, today).map(({ id }) => id),
    ...storedGrades
      .filter(({ studentId }) => studentId === student.id)
      .map(({ schoolYearId }) => schoolYearId),
  ]);
  return schoolYears
    .filter(({ id }) => schoolYearIds.has(id))
    .map(({ id, name }) => ({
      studentId: student.id,
      schoolYearId: id,
      schoolYearName: name,
      gradeLevel: getGradeForYear(student, id, storedGrades),
    }));
}

/** Most minutes first. subjectTotals belongs to one student. */
export function listLoggedSubjects(
  subjects: readonly Subject[],
  subjectTotals: readonly SubjectTotal[],
): LoggedSubject[] {
  return subjects
    .flatMap((subject) => {
      const total = subjectTotals.find(({ subjectId }) => subjectId === subject.id);
      return total ? [{ ...subject, totalMinutes: total.totalMinutes }] : [];
    })
    .sort((first, second) => second.totalMinutes - first.totalMinutes);
}
