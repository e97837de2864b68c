import { and, between, inArray, type SQL } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs } from "@/database/schema";
import { indexById } from "@/lib/collections";
import type { LocalDate } from "@/lib/localDate";

import {
  compareByDateAndSubject,
  type ExportLog,
  type LogSelection,
  type RankedSubject,
} from "../model/exportLog";

/** The distinct dates of the selected logs, ascending. */
export async function listLogDates(reader: Reader, selection: LogSelection): Promise<LocalDate[]> {
  const rows = await reader
    .selectDistinct({ date: activityLogs.date })
    .from(activityLogs)
    .where(matchSelection(selection))
    .orderBy(activityLogs.date);
  return rows.map(({ date }) => date);
}

/** Ordered by date, subject name and creation time. */
export async function listExportLogs(
  reader: Reader,
  selection: LogSelection,
  subjects: readonly RankedSubject[],
): Promise<ExportLog[]> {
  const rows = await reader
    .select({
      date: activityLogs.date,
      studentId: activityLogs.studentId,
      subjectId: activityLogs.subjectId,
      durationMinutes: activityLogs.durationMinutes,
      note: activityLogs.note,
      source: activityLogs.source,
      isAway: activityLogs.isAway,
    })
    .from(activityLogs)
    .where(matchSelection(selection))
    .orderBy(activityLogs.date, activityLogs.createdAt, activityLogs.id);

  const subjectsById = indexById(subjects);
  const logs = rows.map((row) => {
    const subject = subjectsById.get(row.subjectId);
    if (!subject) throw new Error(`subjects has no item with id ${row.subjectId}`);
    return Object.assign(row, { subject });
  });
  return logs.sort(compareByDateAndSubject);
}

function matchSelection({ range, studentIds }: LogSelection): SQL | undefined {
  return and(
    inArray(activityLogs.studentId, studentIds),
    between(activityLogs.date, range.startDate, range.endDate),
  );
}
