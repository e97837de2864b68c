import type { Dataset } from "@/database/tables";

import {
  buildLog,
  buildScheduleItem,
  buildStudent,
  buildSubject,
  createSeed,
} from "../../support/seeds";

/** Thursday: Ada has Math 60 and PE 30 (away), and Ben has Math 45. Wednesday: Ada has Math 20. */
export function createScheduleSeed(records: Partial<Dataset> = {}) {
  return createSeed({
    students: [buildStudent(), buildStudent({ name: "Ben" })],
    subjects: [buildSubject(), buildSubject({ name: "PE" })],
    scheduleItems: [
      buildScheduleItem({ weekday: 3, durationMinutes: 20 }),
      buildScheduleItem({ weekday: 4 }),
      buildScheduleItem({
        weekday: 4,
        subjectId: "pe",
        durationMinutes: 30,
        sortOrder: 1,
        isAway: true,
      }),
      buildScheduleItem({ weekday: 4, studentId: "ben", durationMinutes: 45 }),
    ],
    ...records,
  });
}

/** Leaves unlogged December 24 (Ben), 30 (Ada) and 31 (both), and January 6 (Ada). */
export function createBackfillSeed(records: Partial<Dataset> = {}) {
  return createScheduleSeed({
    activityLogs: [
      buildLog({ date: "2026-12-24" }),
      buildLog({ studentId: "ben", date: "2026-12-18" }),
    ],
    ...records,
  });
}
