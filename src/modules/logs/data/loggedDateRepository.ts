import { and, between, eq, inArray, min, sql } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs, students } from "@/database/schema";
import type { DateRange, LocalDate } from "@/lib/localDate";

interface StudentLogDates {
  studentId: string;
  /** The earliest date of any year, or null for a student without logs. */
  firstLogDate: LocalDate | null;
  /** The dates within range that have a log. */
  loggedDates: Set<LocalDate>;
}

/** One row per student. Both subqueries read only the index activity_logs_daily_totals. */
export function listStudentLogDates(
  reader: Reader,
  studentIds: readonly string[],
  { startDate, endDate }: DateRange,
): Promise<StudentLogDates[]> {
  const isStudentLog = eq(activityLogs.studentId, students.id);
  const firstDateQuery = reader
    .select({ date: min(activityLogs.date) })
    .from(activityLogs)
    .where(isStudentLog);
  const datesQuery = reader
    .select({ dates: sql`json_group_array(distinct ${activityLogs.date})` })
    .from(activityLogs)
    .where(and(isStudentLog, between(activityLogs.date, startDate, endDate)));

  return reader
    .select({
      studentId: students.id,
      firstLogDate: sql<LocalDate | null>`${firstDateQuery}`,
      loggedDates: sql`${datesQuery}`.mapWith((json) => new Set<LocalDate>(JSON.parse(json))),
    })
    .from(students)
    .where(inArray(students.id, studentIds));
}

export async function hasAnyLog(reader: Reader, studentIds: readonly string[]): Promise<boolean> {
  const rows = await reader
    .select({ date: activityLogs.date })
    .from(activityLogs)
    .where(inArray(activityLogs.studentId, studentIds))
    .limit(1);
  return rows.length > 0;
}
