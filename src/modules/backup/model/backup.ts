import type { Dataset, TableName } from "@/database/tables";
import { ValidationError } from "@/lib/errors";
import type { Preferences } from "@/modules/preferences/model/preferences";

/** Increment when a table, column or preference changes, and upgrade older files in parseBackup. */
export const BACKUP_FORMAT_VERSION = 1;

export interface BackupHeader {
  /** An ISO timestamp. */
  createdAt: string;
  preferences: Preferences;
}

export interface Backup extends BackupHeader {
  tables: Dataset;
}

/** What a message on screen calls one row of each table. */
export const RECORD_LABELS: Record<TableName, string> = {
  students: "student",
  subjectTypes: "subject type",
  subjects: "subject",
  schoolYears: "school year",
  quarters: "quarter",
  studentGrades: "grade",
  goals: "goal",
  schoolDayGoals: "school-day goal",
  daysOff: "break",
  scheduleItems: "schedule item",
  activityLogs: "log",
};

/** userReason completes the sentence "This backup is damaged: …". */
export function createCorruptBackupError(message: string, userReason: string): ValidationError {
  return new ValidationError(message, { userMessage: `This backup is damaged: ${userReason}.` });
}
