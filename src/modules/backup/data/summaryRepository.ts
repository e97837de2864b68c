import { count, max, min, not, sum } from "drizzle-orm";

import { isInList } from "@/database/bulk";
import type { Reader } from "@/database/database";
import { activityLogs, schoolYears, students, subjects } from "@/database/schema";
import type { Dataset } from "@/database/tables";

import type { RecordSummary } from "../model/recordSummary";

export async function loadRecordSummary(reader: Reader): Promise<RecordSummary> {
  const studentRows = await reader.select({ name: students.name }).from(students);
  const [logTotals] = await reader
    .select({
      logCount: count(),
      totalMinutes: sum(activityLogs.durationMinutes).mapWith(Number),
      startDate: min(activityLogs.date),
      endDate: max(activityLogs.date),
    })
    .from(activityLogs);
  const { logCount, totalMinutes, startDate, endDate } = logTotals ?? {};

  return {
    studentNames: studentRows.map(({ name }) => name),
    schoolYearCount: await reader.$count(schoolYears),
    subjectCount: await reader.$count(subjects),
    logCount: logCount ?? 0,
    totalMinutes: totalMinutes ?? 0,
    logRange: startDate && endDate ? { startDate, endDate } : null,
  };
}

/** Counts the stored logs that restoring tables would remove. */
export async function countLogsMissingFrom(reader: Reader, tables: Dataset): Promise<number> {
  const logIds = tables.activityLogs.map(({ id }) => id);
  return reader.$count(activityLogs, not(isInList(activityLogs.id, logIds)));
}
