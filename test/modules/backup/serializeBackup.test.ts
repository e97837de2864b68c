import fc from "fast-check";

import type { Dataset } from "@/database/tables";
import { replaceTables } from "@/modules/backup/data/restoreRepository";
import { serializeBackup } from "@/modules/backup/data/serializeBackup";
import { parseBackup } from "@/modules/backup/model/parseBackup";

import { seedScenario } from "../../../dev/scenarios/scenarios";
import { buildLog, buildStudent } from "../../support/seeds";
import { createTestDatabase, type TestDatabase } from "../../support/testDatabase";
import { buildTables, EDITED_PREFERENCES } from "./backupFixtures";

function serializeDatabase(database: TestDatabase) {
  const header = { createdAt: "2027-01-07T15:41:00.000Z", preferences: EDITED_PREFERENCES };
  return database.read((reader) => serializeBackup(reader, header));
}

async function serializeTables(tables: Dataset) {
  return serializeDatabase(
    await createTestDatabase((transaction) => replaceTables(transaction, tables)),
  );
}

function toSnakeCase(name: string) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

test("writes the header, the preferences and every row", async () => {
  expect(JSON.parse(await serializeTables(buildTables()))).toEqual({
    format: "hoursprout-backup",
    formatVersion: 1,
    createdAt: "2027-01-07T15:41:00.000Z",
    preferences: EDITED_PREFERENCES,
    tables: buildTables(),
  });
});

test("writes every table and column that the migrations create", async () => {
  const { connection } = await createTestDatabase();
  const databaseColumns = await connection.executeStatement(`
    select tables.name || '.' || columns.name
    from sqlite_schema as tables, pragma_table_xinfo(tables.name) as columns
    where tables.type = 'table'`);

  const tables: Dataset = JSON.parse(await serializeTables(buildTables())).tables;

  const backupColumns = Object.entries(tables).flatMap(([tableName, [row]]) =>
    Object.keys(row ?? {}).map((columnName) => toSnakeCase(`${tableName}.${columnName}`)),
  );
  expect(new Set(backupColumns)).toEqual(new Set(databaseColumns.flat()));
});

test("escapes every non-ASCII character", async () => {
  const text = await serializeTables(buildTables());

  expect(Buffer.byteLength(text)).toBe(text.length);
});

test("keeps rows in insertion order", async () => {
  const activityLogs = ["c", "a", "b"].map((id) => buildLog({ id }));

  const { tables } = parseBackup(await serializeTables(buildTables({ activityLogs })));

  expect(tables.activityLogs.map(({ id }) => id)).toEqual(["c", "a", "b"]);
});

test("round-trips a fresh install", async () => {
  const database = await createTestDatabase();

  expect(parseBackup(await serializeDatabase(database)).tables).toEqual(
    await database.readTables(),
  );
});

test("round-trips any name and note", async () => {
  const texts = fc
    .string({
      unit: fc.oneof(
        fc.constantFrom('"', "\\", "'", "\n", "\u2028", "null"),
        fc.string({ unit: "binary", maxLength: 1 }),
      ),
    })
    .filter((text) => text.length > 0 && !text.includes("\0"));

  await fc.assert(
    fc.asyncProperty(texts, texts, async (name, note) => {
      const tables = buildTables({
        students: [buildStudent({ id: "ada", name })],
        activityLogs: [buildLog({ note })],
      });

      expect(parseBackup(await serializeTables(tables)).tables).toEqual(tables);
    }),
    { numRuns: 30 },
  );
});

test("writes the 150,000 logs of stressTest as a valid file under 100 MB", async () => {
  const database = await createTestDatabase((transaction) =>
    seedScenario(transaction, "stressTest"),
  );

  const text = await serializeDatabase(database);

  expect(Buffer.byteLength(text)).toBeLessThan(100_000_000);
  expect(parseBackup(text).tables.activityLogs).toHaveLength(150_000);
});
