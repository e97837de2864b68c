import type { StudentGrade } from "@/modules/students/model/studentGrade";

/** Everything that one import created, sufficient to undo it. */
export interface ImportChange {
  /** An ISO timestamp. Logs created from then on are not the import's. */
  finishedAt: string;
  logIds: string[];
  studentIds: string[];
  subjectIds: string[];
  subjectTypeIds: string[];
  schoolYearIds: string[];
  studentGrades: StudentGrade[];
}
