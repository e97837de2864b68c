import { getTableColumns } from "drizzle-orm";
import { getTableConfig } from "drizzle-orm/sqlite-core";
import fc from "fast-check";

import { type Dataset, TABLE_NAMES, type TableName, TABLES } from "@/database/tables";
import { ValidationError } from "@/lib/errors";
import { replaceTables } from "@/modules/backup/data/restoreRepository";
import { parseBackup } from "@/modules/backup/model/parseBackup";

import {
  buildDayOff,
  buildGoal,
  buildLog,
  buildSchoolDayGoal,
  buildSchoolYear,
  buildStudent,
  buildSubject,
  CORE_TYPE_ID,
} from "../../support/seeds";
import { createTestDatabase } from "../../support/testDatabase";
import { buildBackupText, buildTables, EDITED_PREFERENCES } from "./backupFixtures";

/** Returns null for a valid backup, and rethrows any error other than a ValidationError. */
function getErrorMessage(text: string): string | null {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.userMessage;
    throw error;
  }
}

function getTablesErrorMessage(overrides: Partial<Record<TableName, unknown>>): string | null {
  return getErrorMessage(buildBackupText({ tables: { ...buildTables(), ...overrides } }));
}

function buildTextWithValue(tableName: TableName, columnName: string, value: unknown): string {
  const tables = buildTables();
  const row = { ...tables[tableName][0], [columnName]: value };
  return buildBackupText({ tables: { ...tables, [tableName]: [row] } });
}

function listForeignKeys() {
  return TABLE_NAMES.flatMap((tableName) => {
    const { foreignKeys } = getTableConfig(TABLES[tableName]);
    const sqlNames = foreignKeys.map((foreignKey) => foreignKey.reference().columns[0]?.name);
    return Object.entries(getTableColumns(TABLES[tableName]))
      .filter(([, column]) => sqlNames.includes(column.name))
      .map(([columnName]) => ({ tableName, columnName }));
  });
}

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

describe("keys", () => {
  test.each(listForeignKeys())(
    "rejects a dangling $tableName.$columnName",
    ({ tableName, columnName }) => {
      expect(getErrorMessage(buildTextWithValue(tableName, columnName, "missing"))).toMatch(
        /belongs to a .+ that isn't in it\.$/,
      );
    },
  );

  test.each(TABLE_NAMES)("rejects a repeated row of %s", (tableName) => {
    const [row] = buildTables()[tableName];

    expect(getTablesErrorMessage({ [tableName]: [row, row] })).toMatch(
      /the same .+ is in it twice\.$/,
    );
  });

  test("rejects two default goals for one scope", () => {
    expect(getTablesErrorMessage({ goals: [buildGoal(), buildGoal()] })).toBe(
      "This backup is damaged: the same goal is in it twice.",
    );
  });

  test("rejects two default school-day goals", () => {
    const schoolDayGoals = [buildSchoolDayGoal(), buildSchoolDayGoal()];

    expect(getTablesErrorMessage({ schoolDayGoals })).toBe(
      "This backup is damaged: the same school-day goal is in it twice.",
    );
  });

  test("rejects student names that differ only by case", () => {
    const students = [buildStudent(), buildStudent({ id: "other", name: "ADA" })];

    expect(getTablesErrorMessage({ students })).toBe(
      "This backup is damaged: two students are named ADA.",
    );
  });

  test("rejects one subject name twice in a type", () => {
    const subjects = [buildSubject(), buildSubject({ id: "other" })];

    expect(getTablesErrorMessage({ subjects })).toBe(
      "This backup is damaged: two subjects are named Math.",
    );
  });

  test("accepts one subject name in two types", () => {
    const subjectTypes = [
      { id: CORE_TYPE_ID, name: "Core", sortOrder: 0 },
      { id: "club", name: "Club", sortOrder: 1 },
    ];
    const subjects = [buildSubject(), buildSubject({ id: "other", typeId: "club" })];

    expect(getTablesErrorMessage({ subjectTypes, subjects })).toBeNull();
  });
});

describe("domain rules", () => {
  function buildTwoYears(nextYear: Partial<Dataset["schoolYears"][number]>) {
    const range = { startDate: "2027-07-01", endDate: "2028-06-30" };
    return [
      buildSchoolYear({ id: "next", name: "2027/28", isActive: false, ...range, ...nextYear }),
      ...buildTables().schoolYears,
    ];
  }

  function buildLogs(...durations: number[]) {
    return durations.map((durationMinutes) => buildLog({ durationMinutes }));
  }

  test("accepts adjacent school years", () => {
    expect(getTablesErrorMessage({ schoolYears: buildTwoYears({}) })).toBeNull();
  });

  test("rejects school years that share a day", () => {
    expect(getTablesErrorMessage({ schoolYears: buildTwoYears({ startDate: "2027-06-30" }) })).toBe(
      "This backup is damaged: the school years 2026/27 and 2027/28 overlap.",
    );
  });

  test.each([
    { startDate: "2027-07-01", endDate: "9999-12-31" },
    { startDate: "0026-08-01", endDate: "0027-06-30" },
  ])("rejects a school year from $startDate to $endDate", (range) => {
    expect(getTablesErrorMessage({ schoolYears: buildTwoYears(range) })).toBe(
      "This backup is damaged: the school year 2027/28 has a name or dates that aren't allowed.",
    );
  });

  test("rejects two active school years", () => {
    expect(getTablesErrorMessage({ schoolYears: buildTwoYears({ isActive: true }) })).toBe(
      "This backup is damaged: more than one school year is active.",
    );
  });

  test("accepts 1,440 minutes on one date", () => {
    expect(getTablesErrorMessage({ activityLogs: buildLogs(720, 720) })).toBeNull();
  });

  test("rejects 1,441 minutes on one date", () => {
    expect(getTablesErrorMessage({ activityLogs: buildLogs(720, 720, 1) })).toBe(
      "This backup is damaged: Zoë has more than 24 hours on Jan 7, 2027.",
    );
  });

  test("accepts a day off outside its school year", () => {
    expect(
      getTablesErrorMessage({ daysOff: [buildDayOff({ startDate: "2020-01-01" })] }),
    ).toBeNull();
  });
});
