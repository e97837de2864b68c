import { replaceTables, restoreTables } from "@/modules/backup/data/restoreRepository";
import { listSavedCopies } from "@/modules/backup/data/savedCopyRepository";
import { parseBackup } from "@/modules/backup/model/parseBackup";
import { DEFAULT_PREFERENCES } from "@/modules/preferences/model/preferences";

import { createMemoryStorage } from "../../../dev/services/memoryStorage";
import { createFakeServices } from "../../support/fakeServices";
import { buildLog, createSeed, type Seed } from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";
import { buildTables, EDITED_PREFERENCES } from "./backupFixtures";

const FIRST_COPY_NAME = "hoursprout-copy_1_20270107T0941_2-logs.json";

const seedTwoLogs: Seed = (transaction) =>
  createSeed({ activityLogs: [buildLog(), buildLog()] })(transaction);

async function setUpRestore(seed: Seed | undefined) {
  const database = await createTestDatabase(seed);
  const { files, storedFiles } = createFakeServices(database.connection, createMemoryStorage());

  function runRestore(currentPreferences = DEFAULT_PREFERENCES) {
    return restoreTables(database, files, { tables: buildTables(), currentPreferences });
  }
  return { database, files, storedFiles, runRestore, initialTables: await database.readTables() };
}

test("replaces every table", async () => {
  const { database, runRestore } = await setUpRestore(seedTwoLogs);

  await runRestore();

  expect(await database.readTables()).toEqual(buildTables());
});

test("replaces the tables atomically", async () => {
  await expectAtomicWrite(seedTwoLogs, (transaction) => replaceTables(transaction, buildTables()));
});

test("leaves the old data and no copy after a failure at any statement", async () => {
  const { database, storedFiles, runRestore, initialTables } = await setUpRestore(seedTwoLogs);

  for (let statementIndex = 0; ; statementIndex += 1) {
    database.failStatementAt(statementIndex);
    const [outcome] = await Promise.allSettled([runRestore()]);
    if (database.cancelFailure()) break;

    expect(outcome.status).toBe("rejected");
    expect(await database.readTables()).toEqual(initialTables);
    expect(storedFiles.size).toBe(0);
  }
  expect([...storedFiles.keys()]).toEqual([FIRST_COPY_NAME]);
});

test("saves the replaced tables and preferences", async () => {
  const { storedFiles, runRestore, initialTables } = await setUpRestore(seedTwoLogs);

  await runRestore(EDITED_PREFERENCES);

  expect(parseBackup(storedFiles.get(FIRST_COPY_NAME) ?? "")).toMatchObject({
    preferences: EDITED_PREFERENCES,
    tables: initialTables,
  });
});

test.each(["writeText", "listFileNames"] as const)(
  "replaces nothing when %s fails",
  async (method) => {
    const { database, files, runRestore, initialTables } = await setUpRestore(seedTwoLogs);
    files[method].mockRejectedValueOnce(new Error("I/O error"));

    await expect(runRestore()).rejects.toThrow("I/O error");

    expect(await database.readTables()).toEqual(initialTables);
  },
);

test("keeps the copy when a COMMIT that reported failure took effect", async () => {
  const { database, storedFiles, runRestore } = await setUpRestore(seedTwoLogs);
  const { executeStatement } = database.connection;
  database.connection.executeStatement = async (statement, parameters) => {
    const rows = await executeStatement(statement, parameters);
    if (statement === "COMMIT") throw new Error("I/O error");
    return rows;
  };

  await expect(runRestore()).rejects.toThrow("I/O error");

  expect([...storedFiles.keys()]).toEqual([FIRST_COPY_NAME]);
});

test("saves no copy of a fresh install", async () => {
  const { storedFiles, runRestore } = await setUpRestore(undefined);

  await runRestore();

  expect(storedFiles.size).toBe(0);
});

test("saves a copy when only the preferences were changed", async () => {
  const { storedFiles, runRestore } = await setUpRestore(undefined);

  await runRestore(EDITED_PREFERENCES);

  expect([...storedFiles.keys()]).toEqual(["hoursprout-copy_1_20270107T0941_0-logs.json"]);
});

test("keeps a copy for each of twelve restores in one minute", async () => {
  const { storedFiles, runRestore } = await setUpRestore(seedTwoLogs);

  for (let index = 0; index < 12; index += 1) await runRestore();

  expect(storedFiles.size).toBe(12);
});

test("lists the latest copy first after the clock moves back", async () => {
  const { files, runRestore } = await setUpRestore(seedTwoLogs);
  await runRestore();
  jest.setSystemTime(new Date("2020-05-01T08:00"));

  await runRestore();

  expect(await listSavedCopies(files)).toMatchObject([
    { createdAt: "20200501T0800", logCount: 1 },
    { createdAt: "20270107T0941", logCount: 2 },
  ]);
});

test("reports the number of inserted logs", async () => {
  const { database, files } = await setUpRestore(undefined);
  const tables = buildTables({ activityLogs: [buildLog(), buildLog(), buildLog()] });
  const onProgress = jest.fn();

  await restoreTables(database, files, {
    tables,
    currentPreferences: DEFAULT_PREFERENCES,
    onProgress,
  });

  expect(onProgress.mock.calls).toEqual([[3]]);
});
