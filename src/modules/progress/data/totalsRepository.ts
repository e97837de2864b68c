import { and, between, count, eq, gte, inArray, type SQL, sql, sum } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs, students, subjects } from "@/database/schema";
import type { DateRange } from "@/lib/localDate";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import { type DailyTotal, getSchoolDayThreshold, type SubjectTotal } from "../model/totals";

const totalMinutes = sum(activityLogs.durationMinutes).mapWith(Number);

/** CROSS JOIN fixes the join order: one scan of activity_logs_subject_totals for each group. */
export function listSubjectTotals(
  reader: Reader,
  studentIds: readonly string[],
  { startDate, endDate }: DateRange,
): Promise<SubjectTotal[]> {
  return reader
    .select({
      studentId: students.id,
      subjectId: subjects.id,
      typeId: subjects.typeId,
      totalMinutes,
      homeMinutes: sum(
        sql`iif(${activityLogs.isAway}, 0, ${activityLogs.durationMinutes})`,
      ).mapWith(Number),
    })
    .from(students)
    .crossJoin(subjects)
    .crossJoin(activityLogs)
    .where(
      and(
        inArray(students.id, studentIds),
        eq(activityLogs.studentId, students.id),
        eq(activityLogs.subjectId, subjects.id),
        between(activityLogs.date, startDate, endDate),
      ),
    )
    .groupBy(students.id, subjects.id);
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

/** Maps each studentId that has a school day in schoolYear to its number of school days. */
export async function countSchoolDays(
  reader: Reader,
  studentIds: readonly string[],
  schoolYear: SchoolYear,
): Promise<Map<string, number>> {
  const schoolDays = reader
    .select({ studentId: activityLogs.studentId })
    .from(activityLogs)
    .where(matchLogs(studentIds, schoolYear))
    .groupBy(activityLogs.studentId, activityLogs.date)
    .having(gte(totalMinutes, getSchoolDayThreshold(schoolYear.minimumDayMinutes)))
    .as("school_days");
  const rows = await reader
    .select({ studentId: schoolDays.studentId, dayCount: count() })
    .from(schoolDays)
    .groupBy(schoolDays.studentId);
  return new Map(rows.map(({ studentId, dayCount }) => [studentId, dayCount]));
}

/** Naming the students lets SQLite read only the covering index activity_logs_daily_totals. */
function matchLogs(
  studentIds: readonly string[],
  { startDate, endDate }: DateRange,
): SQL | undefined {
  return and(
    inArray(activityLogs.studentId, studentIds),
    between(activityLogs.date, startDate, endDate),
  );
}
