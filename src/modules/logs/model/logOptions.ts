import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";
import type { Subject, SubjectType } from "@/modules/subjects/model/subject";

/** The records that the log form and the History filters choose from, including archived ones. */
export interface LogOptions {
  students: Student[];
  subjects: Subject[];
  subjectTypes: SubjectType[];
  schoolYears: SchoolYear[];
}
