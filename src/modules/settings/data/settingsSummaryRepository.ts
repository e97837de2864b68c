import type { Reader } from "@/database/database";
import { omitArchived } from "@/lib/omitArchived";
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
    subjectCount: omitArchived(subjects).length,
    activeYearName: activeYear?.name ?? null,
  };
}
