import { z } from "zod";

import { MAXIMUM_NOTE_LENGTH } from "@/database/schema";
import type { TableRow } from "@/database/tables";
import { formatDate } from "@/lib/dateFormat";
import { DURATION_ERROR_MESSAGE, isValidDuration } from "@/lib/duration";
import { addDays, type LocalDate } from "@/lib/localDate";

export type ActivityLog = TableRow<"activityLogs">;
export type LogInput = Omit<ActivityLog, "id" | "createdAt" | "updatedAt">;

/** The effect of one write, sufficient to revert it. An edit removes a log and adds the same id. */
export interface LogChange {
  addedLogIds: string[];
  removedLogs: ActivityLog[];
}

export interface LogViolation {
  fieldName: "durationMinutes" | "date" | "note";
  userMessage: string;
}

const NOTE_ERROR_MESSAGE = `Keep the note to ${MAXIMUM_NOTE_LENGTH} characters or fewer.`;

/** A blank note becomes null. U+0000 is removed, because SQLite drivers truncate text there. */
export function normalizeNote(text: string): string | null {
  return text.replaceAll("\0", "").trim() || null;
}

export const noteSchema = z
  .string()
  .trim()
  .max(MAXIMUM_NOTE_LENGTH, NOTE_ERROR_MESSAGE)
  .transform(normalizeNote);

export function getMaximumLogDate(today: LocalDate): LocalDate {
  return addDays(today, 1);
}

/** Checks the rules that involve one log. The daily total is checked in the transaction. */
export function findLogViolation(
  { durationMinutes, date, note }: Pick<LogInput, LogViolation["fieldName"]>,
  maximumDate: LocalDate,
): LogViolation | null {
  if (!isValidDuration(durationMinutes))
    return { fieldName: "durationMinutes", userMessage: DURATION_ERROR_MESSAGE };
  if (date > maximumDate)
    return { fieldName: "date", userMessage: "The date can't be later than tomorrow." };
  if (note !== null && note.length > MAXIMUM_NOTE_LENGTH)
    return { fieldName: "note", userMessage: NOTE_ERROR_MESSAGE };
  return null;
}

export function buildDailyLimitMessage(studentName: string, date: LocalDate): string {
  return `${studentName} would have more than 24 hours on ${formatDate(date)}.`;
}
