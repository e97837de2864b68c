import { eq } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs } from "@/database/schema";
import { sumBy } from "@/lib/collections";
import type { LocalDate } from "@/lib/localDate";
import { listStudentLogDates } from "@/modules/logs/data/loggedDateRepository";
import { listUnloggedDates } from "@/modules/logs/model/unloggedDates";
import { listDailyTotals } from "@/modules/progress/data/totalsRepository";
import { loadYearRecords } from "@/modules/progress/data/yearRecordsRepository";
import {
  calculateStudentProgress,
  type YearRecords,
} from "@/modules/progress/model/studentProgress";
import { listActiveScheduleItems } from "@/modules/schedules/data/scheduleRepository";
import { listScheduledWeekdays } from "@/modules/schedules/model/scheduleItem";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { filterDaysOffForStudent } from "@/modules/schoolYears/model/dayOff";
import { findActiveYear } from "@/modules/schoolYears/model/schoolYear";
import { listStudentGrades } from "@/modules/students/data/studentGradeRepository";
import { findStudent } from "@/modules/students/data/studentRepository";
import type { Student } from "@/modules/students/model/student";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";

import {
  listLoggedSubjects,
  listYearGrades,
  type StudentDetail,
  type StudentYear,
} from "../model/studentDetail";

export async function loadStudentDetail(
  reader: Reader,
  studentId: string,
  today: LocalDate,
): Promise<StudentDetail | null> {
  const student = await findStudent(reader, studentId);
  if (!student) return null;

  const schoolYears = await listSchoolYears(reader);
  const schoolYear = findActiveYear(schoolYears);
  const records = schoolYear && (await loadYearRecords(reader, [studentId], schoolYear));
  const familyItems = records?.scheduleItems ?? (await listActiveScheduleItems(reader));
  const scheduleItems = familyItems.filter((item) => item.studentId === studentId);
  return {
    student,
    yearGrades: listYearGrades(student, schoolYears, await listStudentGrades(reader), today),
    scheduledMinutes: sumBy(scheduleItems, ({ durationMinutes }) => durationMinutes),
    scheduledDayCount: listScheduledWeekdays(scheduleItems, studentId).length,
    activeYear: records && (await loadStudentYear(reader, student, records, today)),
  };
}

/** In every year, and outside all of them. */
export function countStudentLogs(reader: Reader, studentId: string): Promise<number> {
  return reader.$count(activityLogs, eq(activityLogs.studentId, studentId));
}

async function loadStudentYear(
  reader: Reader,
  { id: studentId, isArchived }: Student,
  records: YearRecords,
  today: LocalDate,
): Promise<StudentYear> {
  const { schoolYear } = records;
  const dailyTotals = await listDailyTotals(reader, [studentId], schoolYear);
  const [logDates] = await listStudentLogDates(reader, [studentId], schoolYear);
  if (!logDates) throw new Error(`No student has id ${studentId}`);

  const { firstLogDate, loggedDates } = logDates;
  const scheduledWeekdays = listScheduledWeekdays(records.scheduleItems, studentId);
  const studentDaysOff = filterDaysOffForStudent(records.daysOff, studentId);
  const unloggedDates = listUnloggedDatesFrom(firstLogDate);

  function listUnloggedDatesFrom(earliestDate: LocalDate | null): LocalDate[] {
    if (isArchived) return [];
    return listUnloggedDates({
      range: schoolYear,
      earliestDate,
      today,
      scheduledWeekdays,
      studentDaysOff,
      loggedDates,
    });
  }

  return {
    schoolYear,
    progress: calculateStudentProgress(records, studentId, today),
    attendance: { schoolYear, dailyTotals, unloggedDates, scheduledWeekdays, studentDaysOff },
    loggedSubjects: listLoggedSubjects(await listSubjects(reader), records.subjectTotals),
    hasGoalOverrides: records.goals.some((goal) => goal.studentId === studentId),
    canBackfill: listUnloggedDatesFrom(schoolYear.startDate).length > 0,
  };
}
