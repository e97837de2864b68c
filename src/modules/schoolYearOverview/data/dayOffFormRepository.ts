import type { Reader } from "@/database/database";
import { omitArchived } from "@/lib/omitArchived";
import type { DayOff } from "@/modules/schoolYears/model/dayOff";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";

import { loadSchoolYearDetail } from "./schoolYearDetailRepository";

export interface DayOffFormData {
  schoolYear: SchoolYear;
  /** Null when adding. */
  dayOff: DayOff | null;
  /** Includes an archived student only when dayOff belongs to that student. */
  selectableStudents: Student[];
}

/** Returns null for an unknown schoolYearId, and for a dayOffId that is not in that year. */
export async function loadDayOffFormData(
  reader: Reader,
  schoolYearId: string,
  dayOffId: string | null,
): Promise<DayOffFormData | null> {
  const detail = await loadSchoolYearDetail(reader, schoolYearId);
  const dayOff = detail?.daysOff.find(({ id }) => id === dayOffId) ?? null;
  if (!detail || (dayOffId !== null && !dayOff)) return null;

  const selectableStudents = omitArchived(detail.students, dayOff?.studentId);
  return { schoolYear: detail.schoolYear, dayOff, selectableStudents };
}
