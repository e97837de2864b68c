import fc from "fast-check";

import type { Database, Transaction } from "@/database/database";
import { ValidationError } from "@/lib/errors";
import { addDays } from "@/lib/localDate";
import { listGoals, replaceGoals } from "@/modules/goals/data/goalRepository";
import { createLogs, deleteLogs, updateLog } from "@/modules/logs/data/logRepository";
import { updateSchoolYear } from "@/modules/schoolYears/data/schoolYearRepository";
import { setStudentArchived } from "@/modules/students/data/studentRepository";
import { setSubjectArchived, updateSubject } from "@/modules/subjects/data/subjectRepository";

import {
  buildGoal,
  buildLog,
  buildSchoolYear,
  buildStudent,
  buildSubject,
  CORE_TYPE_ID,
  createSeed,
  ELECTIVE_TYPE_ID,
} from "../support/seeds";

// Students and subjects use their name as their id, so that all three views can be compared.
export const STUDENT_IDS = ["Ada", "Ben"];
export const TYPE_IDS = { Core: CORE_TYPE_ID, Elective: ELECTIVE_TYPE_ID };
const SUBJECT_IDS = ["Art", "Math", "Music"];
const DEFAULT_TARGET_MINUTES = 3000;
const INITIAL_YEAR = { startDate: "2026-12-30", endDate: "2027-01-02" };

export interface ModelLog {
  id: string;
  studentId: string;
  subjectId: string;
  date: string;
  durationMinutes: number;
}

/** The expected state, kept in plain arrays and objects. */
export function createModel() {
  return {
    logs: [] as ModelLog[],
    year: INITIAL_YEAR,
    typeNames: Object.fromEntries(SUBJECT_IDS.map((id) => [id, "Core"])),
    coreTargets: Object.fromEntries(STUDENT_IDS.map((id) => [id, DEFAULT_TARGET_MINUTES])),
    isArchived: {} as Record<string, boolean>,
  };
}

export type Model = ReturnType<typeof createModel>;

export function createModelSeed() {
  return createSeed({
    students: STUDENT_IDS.map((id) => buildStudent({ id, name: id })),
    subjects: SUBJECT_IDS.map((id) => buildSubject({ id, name: id })),
    schoolYears: [buildSchoolYear(INITIAL_YEAR)],
    goals: [buildGoal({ typeId: CORE_TYPE_ID, targetMinutes: DEFAULT_TARGET_MINUTES })],
  });
}

/** Six dates and long durations make the 24-hour limit a frequent outcome. */
export const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    "log",
    "log",
    "log",
    "edit",
    "delete",
    "archiveStudent",
    "archiveSubject",
    "changeType",
    "editYear",
    "overrideGoal",
  ),
  studentId: fc.constantFrom(...STUDENT_IDS),
  subjectId: fc.constantFrom(...SUBJECT_IDS),
  typeName: fc.constantFrom("Core", "Elective"),
  date: fc.nat(5).map((dayOffset) => addDays("2026-12-29", dayOffset)),
  durationMinutes: fc.integer({ min: 1, max: 720 }),
  targetMinutes: fc.constantFrom(0, 60, 1234, 9000),
  index: fc.nat(100),
  isArchived: fc.boolean(),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs operation in its own transaction. A ValidationError is an expected outcome. */
export async function writeOperation(database: Database, model: Model, operation: Operation) {
  try {
    await database.write((transaction) => applyOperation(transaction, model, operation));
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
  }
}

/** Applies operation through its repository and, unless that throws, to model. */
async function applyOperation(transaction: Transaction, model: Model, operation: Operation) {
  const { studentId, subjectId, date, durationMinutes, index, isArchived } = operation;
  const values = { studentId, subjectId, date, durationMinutes };
  const existingLog = model.logs[index % model.logs.length];

  switch (operation.kind) {
    case "log": {
      const { addedLogIds } = await createLogs(transaction, [buildLog(values)]);
      model.logs.push(...addedLogIds.map((id) => ({ id, ...values })));
      return;
    }
    case "edit":
      if (!existingLog) return;
      await updateLog(transaction, existingLog.id, buildLog(values));
      Object.assign(existingLog, values);
      return;
    case "delete":
      if (!existingLog) return;
      await deleteLogs(transaction, [existingLog.id]);
      model.logs = model.logs.filter((log) => log !== existingLog);
      return;
    case "archiveStudent":
      await setStudentArchived(transaction, studentId, isArchived);
      model.isArchived[studentId] = isArchived;
      return;
    case "archiveSubject":
      await setSubjectArchived(transaction, subjectId, isArchived);
      return;
    case "changeType":
      await updateSubject(
        transaction,
        subjectId,
        buildSubject({ name: subjectId, typeId: TYPE_IDS[operation.typeName] }),
      );
      model.typeNames[subjectId] = operation.typeName;
      return;
    case "editYear": {
      const year = { startDate: date, endDate: addDays(date, 1 + (index % 5)) };
      await updateSchoolYear(transaction, "current", { name: "Edited", ...year });
      model.year = year;
      return;
    }
    case "overrideGoal": {
      const goals = (await listGoals(transaction, "current")).filter(
        (goal) => goal.studentId !== studentId,
      );
      goals.push({
        metric: "minutes",
        typeId: CORE_TYPE_ID,
        studentId,
        targetValue: operation.targetMinutes,
      });
      await replaceGoals(transaction, "current", { goals, minimumDayMinutes: null });
      model.coreTargets[studentId] = operation.targetMinutes;
    }
  }
}
