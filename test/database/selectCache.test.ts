import { eq, sql } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { activityLogs, scheduleItems, students, subjects } from "@/database/schema";
import { createLogs } from "@/modules/logs/data/logRepository";
import { listActiveScheduleItems } from "@/modules/schedules/data/scheduleRepository";
import { findStudent, listStudents } from "@/modules/students/data/studentRepository";

import { buildLog, buildScheduleItem, buildStudent, createSeed } from "../support/seeds";
import { createTestDatabase, type TestDatabase } from "../support/testDatabase";

type ReadOperation = (reader: Reader) => Promise<unknown>;

/** Returns a database on which operation has already run once through readCached. */
async function createWarmDatabase(operation: ReadOperation) {
  const database = await createTestDatabase(
    createSeed({
      students: [buildStudent(), buildStudent({ name: "Ben" })],
      scheduleItems: [buildScheduleItem({ weekday: 1, durationMinutes: 60 })],
    }),
  );
  await database.readCached(operation);
  return database;
}

async function countStatements(database: TestDatabase, runQuery: () => Promise<unknown>) {
  const executeStatement = jest.spyOn(database.connection, "executeStatement");
  await runQuery();
  return executeStatement.mock.calls.length;
}

async function listScheduledMinutes(reader: Reader) {
  return (await listActiveScheduleItems(reader)).map(({ durationMinutes }) => durationMinutes);
}

test("a repeated select runs no statement", async () => {
  const database = await createWarmDatabase(listStudents);

  expect(await countStatements(database, () => database.readCached(listStudents))).toBe(0);
});

test("a select stays cached after a log is saved", async () => {
  const database = await createWarmDatabase(listStudents);

  await database.write((transaction) => createLogs(transaction, [buildLog()]));

  expect(await countStatements(database, () => database.readCached(listStudents))).toBe(0);
});

test("a select of logs is never cached", async () => {
  const countLogs = (reader: Reader) => reader.$count(activityLogs);
  const database = await createWarmDatabase(countLogs);

  expect(await countStatements(database, () => database.readCached(countLogs))).toBe(1);
});

test("read bypasses the cache", async () => {
  const database = await createWarmDatabase(listStudents);

  expect(await countStatements(database, () => database.read(listStudents))).toBe(1);
});

test("a select with other parameters returns its own rows", async () => {
  const database = await createWarmDatabase((reader) => findStudent(reader, "ada"));

  const student = await database.readCached((reader) => findStudent(reader, "ben"));

  expect(student?.name).toBe("Ben");
});

test.each<[string, (transaction: Transaction) => Promise<unknown>, number[]]>([
  [
    "an insert",
    (transaction) =>
      transaction
        .insert(scheduleItems)
        .values(buildScheduleItem({ weekday: 2, durationMinutes: 15 })),
    [60, 15],
  ],
  [
    "an update",
    (transaction) => transaction.update(scheduleItems).set({ durationMinutes: 5 }),
    [5],
  ],
  ["a delete", (transaction) => transaction.delete(scheduleItems), []],
  [
    "a delete that cascades from another table",
    (transaction) => transaction.delete(students).where(eq(students.id, "ada")),
    [],
  ],
  [
    "an update of a joined table",
    (transaction) => transaction.update(subjects).set({ isArchived: true }),
    [],
  ],
  [
    "raw SQL",
    (transaction) => transaction.run(sql`UPDATE schedule_items SET duration_minutes = 5`),
    [5],
  ],
])("a cached select returns the new rows after %s", async (_name, operation, expected) => {
  const database = await createWarmDatabase(listScheduledMinutes);

  await database.write(operation);

  expect(await database.readCached(listScheduledMinutes)).toEqual(expected);
});

test("rows read by a rolled-back transaction are not cached", async () => {
  const database = await createWarmDatabase(listScheduledMinutes);
  database.failNextStatement(/^COMMIT/);

  await Promise.allSettled([
    database.write(async (transaction) => {
      await transaction.update(scheduleItems).set({ durationMinutes: 5 });
      await listScheduledMinutes(transaction);
    }),
  ]);

  expect(await database.readCached(listScheduledMinutes)).toEqual([60]);
});
