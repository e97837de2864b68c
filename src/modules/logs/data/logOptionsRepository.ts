import type { Reader } from "@/database/database";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { listStudents } from "@/modules/students/data/studentRepository";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";
import { listSubjectTypes } from "@/modules/subjects/data/subjectTypeRepository";

import type { LogOptions } from "../model/logOptions";

export async function loadLogOptions(reader: Reader): Promise<LogOptions> {
  return {
    students: await listStudents(reader),
    subjects: await listSubjects(reader),
    subjectTypes: await listSubjectTypes(reader),
    schoolYears: await listSchoolYears(reader),
  };
}
