import { and, between, inArray, type SQL } from "drizzle-orm";

import type { Reader } from "@/database/database";
import { activityLogs } from "@/database/schema";
import { indexById } from "@/lib/collections";
import { getRequiredValue } from "@/lib/getRequiredValue";
import type { LocalDate } from "@/lib/localDate";

import {
  compareByDateAndSubject,
  type ExportLog,
  type ExportSelection,
  type RankedSubject,
} from "../model/exportLog";

export async function countLogs(reader: Reader, selection: ExportSelection): Promise<number> {
  return reader.$count(activityLogs, matchSelection(selection));
}

/** The distinct dates of the selected logs, ascending. */
export async function listLogDates(
  reader: Reader,
  selection: ExportSelection,
): Promise<LocalDate[]> {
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
  selection: ExportSelection,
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
  const logs = rows.map((row) =>
    Object.assign(row, { subject: getRequiredValue(subjectsById, row.subjectId) }),
  );
  return logs.sort(compareByDateAndSubject);
}

function matchSelection({ range, studentIds }: ExportSelection): SQL | undefined {
  return and(
    inArray(activityLogs.studentId, studentIds),
    between(activityLogs.date, range.startDate, range.endDate),
  );
}
