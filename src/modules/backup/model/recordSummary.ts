import type { Dataset } from "@/database/tables";
import { sumBy } from "@/lib/collections";
import { type DateRange, getEnclosingRange } from "@/lib/localDate";

export interface RecordSummary {
  studentNames: string[];
  schoolYearCount: number;
  subjectCount: number;
  logCount: number;
  totalMinutes: number;
  /** From the first log to the last. Null when logCount is 0. */
  logRange: DateRange | null;
}

export function summarizeTables(tables: Dataset): RecordSummary {
  const { students, schoolYears, subjects, activityLogs } = tables;
  return {
    studentNames: students.map(({ name }) => name),
    schoolYearCount: schoolYears.length,
    subjectCount: subjects.length,
    logCount: activityLogs.length,
    totalMinutes: sumBy(activityLogs, ({ durationMinutes }) => durationMinutes),
    logRange: getEnclosingRange(activityLogs.map(({ date }) => date)),
  };
}

/** Ignores subject types, which a fresh install has too. Every other table references these three. */
export function hasRecords({
  studentNames,
  schoolYearCount,
  subjectCount,
}: RecordSummary): boolean {
  return studentNames.length > 0 || schoolYearCount > 0 || subjectCount > 0;
}
