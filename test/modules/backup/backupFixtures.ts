import type { Dataset } from "@/database/tables";
import { DEFAULT_PREFERENCES, type Preferences } from "@/modules/preferences/model/preferences";

import {
  buildDayOff,
  buildGoal,
  buildLog,
  buildScheduleItem,
  buildSchoolDayGoal,
  buildSchoolYear,
  buildStudent,
  buildSubject,
  CORE_TYPE_ID,
} from "../../support/seeds";

export const EDITED_PREFERENCES: Preferences = {
  presetMinutes: [20, 40],
  weekStart: 7,
  appearance: "dark",
  schoolName: "École du Chêne",
  parentName: "Renée",
  lastBackupDate: "2026-10-01",
  firstUnbackedChangeDate: "2026-10-02",
  backupReminderDismissalDate: "2026-11-05",
};

/** One valid row in every table, with no NULL foreign key. The student Zoë has the id "ada". */
export function buildTables(overrides: Partial<Dataset> = {}): Dataset {
  return {
    students: [buildStudent({ id: "ada", name: "Zoë" })],
    subjectTypes: [{ id: CORE_TYPE_ID, name: "Core", sortOrder: 0 }],
    subjects: [buildSubject()],
    schoolYears: [buildSchoolYear({ startDate: "2026-08-01", endDate: "2027-06-30" })],
    quarters: [
      { schoolYearId: "current", quarterNumber: 1, startDate: "2026-08-01", endDate: "2026-10-15" },
    ],
    studentGrades: [{ studentId: "ada", schoolYearId: "current", gradeLevel: "2" }],
    goals: [buildGoal({ id: "goal", studentId: "ada", typeId: CORE_TYPE_ID, isHomeOnly: true })],
    schoolDayGoals: [buildSchoolDayGoal({ id: "day-goal", studentId: "ada" })],
    daysOff: [buildDayOff({ id: "day-off", studentId: "ada", name: "Noël" })],
    scheduleItems: [buildScheduleItem({ id: "item", isAway: true })],
    activityLogs: [buildLog({ id: "log", date: "2026-12-17", note: "Seeds 🌱", isAway: true })],
    ...overrides,
  };
}

/** A backup file made on December 18, 2026, built without serializeBackup. */
export function buildBackupText(overrides: Record<string, unknown> = {}): string {
  return JSON.stringify({
    format: "hoursprout-backup",
    formatVersion: 1,
    createdAt: new Date("2026-12-18T16:30").toISOString(),
    preferences: DEFAULT_PREFERENCES,
    tables: buildTables(),
    ...overrides,
  });
}

export function buildDocument(
  content: string | Uint8Array,
  name = "hoursprout-backup_20261218.json",
) {
  return { name, bytes: Uint8Array.from(Buffer.from(content)) };
}
