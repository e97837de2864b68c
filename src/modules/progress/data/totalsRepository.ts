import { and, between, eq, inArray, type SQL, sql, sum } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs, subjects } from "@/database/schema";
import type { DateRange } from "@/lib/localDate";

import type { DailyTotal, SubjectTotal } from "../model/totals";

const totalMinutes = sum(activityLogs.durationMinutes).mapWith(Number);

export function listSubjectTotals(
  reader: Reader,
  studentIds: readonly string[],
  range: DateRange,
): Promise<SubjectTotal[]> {
  return reader
    .select({
      studentId: activityLogs.studentId,
      subjectId: activityLogs.subjectId,
      typeId: subjects.typeId,
      totalMinutes,
      homeMinutes: sum(
        sql`iif(${activityLogs.isAway}, 0, ${activityLogs.durationMinutes})`,
      ).mapWith(Number),
    })
    .from(activityLogs)
    .innerJoin(subjects, eq(activityLogs.subjectId, subjects.id))
    .where(matchLogs(studentIds, range))
    .groupBy(activityLogs.studentId, activityLogs.subjectId);
}

/** One row for each student and date that has a log, in date order within a student. */
export function listDailyTotals(
  reader: Reader,
  studentIds: readonly string[],
  range: DateRange,
): Promise<DailyTotal[]> {
  return reader
    .select({ studentId: activityLogs.studentId, date: activityLogs.date, totalMinutes })
    .from(activityLogs)
    .where(matchLogs(studentIds, range))
    .groupBy(activityLogs.studentId, activityLogs.date)
    .orderBy(activityLogs.studentId, activityLogs.date);
}

/** Naming the students lets SQLite read only the covering index activity_logs_student_totals. */
function matchLogs(
  studentIds: readonly string[],
  { startDate, endDate }: DateRange,
): SQL | undefined {
  return and(
    inArray(activityLogs.studentId, studentIds),
    between(activityLogs.date, startDate, endDate),
  );
}
