import { getTableColumns } from "drizzle-orm";
import fc from "fast-check";

import { TABLE_NAMES, type TableName, TABLES } from "@/database/tables";
import { replaceTables } from "@/modules/backup/data/restoreRepository";
import { parseBackup } from "@/modules/backup/model/parseBackup";

import { buildLog } from "../../support/seeds";
import { createTestDatabase } from "../../support/testDatabase";
import { buildBackupText, buildTables, EDITED_PREFERENCES } from "./backupFixtures";
import { buildTextWithValue, getErrorMessage, getTablesErrorMessage } from "./parseBackupSupport";

test("returns the tables and preferences of a valid file", () => {
  const text = buildBackupText({
    createdAt: "2026-12-18T22:30:00.000Z",
    preferences: EDITED_PREFERENCES,
  });

  expect(parseBackup(text)).toEqual({
    createdAt: "2026-12-18T22:30:00.000Z",
    preferences: EDITED_PREFERENCES,
    tables: buildTables(),
  });
});

describe("envelope", () => {
  test("reports truncation at every offset", () => {
    const text = buildBackupText();
    const prefixes = Array.from({ length: text.length - 1 }, (_, index) =>
      text.slice(0, index + 1),
    );

    expect([...new Set(prefixes.map(getErrorMessage))]).toEqual([
      "This backup is cut short or damaged. It may not have finished copying, so try downloading it again.",
    ]);
  });

  test.each(["Dear diary", "[1, 2]", '{"format":"other"}', '{"name":"hoursprout-backup"}'])(
    "reports %s as a foreign file",
    (text) => {
      expect(getErrorMessage(text)).toMatch(/^This isn't a Hoursprout backup\./);
    },
  );

  test("reports a newer formatVersion before checking the contents", () => {
    expect(getErrorMessage(buildBackupText({ formatVersion: 2, tables: "changed" }))).toBe(
      "This backup was made with a newer version of Hoursprout. Update the app, then try again.",
    );
  });

  test.each([
    [{ formatVersion: "1" }, "its version can't be read"],
    [{ formatVersion: 0 }, "its version can't be read"],
    [{ createdAt: "yesterday" }, "its date can't be read"],
    [{ preferences: { weekStart: 8 } }, "its settings can't be read"],
    [{ tables: null }, "its records are missing"],
    [{ tables: {} }, "its students are missing"],
  ])("rejects %j", (overrides, expectedReason) => {
    expect(getErrorMessage(buildBackupText(overrides))).toBe(
      `This backup is damaged: ${expectedReason}.`,
    );
  });
});

describe("values", () => {
  test.each<[TableName, string, unknown, string]>([
    ["activityLogs", "durationMinutes", 0, "log number 1 has an invalid duration"],
    ["activityLogs", "durationMinutes", 721, "log number 1 has an invalid duration"],
    ["activityLogs", "durationMinutes", 1.5, "log number 1 has an invalid duration"],
    ["activityLogs", "durationMinutes", "45", "log number 1 has an invalid duration"],
    ["activityLogs", "date", "2026-02-31", "log number 1 has an invalid date"],
    ["activityLogs", "note", undefined, "log number 1 has an invalid note"],
    ["activityLogs", "source", "import", "log number 1 has an invalid source"],
    ["students", "name", "A".repeat(61), "student number 1 has an invalid name"],
    ["students", "gradeLevel", 3, "student number 1 has an invalid grade level"],
    ["subjects", "color", "blue", "subject number 1 has an invalid color"],
    ["scheduleItems", "weekday", 0, "schedule item number 1 has an invalid weekday"],
    ["goals", "typeId", null, "a goal for hours at home has no subject type"],
    ["schoolYears", "isActive", false, "no school year is active"],
    ["schoolYears", "endDate", "2026-08-01", "the school year 2026/27 doesn't end after it starts"],
    ["quarters", "endDate", "2026-07-31", "a quarter ends before it starts"],
    ["daysOff", "endDate", "2026-01-01", "a break ends before it starts"],
  ])("rejects %s.%s = %j", (tableName, columnName, value, expectedReason) => {
    expect(getErrorMessage(buildTextWithValue(tableName, columnName, value))).toBe(
      `This backup is damaged: ${expectedReason}.`,
    );
  });

  test("numbers an invalid row that follows valid ones", () => {
    expect(getTablesErrorMessage({ activityLogs: [buildLog(), buildLog(), null] })).toBe(
      "This backup is damaged: log number 3 has an invalid ID.",
    );
  });

  test("accepts only values that the database stores unchanged", async () => {
    const database = await createTestDatabase();
    const columns = TABLE_NAMES.flatMap((tableName) =>
      Object.keys(getTableColumns(TABLES[tableName])).map((name) => [tableName, name] as const),
    );
    const values = fc.oneof(
      fc.constantFrom(null, true, "", "\0", -1, 0, 1, 5, 1441, "2026-08-01", "9999-12-31"),
      fc.jsonValue({ maxDepth: 1 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...columns), values, async (column, value) => {
        const text = buildTextWithValue(...column, value);
        fc.pre(getErrorMessage(text) === null);
        const { tables } = parseBackup(text);

        await database.write((transaction) => replaceTables(transaction, tables));

        expect(await database.readTables()).toEqual(tables);
      }),
    );
  });
});
