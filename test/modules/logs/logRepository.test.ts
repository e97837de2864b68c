import type { Transaction } from "@/database/database";
import {
  createLogs,
  deleteLogs,
  revertLogChange,
  updateLog,
} from "@/modules/logs/data/logRepository";
import type { LogChange } from "@/modules/logs/model/activityLog";

import { buildLog, buildStudent, createSeed, seedSingleStudent } from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

function createFullDaySeed() {
  return createSeed({
    students: [buildStudent(), buildStudent({ name: "Ben" })],
    activityLogs: [
      buildLog({ id: "first", durationMinutes: 720, source: "schedule" }),
      buildLog({ id: "second", durationMinutes: 720 }),
    ],
  });
}

describe("createLogs", () => {
  test.each([0, 721, 1.5, Number.NaN])("rejects durationMinutes %p", async (durationMinutes) => {
    const database = await createTestDatabase(seedSingleStudent);

    const write = database.write((transaction) =>
      createLogs(transaction, [buildLog({ durationMinutes })]),
    );

    await expect(write).rejects.toMatchObject({
      userMessage: "Enter between 1 minute and 12 hours.",
    });
  });

  test("accepts a date one day ahead", async () => {
    const database = await createTestDatabase(seedSingleStudent);

    await database.write((transaction) =>
      createLogs(transaction, [buildLog({ date: "2027-01-08" })]),
    );

    expect((await database.readTables()).activityLogs).toMatchObject([{ date: "2027-01-08" }]);
  });

  test("rejects a date two days ahead", async () => {
    const database = await createTestDatabase(seedSingleStudent);

    const write = database.write((transaction) =>
      createLogs(transaction, [buildLog({ date: "2027-01-09" })]),
    );

    await expect(write).rejects.toMatchObject({
      userMessage: "The date can't be later than tomorrow.",
    });
  });

  test("accepts a daily total of exactly 1,440 minutes", async () => {
    const database = await createTestDatabase(
      createSeed({ activityLogs: [buildLog({ durationMinutes: 720 })] }),
    );

    await database.write((transaction) =>
      createLogs(transaction, [buildLog({ durationMinutes: 720 })]),
    );

    expect((await database.readTables()).activityLogs).toHaveLength(2);
  });

  test("rejects the whole batch when one student exceeds 1,440 minutes", async () => {
    const database = await createTestDatabase(createFullDaySeed());

    const write = database.write((transaction) =>
      createLogs(transaction, [buildLog({ studentId: "ben" }), buildLog({ durationMinutes: 1 })]),
    );

    await expect(write).rejects.toMatchObject({
      userMessage: "Ada would have more than 24 hours on Jan 7, 2027.",
    });
    expect((await database.readTables()).activityLogs).toHaveLength(2);
  });

  test("is atomic", async () => {
    await expectAtomicWrite(seedSingleStudent, (transaction) =>
      createLogs(transaction, [buildLog(), buildLog()]),
    );
  });
});

describe("updateLog", () => {
  test("excludes the previous duration from the daily total", async () => {
    const database = await createTestDatabase(createFullDaySeed());

    await database.write((transaction) =>
      updateLog(transaction, "first", buildLog({ durationMinutes: 719 })),
    );

    expect((await database.readTables()).activityLogs).toMatchObject([
      { durationMinutes: 719 },
      { durationMinutes: 720 },
    ]);
  });

  test("keeps the id and source", async () => {
    const database = await createTestDatabase(createFullDaySeed());

    await database.write((transaction) =>
      updateLog(transaction, "first", buildLog({ note: "Edited" })),
    );

    expect((await database.readTables()).activityLogs[0]).toMatchObject({
      id: "first",
      source: "schedule",
      note: "Edited",
    });
  });

  test("is atomic", async () => {
    await expectAtomicWrite(createFullDaySeed(), (transaction) =>
      updateLog(transaction, "first", buildLog()),
    );
  });
});

describe("deleteLogs", () => {
  test("is atomic", async () => {
    await expectAtomicWrite(createFullDaySeed(), (transaction) =>
      deleteLogs(transaction, ["first", "second"]),
    );
  });
});

describe("revertLogChange", () => {
  const operations: Record<string, (transaction: Transaction) => Promise<LogChange>> = {
    create: (transaction) => createLogs(transaction, [buildLog({ studentId: "ben" })]),
    update: (transaction) => updateLog(transaction, "first", buildLog({ note: "Edited" })),
    delete: (transaction) => deleteLogs(transaction, ["first", "second"]),
  };

  test.each(Object.entries(operations))(
    "restores the tables after %s",
    async (_name, operation) => {
      const database = await createTestDatabase(createFullDaySeed());
      const initialTables = await database.readTables();
      const change = await database.write(operation);

      await database.write((transaction) => revertLogChange(transaction, change));

      expect(await database.readTables()).toEqual(initialTables);
    },
  );

  test("is atomic", async () => {
    await expectAtomicWrite(createFullDaySeed(), (transaction) =>
      revertLogChange(transaction, { addedLogIds: ["first"], removedLogs: [buildLog()] }),
    );
  });
});
