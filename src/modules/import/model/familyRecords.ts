import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";
import type { StudentGrade } from "@/modules/students/model/studentGrade";
import type { Subject, SubjectType } from "@/modules/subjects/model/subject";

/** The existing records that a file's names and dates are matched against. */
export interface FamilyRecords {
  students: Student[];
  studentGrades: StudentGrade[];
  subjects: Subject[];
  subjectTypes: SubjectType[];
  schoolYears: SchoolYear[];
}
