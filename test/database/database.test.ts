import { insertRows, isInList } from "@/database/bulk";
import { activityLogs, students } from "@/database/schema";

import { buildLog, buildStudent, createSeed, seedSingleStudent } from "../support/seeds";
import { createTestDatabase } from "../support/testDatabase";

test("isolates a committing write from a concurrent failing write", async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.write(async (transaction) => {
      await transaction.insert(students).values(buildStudent());
      throw new Error("Operation failed");
    }),
    database.write((transaction) =>
      transaction.insert(students).values(buildStudent({ name: "Ben" })),
    ),
  ]);

  expect((await database.readTables()).students).toMatchObject([{ name: "Ben" }]);
});

test("rejects with the original error when ROLLBACK also fails", async () => {
  const database = await createTestDatabase();
  database.failNextStatement(/^ROLLBACK/);

  await expect(database.write(() => Promise.reject(new Error("SQLITE_FULL")))).rejects.toThrow(
    "SQLITE_FULL",
  );
});

test("stops a read at the first statement after its signal is aborted", async () => {
  const database = await createTestDatabase();
  const controller = new AbortController();

  const result = database.readCached(async (reader) => {
    await reader.select().from(students);
    controller.abort();
    return reader.select().from(activityLogs);
  }, controller.signal);

  await expect(result).rejects.toThrow(/from "activity_logs"/);
});

test("commits a write that follows an aborted read", async () => {
  const database = await createTestDatabase();
  const controller = new AbortController();
  controller.abort();

  await Promise.allSettled([
    database.readCached((reader) => reader.select().from(students), controller.signal),
    database.write(seedSingleStudent),
  ]);

  expect((await database.readTables()).students).toMatchObject([{ name: "Ada" }]);
});

test("does not notify commit listeners of a rolled-back write", async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.addCommitListener(listener);
  database.failNextStatement(/^COMMIT/);

  await Promise.allSettled([database.write(seedSingleStudent)]);

  expect(listener).not.toHaveBeenCalled();
});

test("resolves a committed write when a commit listener throws", async () => {
  const database = await createTestDatabase();
  database.addCommitListener(() => {
    throw new Error("Listener failed");
  });

  await expect(database.write(async () => "committed")).resolves.toBe("committed");
});

test.each(["'); DROP TABLE students; --", '{"json": [1]}', "007", "🌱 Zoë\r\n\\u0041"])(
  "insertRows stores the note %p unchanged",
  async (note) => {
    const database = await createTestDatabase(createSeed({ activityLogs: [buildLog({ note })] }));

    expect((await database.readTables()).activityLogs).toMatchObject([{ note }]);
  },
);

test("insertRows reports the row count after each batch", async () => {
  const database = await createTestDatabase(seedSingleStudent);
  const logs = Array.from({ length: 4500 }, () => buildLog({ date: "2027-01-04" }));
  const onProgress = jest.fn();

  await database.write((transaction) => insertRows(transaction, activityLogs, logs, onProgress));

  expect(onProgress.mock.calls).toEqual([[2000], [4000], [4500]]);
});

test("isInList accepts more values than SQLite's parameter limit", async () => {
  const database = await createTestDatabase(seedSingleStudent);
  const ids = [...Array.from({ length: 40_000 }, (_, index) => String(index)), "ada"];

  const rows = await database.read((reader) =>
    reader.select().from(students).where(isInList(students.id, ids)),
  );

  expect(rows).toMatchObject([{ name: "Ada" }]);
});
