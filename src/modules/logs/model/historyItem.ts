import { groupBy, indexById, sumBy } from "@/lib/collections";
import type { LocalDate } from "@/lib/localDate";
import type { Student } from "@/modules/students/model/student";
import type { Subject } from "@/modules/subjects/model/subject";

import type { ActivityLog } from "./activityLog";
import type { LogOptions } from "./logOptions";

export interface DateItem {
  kind: "date";
  key: string;
  date: LocalDate;
  totalMinutes: number;
  logIds: string[];
}

export interface LogItem {
  kind: "log";
  key: string;
  log: ActivityLog;
  student: Student;
  subject: Subject;
  isFirstOfDate: boolean;
  isLastOfDate: boolean;
}

export type HistoryItem = DateItem | LogItem;

/**
 * Puts a DateItem before the logs of each date, keeping the order of logs. Options reload before
 * logs, so a log whose student or subject was just deleted is skipped.
 */
export function buildHistoryItems(
  logs: readonly ActivityLog[],
  options: Pick<LogOptions, "students" | "subjects">,
): HistoryItem[] {
  const studentsById = indexById(options.students);
  const subjectsById = indexById(options.subjects);
  const entries = logs.flatMap((log) => {
    const student = studentsById.get(log.studentId);
    const subject = subjectsById.get(log.subjectId);
    return student && subject ? [{ log, student, subject }] : [];
  });

  return [...groupBy(entries, ({ log }) => log.date)].flatMap(([date, dateEntries]) => {
    const dateItem: DateItem = {
      kind: "date",
      key: date,
      date,
      totalMinutes: sumBy(dateEntries, ({ log }) => log.durationMinutes),
      logIds: dateEntries.map(({ log }) => log.id),
    };
    const logItems = dateEntries.map((entry, index): LogItem => ({
      ...entry,
      kind: "log",
      key: entry.log.id,
      isFirstOfDate: index === 0,
      isLastOfDate: index === dateEntries.length - 1,
    }));
    return [dateItem, ...logItems];
  });
}
