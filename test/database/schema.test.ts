import { getTableColumns, getTableName } from "drizzle-orm";

import { students, subjects, subjectTypes } from "@/database/schema";
import { type Dataset, TABLES } from "@/database/tables";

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
} from "../support/seeds";
import { createTestDatabase } from "../support/testDatabase";

test("TABLES lists every migrated table and column", async () => {
  const { connection } = await createTestDatabase();
  const declaredColumns = Object.values(TABLES).flatMap((table) =>
    Object.values(getTableColumns(table)).map((column) => `${getTableName(table)}.${column.name}`),
  );

  const migratedColumns = await connection.executeStatement(
    "SELECT tables.name || '.' || columns.name FROM sqlite_schema tables, pragma_table_info(tables.name) columns WHERE tables.type = 'table'",
  );

  expect(new Set(migratedColumns.flat())).toEqual(new Set(declaredColumns));
});

test.each<[string, string, Partial<Dataset>]>([
  ["a 721-minute log", "CHECK", { activityLogs: [buildLog({ durationMinutes: 721 })] }],
  ["a fractional duration", "CHECK", { activityLogs: [buildLog({ durationMinutes: 1.5 })] }],
  ["February 31", "CHECK", { activityLogs: [buildLog({ date: "2026-02-31" })] }],
  ["a 501-character note", "CHECK", { activityLogs: [buildLog({ note: "x".repeat(501) })] }],
  ["an empty name", "CHECK", { students: [buildStudent({ name: "" })] }],
  [
    "a one-day school year",
    "CHECK",
    { schoolYears: [buildSchoolYear({ startDate: "2026-08-01", endDate: "2026-08-01" })] },
  ],
  [
    "a log of an unknown student",
    "FOREIGN KEY",
    { activityLogs: [buildLog({ studentId: "missing" })] },
  ],
  ["two overall default goals", "UNIQUE", { goals: [buildGoal(), buildGoal()] }],
  [
    "two default school day goals",
    "UNIQUE",
    { schoolDayGoals: [buildSchoolDayGoal(), buildSchoolDayGoal()] },
  ],
  [
    "two active school years",
    "UNIQUE",
    { schoolYears: [buildSchoolYear(), buildSchoolYear({ id: "second" })] },
  ],
  [
    "a duplicate subject name in one type",
    "UNIQUE",
    { subjects: [buildSubject(), buildSubject({ id: "second" })] },
  ],
])("rejects %s with a %s constraint", async (_description, constraintKind, records) => {
  await expect(createTestDatabase(createSeed(records))).rejects.toMatchObject({
    cause: { message: expect.stringContaining(`${constraintKind} constraint failed`) },
  });
});

test("deleting a student cascades to that student's rows and keeps default goals", async () => {
  const database = await createTestDatabase(
    createSeed({
      activityLogs: [buildLog()],
      scheduleItems: [buildScheduleItem()],
      daysOff: [buildDayOff({ studentId: "ada" })],
      goals: [buildGoal(), buildGoal({ studentId: "ada" })],
    }),
  );

  await database.write((transaction) => transaction.delete(students));

  expect(await database.readTables()).toMatchObject({
    activityLogs: [],
    scheduleItems: [],
    daysOff: [],
    goals: [{ studentId: null }],
  });
});

test("deleting a type deletes its goal instead of making it an overall goal", async () => {
  const database = await createTestDatabase(
    createSeed({ subjects: [], goals: [buildGoal({ typeId: CORE_TYPE_ID })] }),
  );

  await database.write((transaction) => transaction.delete(subjectTypes));

  expect((await database.readTables()).goals).toEqual([]);
});

test("rejects deleting a subject that a log references", async () => {
  const database = await createTestDatabase(createSeed({ activityLogs: [buildLog()] }));

  await expect(database.write((transaction) => transaction.delete(subjects))).rejects.toMatchObject(
    { cause: { message: "FOREIGN KEY constraint failed" } },
  );
});
