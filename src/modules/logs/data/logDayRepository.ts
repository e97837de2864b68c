import { and, eq, gte, lte } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs, daysOff } from "@/database/schema";
import type { LocalDate } from "@/lib/localDate";
import { getWeekday } from "@/lib/weekday";
import type { ScheduleItem } from "@/modules/schedules/model/scheduleItem";
import { type DayOff, filterDaysOffForStudent } from "@/modules/schoolYears/model/dayOff";

import type { FamilyDayStatus } from "../model/logDay";
import { type DayLog, findLoggedItemIds } from "../model/scheduleMatching";

interface FamilyDayInput {
  studentIds: readonly string[];
  /** The result of listActiveScheduleItems. */
  scheduleItems: readonly ScheduleItem[];
  date: LocalDate;
}

export async function getFamilyDayStatus(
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

function listDaysOffOnDate(reader: Reader, date: LocalDate): Promise<DayOff[]> {
  return reader
    .select()
    .from(daysOff)
    .where(and(lte(daysOff.startDate, date), gte(daysOff.endDate, date)));
}
