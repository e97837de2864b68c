import type { Reader } from "@/database/database";
import { subjects } from "@/database/schema";
import { omitArchived } from "@/lib/omitArchived";
import { countRecentUnloggedDates } from "@/modules/logs/data/backfillRepository";
import { loadFamilyDayStatus } from "@/modules/logs/data/logDayRepository";
import { hasAnyLog } from "@/modules/logs/data/loggedDateRepository";
import { loadYearRecords } from "@/modules/progress/data/yearRecordsRepository";
import { calculateStudentProgress } from "@/modules/progress/model/studentProgress";
import { listActiveScheduleItems } from "@/modules/schedules/data/scheduleRepository";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { findActiveYear, type SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import { listStudents } from "@/modules/students/data/studentRepository";
import type { Student } from "@/modules/students/model/student";

import type { Dashboard, FamilySummary } from "../model/dashboard";
import { type CalendarOptions, loadWeek } from "./weekRepository";

export async function loadDashboard(reader: Reader, options: CalendarOptions): Promise<Dashboard> {
  const allStudents = await listStudents(reader);
  const schoolYears = await listSchoolYears(reader);
  const subjectCount = await reader.$count(subjects);
  const activeYear = findActiveYear(schoolYears);

  const allStudentIds = allStudents.map(({ id }) => id);
  const isSetupComplete = activeYear !== null && allStudents.length > 0 && subjectCount > 0;
  if (!isSetupComplete && !(await hasAnyLog(reader, allStudentIds))) {
    return { kind: "setup", activeYear, studentCount: allStudents.length, subjectCount };
  }
  const students = omitArchived(allStudents);
  return loadFamilySummary(reader, students, schoolYears, options);
}

async function loadFamilySummary(
  reader: Reader,
  students: readonly Student[],
  schoolYears: SchoolYear[],
  options: CalendarOptions,
): Promise<FamilySummary> {
  const { today } = options;
  const studentIds = students.map(({ id }) => id);
  const activeYear = findActiveYear(schoolYears);
  const records = activeYear && (await loadYearRecords(reader, studentIds, activeYear));
  const scheduleItems = records?.scheduleItems ?? (await listActiveScheduleItems(reader));

  return {
    kind: "family",
    schoolYears,
    currentWeek: await loadWeek(reader, students, options),
    studentSummaries: students.map((student) => ({
      student,
      progress: records && calculateStudentProgress(records, student.id, today),
    })),
    familyDayStatus:
      students.length > 1
        ? await loadFamilyDayStatus(reader, { studentIds, scheduleItems, date: today })
        : null,
    unloggedDateCount: records
      ? await countRecentUnloggedDates(reader, { ...records, studentIds, today })
      : 0,
  };
}
