import { readFileSync } from "node:fs";
import path from "node:path";

import { sql } from "drizzle-orm";

import { openDatabase } from "@/database/openDatabase";
import { type TableName, TABLES } from "@/database/tables";
import { replaceTables } from "@/modules/backup/data/restoreRepository";
import { serializeBackup } from "@/modules/backup/data/serializeBackup";
import { parseBackup } from "@/modules/backup/model/parseBackup";
import { readPreferences } from "@/modules/preferences/data/preferencesRepository";
import { DEFAULT_PREFERENCES } from "@/modules/preferences/model/preferences";

import { openSqlJsConnection } from "../../dev/node/sqlJsConnection";
import { createMemoryStorage } from "../../dev/services/memoryStorage";
import { generateSequentialId } from "../support/seeds";
import { createTestDatabase } from "../support/testDatabase";
import { VERSION_1_PREFERENCES, VERSION_1_TABLES } from "./version1Records";

// The fixtures stand for files that release 1.0 left on users' phones. Never regenerate them:
// when a test here fails, add a migration or upgrade the backup in parseBackup.

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, "../fixtures/formats", fileName));
}

async function openFixtureDatabase() {
  const connection = await openSqlJsConnection(Uint8Array.from(readFixture("database-v1.db")));
  return openDatabase(connection, generateSequentialId);
}

test.each(Object.entries(VERSION_1_TABLES))(
  "opens %s of a version 1 database",
  async (tableName, expectedRows) => {
    const database = await openFixtureDatabase();

    const rows = await database.read((reader) =>
      reader
        .select()
        .from(TABLES[tableName as TableName])
        .orderBy(sql`1, 2`),
    );

    expect(rows).toMatchObject(expectedRows);
  },
);

test("makes a valid backup from a version 1 database", async () => {
  const database = await openFixtureDatabase();
  const header = { createdAt: new Date().toISOString(), preferences: DEFAULT_PREFERENCES };

  const text = await database.read((reader) => serializeBackup(reader, header));

  expect(parseBackup(text).tables).toMatchObject(VERSION_1_TABLES);
});

test("restores every table of a version 1 backup", async () => {
  const { tables } = parseBackup(readFixture("backup-v1.json").toString());

  const database = await createTestDatabase((transaction) => replaceTables(transaction, tables));

  expect(await database.readTables()).toMatchObject(VERSION_1_TABLES);
});

test("reads the date and preferences of a version 1 backup", () => {
  expect(parseBackup(readFixture("backup-v1.json").toString())).toMatchObject({
    createdAt: "2027-01-07T15:41:00.000Z",
    preferences: VERSION_1_PREFERENCES,
  });
});

test("reads version 1 stored preferences", () => {
  const storage = createMemoryStorage({
    preferences: readFixture("preferences-v1.json").toString(),
  });

  expect(readPreferences(storage)).toMatchObject({
    preferences: VERSION_1_PREFERENCES,
    invalidKeys: [],
  });
});
