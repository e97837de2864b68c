import type { Dataset } from "@/database/tables";
import { loadYearRecords } from "@/modules/progress/data/yearRecordsRepository";
import { calculateStudentProgress } from "@/modules/progress/model/studentProgress";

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
  createSeed,
} from "../../support/seeds";
import { createTestDatabase } from "../../support/testDatabase";

/** Ada's progress after two of the year's four weeks. */
async function loadProgress(tables: Partial<Dataset>) {
  const schoolYear = buildSchoolYear({ startDate: "2027-01-04", endDate: "2027-01-31" });
  const students = [buildStudent(), buildStudent({ name: "Ben" })];
  const database = await createTestDatabase(
    createSeed({ students, schoolYears: [schoolYear], ...tables }),
  );
  const records = await database.read((reader) =>
    loadYearRecords(reader, ["ada", "ben"], schoolYear),
  );
  return calculateStudentProgress(records, "ada", "2027-01-18");
}

test("lists the overall total and every type without goals", async () => {
  const { scopes } = await loadProgress({
    activityLogs: [buildLog(), buildLog({ studentId: "ben" })],
  });

  expect(scopes).toMatchObject([
    { label: "Overall", totalMinutes: 45, goal: null },
    { label: "Core", totalMinutes: 45, goal: null },
    { label: "Elective", totalMinutes: 0, goal: null },
  ]);
});

test("lists an at-home goal after its type and the school day goal last", async () => {
  const { scopes } = await loadProgress({
    goals: [buildGoal({ typeId: CORE_TYPE_ID, isHomeOnly: true })],
    schoolDayGoals: [buildSchoolDayGoal()],
  });

  expect(scopes.map(({ label }) => label)).toEqual([
    "Overall",
    "Core",
    "Core at home",
    "Elective",
    "School days",
  ]);
});

test("has no goal after an override of 0", async () => {
  const progress = await loadProgress({
    goals: [buildGoal(), buildGoal({ studentId: "ada", targetMinutes: 0 })],
  });

  expect(progress).toMatchObject({ hasGoals: false, pace: null, requiredWeeklyMinutes: null });
});

test("counts the logs of an archived subject", async () => {
  const progress = await loadProgress({
    subjects: [buildSubject({ isArchived: true })],
    activityLogs: [buildLog()],
  });

  expect(progress).toMatchObject({ totalMinutes: 45, schoolDayCount: 1 });
});

test.each([
  [null, 4000],
  ["ada", 4000],
  ["ben", 3000],
])("with a future week off for studentId %s is %i minutes behind", async (studentId, expected) => {
  const { pace } = await loadProgress({
    goals: [buildGoal({ targetMinutes: 6000 })],
    daysOff: [buildDayOff({ studentId, startDate: "2027-01-25", endDate: "2027-01-29" })],
  });

  expect(pace?.shortfallValue).toBe(expected);
});

test("measures the tolerance in the student's own scheduled days", async () => {
  const { pace } = await loadProgress({
    goals: [buildGoal()],
    scheduleItems: [buildScheduleItem()],
  });

  expect(pace?.status).toBe("onPace");
});

test("measures the pace of a school day goal in days", async () => {
  const { pace } = await loadProgress({
    schoolDayGoals: [buildSchoolDayGoal({ targetDays: 20 })],
    activityLogs: [buildLog(), buildLog()],
  });

  expect(pace).toMatchObject({ status: "behind", shortfallValue: 9, weeklyValue: 9.5 });
});
