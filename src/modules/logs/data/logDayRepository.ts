import { eq } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs } from "@/database/schema";
import type { LocalDate } from "@/lib/localDate";
import { getWeekday } from "@/lib/weekday";
import { listActiveScheduleItems } from "@/modules/schedules/data/scheduleRepository";
import type { ScheduleItem } from "@/modules/schedules/model/scheduleItem";
import { listDaysOffOnDate } from "@/modules/schoolYears/data/dayOffRepository";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { filterDaysOffForStudent } from "@/modules/schoolYears/model/dayOff";
import { findYearContaining } from "@/modules/schoolYears/model/schoolYear";
import { listStudents } from "@/modules/students/data/studentRepository";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";

import { buildStudentDays, type FamilyDayStatus, type LogDay } from "../model/logDay";
import { type DayLog, findLoggedItemIds } from "../model/scheduleMatching";

interface FamilyDayInput {
  studentIds: readonly string[];
  /** The result of listActiveScheduleItems. */
  scheduleItems: readonly ScheduleItem[];
  date: LocalDate;
}

/** A null studentId loads every student who is not archived. An unknown one resolves to null. */
export async function loadLogDay(
  reader: Reader,
  studentId: string | null,
  date: LocalDate,
): Promise<LogDay | null> {
  const students = (await listStudents(reader)).filter(({ id, isArchived }) =>
    studentId === null ? !isArchived : id === studentId,
  );
  if (studentId !== null && students.length === 0) return null;

  const weekday = getWeekday(date);
  return {
    date,
    isInSchoolYear: findYearContaining(await listSchoolYears(reader), date) !== null,
    studentDays: buildStudentDays({
      students,
      subjects: await listSubjects(reader),
      items: (await listActiveScheduleItems(reader)).filter((item) => item.weekday === weekday),
      logs: await listLogsOnDate(reader, date),
      daysOff: await listDaysOffOnDate(reader, date),
    }),
  };
}

export async function loadFamilyDayStatus(
  reader: Reader,
  { studentIds, scheduleItems, date }: FamilyDayInput,
): Promise<FamilyDayStatus> {
  const dateDaysOff = await listDaysOffOnDate(reader, date);
  const attendingStudentIds = studentIds.filter(
    (studentId) => filterDaysOffForStudent(dateDaysOff, studentId).length === 0,
  );
  const weekday = getWeekday(date);
  const items = scheduleItems.filter(
    (item) => item.weekday === weekday && attendingStudentIds.includes(item.studentId),
  );
  const loggedItemIds = findLoggedItemIds(items, await listLogsOnDate(reader, date));
  return { scheduledCount: items.length, remainingCount: items.length - loggedItemIds.size };
}

function listLogsOnDate(reader: Reader, date: LocalDate): Promise<DayLog[]> {
  const { studentId, subjectId, durationMinutes, source } = activityLogs;
  return reader
    .select({ studentId, subjectId, durationMinutes, source })
    .from(activityLogs)
    .where(eq(activityLogs.date, date));
}
