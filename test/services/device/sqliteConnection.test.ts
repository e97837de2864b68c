import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { openSqliteConnection } from "@/services/device/sqliteConnection";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openMockConnection() {
  const statement = {
    executeForRawResultAsync: jest
      .fn()
      .mockResolvedValue({ getAllAsync: async () => [["Ada", "Math"]] }),
    finalizeAsync: jest.fn().mockResolvedValue(undefined),
  };
  const database: Partial<SQLiteDatabase> = {
    prepareAsync: jest.fn().mockResolvedValue(statement),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as SQLiteDatabase);
  return { connection: await openSqliteConnection("test.db"), database, statement };
}

test("opens a new connection rather than a cached one", async () => {
  await openMockConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith("test.db", { useNewConnection: true });
});

test("executes once with the parameters and returns rows as arrays", async () => {
  const { connection, statement } = await openMockConnection();

  const rows = await connection.executeStatement("select ?, ?", ["Ada", null]);

  expect(statement.executeForRawResultAsync.mock.calls).toEqual([[["Ada", null]]]);
  expect(rows).toEqual([["Ada", "Math"]]);
});

test("prepares a SELECT once for different parameters", async () => {
  const { connection, database } = await openMockConnection();

  await connection.executeStatement("select ?", [1]);
  await connection.executeStatement("select ?", [2]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

test.each(["select 1", "delete from goals", "COMMIT"])(
  "prepares a repeated %s once",
  async (sql) => {
    const { connection, database } = await openMockConnection();

    await connection.executeStatement(sql);
    await connection.executeStatement(sql);

    expect(database.prepareAsync).toHaveBeenCalledTimes(1);
  },
);

test("prepares a cached SELECT again after it fails", async () => {
  const { connection, database, statement } = await openMockConnection();
  await connection.executeStatement("select 1");
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error("SQLITE_IOERR"));
  await Promise.allSettled([connection.executeStatement("select 1")]);

  await connection.executeStatement("select 1");

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

test("finalizes a PRAGMA instead of caching it", async () => {
  const { connection, statement } = await openMockConnection();

  await connection.executeStatement("PRAGMA foreign_keys = ON");

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("keeps the original error when finalizeAsync rejects too", async () => {
  const { connection, statement } = await openMockConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error("SQLITE_FULL"));
  statement.finalizeAsync.mockRejectedValue(new Error("finalizeAsync rejected"));

  await expect(connection.executeStatement("COMMIT")).rejects.toThrow("SQLITE_FULL");
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
