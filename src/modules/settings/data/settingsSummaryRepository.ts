import type { Reader } from "@/database/database";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { findActiveYear } from "@/modules/schoolYears/model/schoolYear";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";

export interface SettingsSummary {
  subjectCount: number;
  activeYearName: string | null;
}

export async function loadSettingsSummary(reader: Reader): Promise<SettingsSummary> {
  const subjects = await listSubjects(reader);
  const activeYear = findActiveYear(await listSchoolYears(reader));
  return {
    subjectCount: subjects.filter((subject) => !subject.isArchived).length,
    activeYearName: activeYear?.name ?? null,
  };
}
