import type { FamilyDayStatus } from "@/modules/logs/model/logDay";
import type { StudentProgress } from "@/modules/progress/model/studentProgress";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";

import type { Week } from "./week";

/** What exists so far, while a family without logs lacks a school year, a student or a subject. */
export interface Setup {
  kind: "setup";
  activeYear: SchoolYear | null;
  studentCount: number;
  subjectCount: number;
}

export interface StudentSummary {
  student: Student;
  /** Null when there is no school year. */
  progress: StudentProgress | null;
}

export interface FamilySummary {
  kind: "family";
  schoolYears: SchoolYear[];
  currentWeek: Week;
  /** Excludes archived students. */
  studentSummaries: StudentSummary[];
  /** Null for fewer than two students. */
  familyDayStatus: FamilyDayStatus | null;
  unloggedDateCount: number;
}

export type Dashboard = Setup | FamilySummary;
