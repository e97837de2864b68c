import type { Reader } from "@/database/database";
import { listGoals } from "@/modules/goals/data/goalRepository";
import { listActiveScheduleItems } from "@/modules/schedules/data/scheduleRepository";
import { listDaysOff } from "@/modules/schoolYears/data/dayOffRepository";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import { listSubjectTypes } from "@/modules/subjects/data/subjectTypeRepository";

import type { YearRecords } from "../model/studentProgress";
import { countSchoolDays, listSubjectTotals } from "./totalsRepository";

/** The number of statements does not depend on the number of studentIds. */
export async function loadYearRecords(
  reader: Reader,
  studentIds: readonly string[],
  schoolYear: SchoolYear,
): Promise<YearRecords> {
  return {
    schoolYear,
    subjectTypes: await listSubjectTypes(reader),
    goals: await listGoals(reader, schoolYear.id),
    scheduleItems: await listActiveScheduleItems(reader),
    daysOff: await listDaysOff(reader, schoolYear.id),
    schoolDayCountsByStudentId: await countSchoolDays(reader, studentIds, schoolYear),
    subjectTotals: await listSubjectTotals(reader, studentIds, schoolYear),
  };
}
