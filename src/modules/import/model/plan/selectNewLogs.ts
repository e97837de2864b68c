import { MAXIMUM_DAILY_MINUTES } from "@/database/schema";
import { groupBy, sumBy } from "@/lib/collections";
import { formatDate } from "@/lib/dateFormat";
import { formatDuration } from "@/lib/duration";
import type { LocalDate } from "@/lib/localDate";
import { memoize } from "@/lib/memoize";
import {
  type ActivityLog,
  buildDailyLimitMessage,
  findLogViolation,
  getMaximumLogDate,
  type LogViolation,
} from "@/modules/logs/model/activityLog";

import type { Entry } from "../entries/entry";
import type { RowError, SkippedRow } from "../entries/skippedRow";
import type { PlannedStudent } from "./matchStudents";
import type { PlannedSubject } from "./matchSubjects";

export type ExistingLog = Pick<ActivityLog, "studentId" | "subjectId" | "date" | "durationMinutes">;

export interface PlannedLog {
  entry: Entry;
  student: PlannedStudent;
  subject: PlannedSubject;
}

/** One student's date. */
interface StudentDay {
  /** The existing logs that no entry has matched yet. */
  unmatchedLogs: ExistingLog[];
  totalMinutes: number;
}

/**
 * Skips candidates that break a log rule or duplicate an existing log. Each existing log matches one
 * candidate, so two identical rows both arrive and a second import adds nothing.
 */
export function selectNewLogs(
  candidates: readonly PlannedLog[],
  existingLogs: readonly ExistingLog[],
  today: LocalDate,
): { logs: PlannedLog[]; skippedRows: SkippedRow[] } {
  const maximumDate = getMaximumLogDate(today);
  const getDateLabel = memoize(formatDate);
  const getDurationLabel = memoize(formatDuration);
  const logsByStudentId = groupBy(existingLogs, ({ studentId }) => studentId);

  const getDayLookup = memoize(({ existingStudent }: PlannedStudent) => {
    const studentLogs = (existingStudent && logsByStudentId.get(existingStudent.id)) ?? [];
    const logsByDate = groupBy(studentLogs, ({ date }) => date);
    return memoize((date: LocalDate): StudentDay => {
      const unmatchedLogs = logsByDate.get(date) ?? [];
      return { unmatchedLogs, totalMinutes: sumBy(unmatchedLogs, (log) => log.durationMinutes) };
    });
  });

  function describeViolation({ fieldName, userMessage }: LogViolation, entry: Entry): string {
    if (fieldName === "note") return userMessage;
    const value =
      fieldName === "date" ? getDateLabel(entry.date) : getDurationLabel(entry.durationMinutes);
    return `Read as ${value}. ${userMessage}`;
  }

  /** Counts the candidate toward its day, or returns the reason to skip it. */
  function acceptCandidate({ entry, student, subject }: PlannedLog): RowError | null {
    const { date, durationMinutes } = entry;
    const violation = findLogViolation(entry, maximumDate);
    if (violation)
      return { reason: violation.fieldName, message: describeViolation(violation, entry) };

    const day = getDayLookup(student)(date);
    const duplicateIndex = day.unmatchedLogs.findIndex(
      (log) =>
        log.durationMinutes === durationMinutes && log.subjectId === subject.existingSubject?.id,
    );
    if (duplicateIndex >= 0) {
      day.unmatchedLogs.splice(duplicateIndex, 1);
      const parts = [
        student.name,
        subject.name,
        getDateLabel(date),
        getDurationLabel(durationMinutes),
      ];
      return { reason: "duplicate", message: parts.join(" · ") };
    }

    if (day.totalMinutes + durationMinutes > MAXIMUM_DAILY_MINUTES)
      return {
        reason: "dailyLimit",
        message: buildDailyLimitMessage(student.name || "The student", date),
      };
    day.totalMinutes += durationMinutes;
    return null;
  }

  const logs: PlannedLog[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const candidate of candidates) {
    const error = acceptCandidate(candidate);
    if (error) skippedRows.push({ rowNumber: candidate.entry.rowNumber, ...error });
    else logs.push(candidate);
  }
  return { logs, skippedRows };
}
